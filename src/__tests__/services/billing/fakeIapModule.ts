import { EventEmitter } from 'node:events';

import type { Purchase } from 'expo-iap';
import { Platform } from 'react-native';

import {
  appleProduct,
  applePurchase,
  DAY,
  googleProduct,
  googlePurchase,
  PRODUCT_IDS,
} from './storeReplies';

const freshDevice = () => ({
  events: new EventEmitter(),
  online: true,
  trialUsed: false,
  /** What the buyer does on the payment sheet: pays, waits for approval, or an error code. */
  sheet: 'pays',
  purchases: [] as Purchase[],
  finished: new Set<string>(),
});

/** What the phone's store knows. Tests set it. */
export const device = freshDevice();

export function resetDevice(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  Object.assign(device, freshDevice());
}

const onApple = () => Platform.OS === 'ios';
const storeError = (code: string) => Object.assign(new Error(code), { code });

function requireNetwork() {
  if (!device.online) throw storeError('network-error');
}

function failPurchase(code: string): never {
  device.events.emit('purchase-error', storeError(code));
  throw storeError(code);
}

function sell(productId: string): Purchase {
  if (!onApple()) {
    const purchaseState = device.sheet === 'waits' ? 'pending' : 'purchased';
    return googlePurchase({ productId, purchaseState });
  }
  if (device.sheet === 'waits') failPurchase('deferred-payment');
  if (device.trialUsed) return applePurchase({ productId });
  return applePurchase({
    productId,
    expirationDateIOS: Date.now() + 7 * DAY,
    offerIOS: { id: '', type: 'introductory', paymentMode: 'free-trial' },
  });
}

/** Stands in for expo-iap's native half, so that its JavaScript half runs for real. */
export const nativeModule = {
  addListener(name: string, listener: () => void) {
    device.events.on(name, listener);
    return { remove: () => device.events.off(name, listener) };
  },
  initConnection: async () => true,
  isEligibleForIntroOfferIOS: async () => !device.trialUsed,
  // As on a phone, purchases can be read offline.
  getAvailableItems: async () => device.purchases,
  getPendingTransactionsIOS: async () =>
    device.purchases.filter(({ id }) => !device.finished.has(id)),
  finishTransaction: async ({ id }: Purchase) => void device.finished.add(id),

  async acknowledgePurchaseAndroid(token: string) {
    requireNetwork();
    const purchase = device.purchases.find(({ purchaseToken }) => purchaseToken === token)!;
    Object.assign(purchase, { isAcknowledgedAndroid: true });
    device.finished.add(purchase.id);
  },

  async syncIOS() {
    requireNetwork();
    return true;
  },

  async fetchProducts(): Promise<unknown[]> {
    requireNetwork();
    return [...PRODUCT_IDS]
      .reverse()
      .map((id) => (onApple() ? appleProduct(id) : googleProduct(id, !device.trialUsed)));
  },

  async requestPurchase(order: { skus: [string]; request: { apple: { sku: string } } }) {
    if (device.sheet !== 'pays' && device.sheet !== 'waits') failPurchase(device.sheet);
    const purchase = sell(onApple() ? order.request.apple.sku : order.skus[0]);
    device.purchases.push(purchase);
    device.trialUsed = true;
    device.events.emit('purchase-updated', purchase);
    return onApple() ? purchase : [];
  },
};

export const iapModuleMock = {
  __esModule: true,
  default: nativeModule,
  getNativeModule: () => nativeModule,
};
