import type { EntitlementRow } from '@/records';

export const PRODUCT_IDS = { monthly: 'pro_monthly', yearly: 'pro_yearly' } as const;
export type Plan = keyof typeof PRODUCT_IDS;
export const PLANS: readonly Plan[] = ['monthly', 'yearly'];

export interface Pro {
  readonly active: boolean;
  readonly productId: string | null;
  /** Null where the store does not say, as on Google Play. */
  readonly expiresAt: string | null;
  readonly familyShared: boolean;
}

export const NO_PRO: Pro = { active: false, productId: null, expiresAt: null, familyShared: false };

export interface Offering {
  readonly plan: Plan;
  readonly id: string;
  /** As the store writes it, with its currency. */
  readonly price: string;
  readonly hasTrial: boolean;
}

export type PurchaseResult = 'done' | 'pending' | 'cancelled';

/** The device forbids purchases, as Screen Time can. The store then answers nothing at all. */
export class PurchasesForbidden extends Error {}

/** What a store requires the Pro screen to lead to. All of it is outside the app. */
export interface StoreLinks {
  readonly privacyUrl: string;
  readonly termsUrl: string;
  /** Opens the store's own page, where a plan is changed or cancelled. */
  manage(productId: string | null): Promise<void>;
}

/** Any call may take long, and rejects when it is refused or fails. */
export interface EntitlementService {
  readonly source: EntitlementRow['source'];
  checkEntitlements(): Promise<{ pro: Pro }>;
  offerings(): Promise<Offering[]>;
  purchase(id: string): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** Tells of a change that no call asked for, such as an approval days later. */
  onChange(listener: () => void): () => void;
  /** In the store version. */
  readonly links?: StoreLinks;
  /** In development builds of the local version: sets how the next Buy or Restore ends. */
  readonly rehearsals?: Readonly<Record<string, () => void>>;
}
