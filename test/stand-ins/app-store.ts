// The native half of expo-iap, after its Swift and Kotlin modules and the OpenIAP library beneath
// them. The package's own JavaScript runs on top. It shows how the app handles a store, not that a
// store agrees.
import { Platform } from 'react-native';

const DAY_MS = 86_400_000;
let transactions = 0;
/** Ends the request that the store's sheet is holding. */
let closeSheet;
const isApple = () => Platform.OS === 'ios';

const fresh = () => ({
  /** On iOS, one that is past its date is in its grace period. */
  owned: [],
  /** Bought by someone else in the family, and found only by an App Store sync. */
  shared: [],
  /** StoreKit answers every request with such a transaction until it is finished. */
  unfinished: undefined,
  finished: [],
  requests: [],
  managed: [],
  isOffline: false,
  isHung: false,
  /** Screen Time forbids purchases. */
  isRestricted: false,
  trialUsed: false,
  /** What the parent does with the store's sheet, or with its sign-in for a restore. */
  ending: 'purchased' as 'purchased' | 'cancelled' | 'failed' | 'pending' | 'undecided',
});

const isPastItsDate = ({ expirationDateIOS }) => expirationDateIOS <= Date.now();

function purchaseOf(productId, extra = {}) {
  const platform = isApple()
    ? { store: 'apple', expirationDateIOS: Date.now() + DAY_MS, ownershipTypeIOS: 'purchased' }
    : { store: 'google', isAcknowledgedAndroid: false };
  const id = `transaction-${++transactions}`;
  return {
    id,
    transactionId: id,
    productId,
    purchaseState: 'purchased',
    purchaseToken: productId,
    quantity: 1,
    isAutoRenewing: true,
    transactionDate: Date.now(),
    ...platform,
    ...extra,
  };
}

export const appStore = {
  ...fresh(),
  reset: () => void Object.assign(appStore, fresh()),
  share: (productId) =>
    appStore.shared.push(
      purchaseOf(productId, isApple() ? { ownershipTypeIOS: 'family_shared' } : {}),
    ),
  own: (productId, extra = {}) => appStore.owned.push(purchaseOf(productId, extra)),
  /** The parent confirms the last request, however long after. */
  approve() {
    const { sku } = appStore.requests.at(-1);
    appStore.owned = [purchaseOf(sku)];
    appStore.trialUsed ||= sku === 'pro_yearly';
    nativeModule.emit('purchase-updated', appStore.owned[0]);
    closeSheet(isApple() ? appStore.owned[0] : appStore.owned);
  },
  /** An unfinished transaction that the listeners have had once, and so never get again. */
  replay: (productId, extra) => (appStore.unfinished = purchaseOf(productId, extra)),
};

function productOf(id) {
  const isYearly = id === 'pro_yearly';
  const price = isYearly ? '€24.00' : '€3.00';
  const common = { id, type: 'subs', title: id, description: id, currency: 'EUR' };
  if (isApple()) {
    return {
      ...common,
      platform: 'ios',
      displayPrice: price,
      subscriptionGroupIdIOS: 'pro',
      introductoryPricePaymentModeIOS: isYearly ? 'free-trial' : 'empty',
    };
  }
  const billed = { priceAmountMicros: '3000000', formattedPrice: price };
  const offer = (offerTokenAndroid, ...pricingPhaseList) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList },
  });
  const trial =
    isYearly && !appStore.trialUsed
      ? [offer('trial', { priceAmountMicros: '0', formattedPrice: 'Free' }, billed)]
      : [];
  return {
    ...common,
    platform: 'android',
    displayPrice: 'Free',
    subscriptionOffers: [offer('base', billed), ...trial],
  };
}

const rejection = (code, message) => Object.assign(new Error(message), { code });

/** The error goes to the listeners, whoever made the call, and the call is rejected too. */
function refuse(code) {
  const error = { code, message: code, platform: Platform.OS };
  nativeModule.emit('purchase-error', error);
  throw rejection(code, `OPENIAP_ERROR_JSON:${JSON.stringify(error)}`);
}

/** Where the Swift module does not wrap an error, Expo does, and its code is lost. */
function failPlainly() {
  throw isApple()
    ? rejection('ERR_UNEXPECTED', 'The operation couldn’t be completed.')
    : rejection('service-error', 'Billing service is unavailable');
}

const connected =
  (answer, fail = failPlainly) =>
  async (...args) => {
    if (appStore.isHung) await new Promise(() => {});
    if (appStore.isOffline || appStore.isRestricted) fail();
    return answer(...args);
  };

function requestPurchase(payload) {
  const sku = isApple() ? payload.request.apple.sku : payload.skus[0];
  const { ending, unfinished } = appStore;
  appStore.requests.push({ sku, payload });
  if (unfinished) return unfinished;
  const sheet = new Promise((resolve) => (closeSheet = resolve));
  if (ending === 'purchased') appStore.approve();
  if (ending === 'cancelled') refuse('user-cancelled');
  if (ending === 'failed') refuse('service-error');
  if (ending !== 'pending') return sheet;
  if (isApple()) refuse('deferred-payment');
  appStore.own(sku, { purchaseState: 'pending' });
  nativeModule.emit('purchase-updated', appStore.owned.at(-1));
  return appStore.owned.slice(-1);
}

const storeKit = {
  initConnection: async () => !appStore.isRestricted,
  isEligibleForIntroOfferIOS: connected(() => !appStore.trialUsed),
  currentEntitlementIOS: connected(
    (sku) => appStore.owned.find(({ productId }) => productId === sku),
    () => refuse('query-product'),
  ),
  syncIOS: connected(() => {
    if (appStore.ending === 'cancelled') failPlainly();
    appStore.owned.push(...appStore.shared.splice(0));
    return true;
  }),
  finishTransaction: connected(({ id, productId }) => {
    if (id === appStore.unfinished?.id) appStore.unfinished = undefined;
    appStore.finished.push(productId);
  }),
};

const playBilling = {
  initConnection: connected(() => true),
  acknowledgePurchaseAndroid: connected((token) => appStore.finished.push(token)),
  deepLinkToSubscriptionsAndroid: async (options) => void appStore.managed.push(options),
};

export const nativeModule = Object.assign(new globalThis.expo.NativeModule(), {
  ERROR_CODES: {},
  fetchProducts: connected(
    () => ['pro_yearly', 'pro_monthly'].map(productOf),
    () => refuse('query-product'),
  ),
  getAvailableItems: connected(() => appStore.owned.filter((item) => !isPastItsDate(item))),
  requestPurchase: connected(requestPurchase, () => refuse('network-error')),
  ...(isApple() ? storeKit : playBilling),
});
