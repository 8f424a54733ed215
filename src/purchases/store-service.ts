import Constants from 'expo-constants';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import {
  PLANS,
  PRODUCT_IDS,
  PurchasesForbidden,
  type EntitlementService,
  type PurchaseResult,
} from './entitlement-service';
import {
  billedPriceOf,
  isFreeTrial,
  isPaidFor,
  resultOfError,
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

async function connect(): Promise<void> {
  if (!(await iap.initConnection())) throw new PurchasesForbidden();
}

async function fetchPurchases(): Promise<iap.Purchase[]> {
  await connect();
  const purchases = await iap.getAvailablePurchases();
  if (Platform.OS !== 'ios' || purchases.some(isPaidFor)) return purchases;
  // That list drops whatever is past its date, though Apple's grace period keeps it in force.
  const entitlements = await Promise.all(SKUS.map((sku) => iap.currentEntitlementIOS(sku)));
  return entitlements.filter((entitlement) => entitlement !== null);
}

async function fetchPlans(): Promise<iap.ProductSubscription[]> {
  await connect();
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

/**
 * The call itself gives the result. The listeners are no guide here: they drop a transaction that
 * they have seen before, and also carry the errors of other calls.
 */
async function buyFromApple({ id: sku }: iap.ProductSubscription): Promise<PurchaseResult> {
  const bought = await iap.requestPurchase({ type: 'subs', request: { apple: { sku } } });
  await Promise.all([bought ?? []].flat().map(finish));
  return 'done';
}

/** The result comes through the listeners, whenever the parent is done with the store's sheet. */
function buyFromGoogle(product: iap.ProductSubscription): Promise<PurchaseResult> {
  const sku = product.id;
  const offerToken = playOfferOf(product)?.offerTokenAndroid;
  const google = { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] };
  const listening: { remove(): void }[] = [];
  return new Promise<PurchaseResult>((resolve, reject) => {
    listening.push(
      iap.purchaseErrorListener(reject),
      iap.purchaseUpdatedListener(({ productId, purchaseState }) => {
        if (productId === sku) resolve(purchaseState === 'pending' ? 'pending' : 'done');
      }),
    );
    iap.requestPurchase({ type: 'subs', request: { google } }).catch(reject);
  }).finally(() => listening.forEach((listener) => listener.remove()));
}

async function purchase(sku: string): Promise<PurchaseResult> {
  const product = (await fetchPlans()).find(({ id }) => id === sku);
  if (!product) throw new Error(`The store does not sell ${sku}`);
  const buy = product.platform === 'ios' ? buyFromApple : buyFromGoogle;
  return buy(product).catch(resultOfError);
}

async function restore(): Promise<PurchaseResult> {
  await connect();
  try {
    await iap.restorePurchases();
    return 'done';
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_UNEXPECTED') return resultOfError(error);
    // On iOS expo-iap loses the cause. If the store still answers, its sign-in was dismissed.
    await fetchPlans();
    return 'cancelled';
  }
}

/** StoreKit and Play Billing directly, with no server between. Only the store build holds this. */
export function createService(): EntitlementService {
  return {
    source: 'store',
    async checkEntitlements() {
      const purchases = await fetchPurchases();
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
    restore,
    onChange(listener) {
      const subscription = iap.purchaseUpdatedListener(
        (updated) => void finish(updated).then(listener),
      );
      return () => subscription.remove();
    },
    links: {
      ...Constants.expoConfig?.extra?.storeLinks,
      manage: (productId) =>
        iap.deepLinkToSubscriptions({
          skuAndroid: productId,
          packageNameAndroid: Constants.expoConfig?.android?.package,
        }),
    },
  };
}
