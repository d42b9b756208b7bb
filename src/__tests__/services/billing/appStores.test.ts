import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppStoreBilling } from '@/services/billing/appStores';

import { device, nativeModule, resetDevice } from './fakeIapModule';
import {
  applePurchase,
  DAY,
  googleOffer,
  googleProduct,
  googlePurchase,
  phase,
  PRODUCT_IDS,
} from './storeReplies';

jest.mock(
  'expo-iap/build/ExpoIapModule',
  () => jest.requireActual('./fakeIapModule').iapModuleMock
);

const NOW = Date.parse('2027-01-06T09:00:00Z');
const day = (days) => NOW + days * DAY;
const iso = (days) => new Date(day(days)).toISOString();

let billing;
const state = async () => (await billing.getEntitlement()).state;
const openOn = (os) => async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: NOW });
  resetDevice(os);
  billing = createAppStoreBilling(PRODUCT_IDS);
};

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('The App Store', () => {
  beforeEach(openOn('ios'));

  it('turns a trial into a paid plan at the first charge', async () => {
    await billing.purchase('pro.monthly');
    jest.setSystemTime(day(7));
    device.purchases.unshift(applePurchase());
    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      state: 'active',
      expiresAt: iso(37),
    });
  });

  it('keeps a cancelled trial to its end, then expires it', async () => {
    await billing.purchase('pro.monthly');
    jest.setSystemTime(day(7) - 1);
    expect(await state()).toBe('trial');
    jest.setSystemTime(day(7));
    expect(await state()).toBe('expired');
  });

  it('gives grace after a failed renewal, then expires', async () => {
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: day(15) };
    device.purchases = [applePurchase({ expirationDateIOS: day(-1), renewalInfoIOS })];
    const query = jest.spyOn(nativeModule, 'getAvailableItems');
    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      state: 'grace',
      expiresAt: iso(15),
    });
    expect(query).toHaveBeenCalledWith(false, false);
    jest.setSystemTime(day(15));
    expect(await state()).toBe('expired');
  });

  it('ends Pro at a refund, and opens it for a later purchase', async () => {
    device.purchases = [applePurchase({ expirationDateIOS: day(300), revocationDateIOS: day(-2) })];
    expect(await state()).toBe('expired');
    device.purchases.push(applePurchase());
    expect(await state()).toBe('active');
  });

  it('does not call a subscription expired while offline, since it may have renewed', async () => {
    device.purchases = [applePurchase({ expirationDateIOS: day(-1) })];
    device.online = false;
    await expect(billing.getEntitlement()).rejects.toThrow();
  });

  it('still reads the purchases when the restore sign-in is dismissed', async () => {
    device.purchases = [applePurchase()];
    jest.spyOn(nativeModule, 'syncIOS').mockRejectedValue({ code: 'user-cancelled' });
    expect((await billing.restore()).state).toBe('active');
  });

  it('settles a purchase that is returned without an event', async () => {
    jest.spyOn(nativeModule, 'requestPurchase').mockResolvedValue(applePurchase());
    expect(await billing.purchase('pro.monthly')).toBe('purchased');
  });
});

describe('Google Play', () => {
  beforeEach(openOn('android'));

  it.each([
    [false, 'trial'],
    [true, 'base'],
  ])('with trial used = %s, buys the %s offer', async (trialUsed, offerToken) => {
    device.trialUsed = trialUsed;
    const request = jest.spyOn(nativeModule, 'requestPurchase');
    await billing.purchase('pro.yearly');
    expect(request.mock.calls[0][0]).toMatchObject({
      type: 'subs',
      subscriptionOffers: [{ sku: 'pro.yearly', offerToken }],
    });
  });

  it('passes over a discount whose terms the Paywall cannot state', async () => {
    const product = googleProduct('pro.monthly', false);
    const phases = [phase('P1W', 'Free', 2), phase('P1M', '0,99 €', 2), phase('P1M', '3,49 €', 1)];
    product.subscriptionOffers.unshift(googleOffer('discount', phases));
    jest.spyOn(nativeModule, 'fetchProducts').mockResolvedValue([product]);
    expect((await billing.getOffers()).plans).toMatchObject([{ price: '3,49 €', trial: null }]);
  });

  it('goes from trial to active to expired, across restarts', async () => {
    await billing.purchase('pro.monthly');
    billing = createAppStoreBilling(PRODUCT_IDS);
    expect(await state()).toBe('trial');
    jest.setSystemTime(day(7));
    expect(await state()).toBe('active');
    device.purchases = [];
    expect(await state()).toBe('expired');
  });

  it('does not take a restored plan for the trial that the user backed out of', async () => {
    device.sheet = 'user-cancelled';
    await billing.purchase('pro.monthly');
    device.purchases = [googlePurchase()];
    expect((await billing.restore()).state).toBe('active');
  });

  it('closes Pro while a subscription is on hold', async () => {
    device.purchases = [googlePurchase({ isSuspendedAndroid: true })];
    expect(await state()).toBe('expired');
  });

  it('acknowledges a pending purchase only once it is approved', async () => {
    device.sheet = 'waits';
    await billing.purchase('pro.monthly');
    expect([await state(), device.finished.size]).toEqual(['none', 0]);
    device.purchases[0].purchaseState = 'purchased';
    expect([await state(), device.finished.size]).toEqual(['trial', 1]);
  });

  it('opens Pro when acknowledging fails, and acknowledges at the next check', async () => {
    device.purchases = [googlePurchase()];
    device.online = false;
    expect([await state(), device.finished.size]).toEqual(['active', 0]);
    device.online = true;
    expect([await state(), device.finished.size]).toEqual(['active', 1]);
  });
});

describe.each([
  ['ios', applePurchase],
  ['android', googlePurchase],
])('On %s', (os, purchase) => {
  beforeEach(openOn(os));

  it('finishes a purchase that completed while the app was closed', async () => {
    device.purchases = [purchase()];
    expect(await state()).toBe('active');
    expect([...device.finished]).toEqual([device.purchases[0].id]);
  });

  it('gives no access for another product', async () => {
    device.purchases = [purchase({ productId: 'stickers' })];
    expect(await state()).toBe('none');
  });

  it('rejects when the network fails on the payment sheet', async () => {
    device.sheet = 'network-error';
    await expect(billing.purchase('pro.monthly')).rejects.toThrow();
    expect(device.events.listenerCount('purchase-error')).toBe(0);
  });

  it('names the products when the store sells none of them', async () => {
    await expect(createAppStoreBilling(['typo']).getOffers()).rejects.toThrow('none of typo');
  });
});
