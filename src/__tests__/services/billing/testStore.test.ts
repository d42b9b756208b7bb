import AsyncStorage from '@react-native-async-storage/async-storage';

import { testBilling, testStoreControls } from '@/services/billing/testStore';

async function on(date) {
  jest.setSystemTime(new Date(`${date}T12:00:00`));
  const { state, expiresAt } = await testBilling.getEntitlement();
  return `${state} ${expiresAt && new Date(expiresAt).toLocaleDateString('en-GB')}`;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: new Date('2027-01-06T12:00:00') });
});
afterEach(() => jest.useRealTimers());

it('charges after the trial and renews by the plan that was bought', async () => {
  await testBilling.purchase('test-yearly');
  expect(await on('2027-01-12')).toBe('trial 13/01/2027');
  expect(await on('2027-01-13')).toBe('active 13/01/2028');
  expect(await on('2028-06-01')).toBe('active 13/01/2029');
});

it('lets grace run out, and sells again without a trial', async () => {
  await testStoreControls.setAccount('grace');
  expect(await on('2027-01-21')).toBe('grace 22/01/2027');
  expect(await on('2027-01-22')).toBe('expired 22/01/2027');
  await testBilling.purchase('test-monthly');
  expect(await on('2027-01-22')).toBe('active 22/02/2027');
});

it('approves a pending purchase when set back to normal', async () => {
  await testStoreControls.setReply('pending');
  await testBilling.purchase('test-monthly');
  await testStoreControls.setReply('normal');
  expect(await on('2027-01-06')).toBe('trial 13/01/2027');
});
