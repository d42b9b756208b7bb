import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppStoreBilling } from '@/services/billing/appStores';
import { testBilling, testStoreControls } from '@/services/billing/testStore';

import { device, resetDevice } from './fakeIapModule';
import { DAY, PRODUCT_IDS } from './storeReplies';

jest.mock(
  'expo-iap/build/ExpoIapModule',
  () => jest.requireActual('./fakeIapModule').iapModuleMock
);

const NOW = Date.parse('2027-01-06T09:00:00Z');
const FREE = { isPro: false, state: 'none', expiresAt: null };
const SHEET = { pending: 'waits', cancelled: 'user-cancelled', failed: 'purchase-error' };

const phoneStore = (os) => () => {
  resetDevice(os);
  return {
    billing: createAppStoreBilling(PRODUCT_IDS),
    useUpTrial: () => (device.trialUsed = true),
    reply: (reply) =>
      reply === 'unreachable' ? (device.online = false) : (device.sheet = SHEET[reply]),
  };
};

describe.each([
  ['The App Store', phoneStore('ios')],
  ['Google Play', phoneStore('android')],
  [
    'The test store',
    () => ({
      billing: testBilling,
      useUpTrial: () => testStoreControls.setAccount('trial-used'),
      reply: testStoreControls.setReply,
    }),
  ],
])('%s', (_name, open) => {
  let store, billing;
  const buy = async () => billing.purchase((await billing.getOffers()).plans[1].id);

  beforeEach(async () => {
    await AsyncStorage.clear();
    jest.useFakeTimers({ now: NOW });
    store = open();
    billing = store.billing;
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it('offers a new user priced plans with a trial, and no access', async () => {
    const { plans, trialEligible } = await billing.getOffers();
    expect(trialEligible).toBe(true);
    expect(plans.map(({ period }) => period.unit)).toEqual(['year', 'month']);
    for (const plan of plans) expect(plan.price).toMatch(/\d[.,]\d9/);
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  it('starts a 7-day trial, reports it to listeners and offers no second one', async () => {
    const listener = jest.fn();
    billing.onChange(listener);
    expect(await buy()).toBe('purchased');
    expect(listener).toHaveBeenCalled();
    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      state: 'trial',
      expiresAt: new Date(NOW + 7 * DAY).toISOString(),
    });
    expect((await billing.getOffers()).trialEligible).toBe(false);
  });

  it('charges at once when the trial has been used', async () => {
    await store.useUpTrial();
    expect((await billing.getOffers()).plans.map(({ trial }) => trial)).toEqual([null, null]);
    expect(await buy()).toBe('purchased');
    expect(await billing.getEntitlement()).toMatchObject({ isPro: true, state: 'active' });
  });

  it.each(['cancelled', 'pending', 'failed'])(
    'unlocks nothing for a %s purchase',
    async (reply) => {
      await store.reply(reply);
      expect(await buy()).toBe(reply);
      expect(await billing.getEntitlement()).toEqual(FREE);
    }
  );

  it('fails to sell a plan that it does not offer', async () => {
    expect(await billing.purchase('pro.lifetime')).toBe('failed');
  });

  it('restores what was bought, and nothing before that', async () => {
    expect(await billing.restore()).toEqual(FREE);
    await buy();
    expect(await billing.restore()).toMatchObject({ isPro: true, state: 'trial' });
  });

  it('stops reporting to a listener that has left', async () => {
    const listener = jest.fn();
    billing.onChange(listener)();
    await buy();
    expect(listener).not.toHaveBeenCalled();
  });

  it('rejects every call when unreachable', async () => {
    const [plan] = (await billing.getOffers()).plans;
    await store.reply('unreachable');
    await expect(billing.getOffers()).rejects.toThrow();
    await expect(billing.purchase(plan.id)).rejects.toThrow();
    await expect(billing.restore()).rejects.toThrow();
    await expect(billing.getEntitlement()).rejects.toThrow();
  });
});
