import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import { createEntitlementSlice } from '@/store/slices/entitlementSlice';
import { entitlementOf } from '@/services/billing';
import { testBilling, testStoreControls } from '@/services/billing/testStore';

const NOW = Date.parse('2027-01-06T09:00:00Z');
const WEEK = 7 * 24 * 60 * 60 * 1000;

async function start() {
  const store = createStore(createEntitlementSlice);
  await store.getState().loadEntitlement();
  return store.getState;
}

/** Checks an account online, then starts again offline after `elapsed` milliseconds. */
async function startOffline(account, elapsed) {
  await testStoreControls.setAccount(account);
  await (await start())().checkEntitlement();
  await testStoreControls.setReply('unreachable');
  jest.setSystemTime(NOW + elapsed);
  const app = await start();
  await app().checkEntitlement();
  return app;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: NOW });
});
afterEach(() => jest.useRealTimers());

it('starts from the cache without asking the store', async () => {
  await testStoreControls.setAccount('active');
  expect((await start())().entitlement.state).toBe('none');
});

it.each([
  ['trial', WEEK, 'trial', false],
  ['trial', WEEK + 1, 'trial', true],
  ['active', 50 * WEEK, 'active', true],
  ['active', -1, 'active', true],
  ['grace', 3 * WEEK, 'grace', true],
  ['expired', 3 * WEEK, 'expired', false],
  ['new', 3 * WEEK, 'none', false],
])(
  'offline, "%s" checked %d ms ago stays "%s" (banner: %s)',
  async (account, age, state, banner) => {
    expect((await startOffline(account, age))()).toMatchObject({
      entitlement: { state, checkedAt: new Date(NOW).toISOString() },
      mustGoOnline: banner,
    });
  }
);

it('closes Pro and drops the banner at the next successful check', async () => {
  const app = await startOffline('grace', 3 * WEEK);
  await testStoreControls.setReply('normal');
  await app().checkEntitlement();
  expect(app()).toMatchObject({
    entitlement: { isPro: false, state: 'expired', checkedAt: new Date().toISOString() },
    mustGoOnline: false,
  });
});

it('does not let a slow answer from before a purchase undo it', async () => {
  const app = await start();
  let answer;
  const ask = jest.spyOn(testBilling, 'getEntitlement');
  ask.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const slowCheck = app().checkEntitlement();
  await testBilling.purchase('test-monthly');
  await app().checkEntitlement();
  answer(entitlementOf('none'));
  await slowCheck;
  expect(app().entitlement.state).toBe('trial');
  ask.mockRestore();
});

it('opens Pro even if the cache cannot be written', async () => {
  await testBilling.purchase('test-monthly');
  const app = await start();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await app().checkEntitlement();
  expect(app().entitlement.state).toBe('trial');
});

it('unlocks nothing from a corrupt cache', async () => {
  await AsyncStorage.setItem('entitlement.v1', '{"isPro":true,"state":"active"}');
  expect((await start())().entitlement.state).toBe('none');
});
