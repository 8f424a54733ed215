import type { ProductSubscription, Purchase, SubscriptionOffer } from 'expo-iap';

import { NO_PRO, PRODUCT_IDS, type PurchaseResult, type Pro } from './entitlement-service';

export const SKUS: string[] = Object.values(PRODUCT_IDS);

export function isPaidFor(purchase: Purchase): boolean {
  const isSuspended = 'isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid;
  return (
    SKUS.includes(purchase.productId) && purchase.purchaseState === 'purchased' && !isSuspended
  );
}

export function proOfPurchases(purchases: readonly Purchase[]): Pro {
  const purchase = purchases.find(isPaidFor);
  if (!purchase) return NO_PRO;
  const expiresMs = 'expirationDateIOS' in purchase ? purchase.expirationDateIOS : undefined;
  return {
    active: true,
    productId: purchase.productId,
    expiresAt: expiresMs ? new Date(expiresMs).toISOString() : null,
    familyShared: 'ownershipTypeIOS' in purchase && /family/i.test(purchase.ownershipTypeIOS ?? ''),
  };
}

/** The stores report a cancellation and Ask to Buy as errors. A real error is thrown again. */
export function resultOfError(error: unknown): PurchaseResult {
  const { code } = error as { code?: string };
  if (code === 'user-cancelled') return 'cancelled';
  if (code === 'deferred-payment' || code === 'pending') return 'pending';
  if (code === 'already-owned') return 'done';
  throw error;
}

const phasesOf = (offer?: SubscriptionOffer) => offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];

export function isFreeTrial(offer?: SubscriptionOffer): boolean {
  return phasesOf(offer)[0]?.priceAmountMicros === '0';
}

/** Google Play lists only the offers that this account may take. The trial is preferred. */
export function playOfferOf(product: ProductSubscription): SubscriptionOffer | undefined {
  if (product.platform !== 'android') return undefined;
  return product.subscriptionOffers.find(isFreeTrial) ?? product.subscriptionOffers[0];
}

/** What is billed each period, after any trial. */
export function billedPriceOf(product: ProductSubscription): string {
  return phasesOf(playOfferOf(product)).at(-1)?.formattedPrice ?? product.displayPrice;
}
