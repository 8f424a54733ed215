import * as iap from 'expo-iap';

import { PLANS, PRODUCT_IDS, type EntitlementService, type Outcome } from './entitlement-service';
import {
  billedPriceOf,
  isFreeTrial,
  isPaidFor,
  outcomeOfError,
  playOfferOf,
  proOfPurchases,
  SKUS,
} from './store-reading';

/** Google refunds an unfinished purchase after three days, and Apple replays it. */
async function finish(purchase: iap.Purchase): Promise<void> {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (!isPaidFor(purchase) || isAcknowledged) return;
  // The purchase counts either way, and the next check tries again.
  await iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

async function fetchPlans(): Promise<iap.ProductSubscription[]> {
  await iap.initConnection();
  const products: readonly (iap.Product | iap.ProductSubscription)[] =
    (await iap.fetchProducts({ skus: SKUS, type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs');
}

async function hasTrial(product: iap.ProductSubscription): Promise<boolean> {
  if (product.platform === 'android') return isFreeTrial(playOfferOf(product));
  const group = product.subscriptionGroupIdIOS;
  return (
    product.introductoryPricePaymentModeIOS === 'free-trial' &&
    !!group &&
    iap.isEligibleForIntroOfferIOS(group)
  );
}

/** The result comes through the listeners, whenever the parent is done with the store's sheet. */
async function purchase(sku: string): Promise<Outcome> {
  const product = (await fetchPlans()).find(({ id }) => id === sku);
  if (!product) throw new Error(`The store does not sell ${sku}`);
  const offerToken = playOfferOf(product)?.offerTokenAndroid;
  const google = { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] };
  const listening: { remove(): void }[] = [];
  return new Promise<Outcome>((resolve, reject) => {
    listening.push(
      iap.purchaseErrorListener(reject),
      iap.purchaseUpdatedListener(({ productId, purchaseState }) => {
        if (productId === sku) resolve(purchaseState === 'pending' ? 'pending' : 'done');
      }),
    );
    iap.requestPurchase({ type: 'subs', request: { apple: { sku }, google } }).catch(reject);
  })
    .catch(outcomeOfError)
    .finally(() => listening.forEach((listener) => listener.remove()));
}

/** StoreKit and Play Billing directly, with no server between. Only the store build holds this. */
export function createService(): EntitlementService {
  return {
    source: 'store',
    async checkEntitlements() {
      await iap.initConnection();
      const purchases = await iap.getAvailablePurchases();
      await Promise.all(purchases.map(finish));
      return { pro: proOfPurchases(purchases) };
    },
    async offerings() {
      const products = await fetchPlans();
      return Promise.all(
        PLANS.flatMap((plan) =>
          products
            .filter(({ id }) => id === PRODUCT_IDS[plan])
            .map(async (product) => ({
              plan,
              id: product.id,
              price: billedPriceOf(product),
              hasTrial: await hasTrial(product),
            })),
        ),
      );
    },
    purchase,
    async restore() {
      await iap.initConnection();
      return iap.restorePurchases().then((): Outcome => 'done', outcomeOfError);
    },
    onChange(listener) {
      const subscription = iap.purchaseUpdatedListener(
        (updated) => void finish(updated).then(listener),
      );
      return () => subscription.remove();
    },
  };
}
