// The native half of expo-iap, built from its types and documented errors. The package's own
// JavaScript runs on top of it. It shows how the app handles a store, not that a store agrees.
import { Platform } from 'react-native';

const listeners = new Set<{ event: string; listener: (payload) => void }>();
const emit = (event, payload) =>
  [...listeners].forEach((entry) => entry.event === event && entry.listener(payload));
let transactions = 0;
const isApple = () => Platform.OS === 'ios';

const fresh = () => ({
  owned: [],
  /** Bought by someone else in the family, and found only by a restore. */
  shared: [],
  finished: [],
  requests: [],
  isOffline: false,
  trialUsed: false,
  ending: 'purchased' as 'purchased' | 'cancelled' | 'failed' | 'pending' | 'undecided',
});

function purchaseOf(productId, extra = {}) {
  const platform = isApple()
    ? { store: 'apple', expirationDateIOS: Date.now() + 86_400_000, ownershipTypeIOS: 'purchased' }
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
    emit('purchase-updated', appStore.owned[0]);
  },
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

const online =
  (answer) =>
  async (...args) => {
    if (appStore.isOffline)
      throw Object.assign(new Error('No connection'), { code: 'network-error' });
    return answer(...args);
  };

const restore = online(() => appStore.owned.push(...appStore.shared.splice(0)) >= 0);

export const nativeModule = {
  ERROR_CODES: {},
  addListener(event, listener) {
    const entry = { event, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  initConnection: online(() => true),
  fetchProducts: online(() => ['pro_yearly', 'pro_monthly'].map(productOf)),
  isEligibleForIntroOfferIOS: online(() => !appStore.trialUsed),
  getAvailableItems: online(() => appStore.owned),
  syncIOS: restore,
  restorePurchases: restore,
  finishTransaction: online(({ productId }) => appStore.finished.push(productId)),
  acknowledgePurchaseAndroid: online((token) => appStore.finished.push(token)),
  requestPurchase: online((payload) => {
    const sku = isApple() ? payload.request.apple.sku : payload.skus[0];
    appStore.requests.push({ sku, payload });
    const refuse = (code) => emit('purchase-error', { code, message: code, productId: sku });
    if (appStore.ending === 'purchased') appStore.approve();
    if (appStore.ending === 'cancelled') refuse('user-cancelled');
    if (appStore.ending === 'failed') refuse('service-error');
    if (appStore.ending !== 'pending') return [];
    if (isApple()) return (refuse('deferred-payment'), []);
    appStore.own(sku, { purchaseState: 'pending' });
    emit('purchase-updated', appStore.owned.at(-1));
    return [];
  }),
};
