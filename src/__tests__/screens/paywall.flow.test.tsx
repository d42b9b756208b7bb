import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { testStoreControls } from '@/services/billing/testStore';

import { launchApp, startTrial } from '../support';

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const choose = (name) => press(name, 'radio');
const expectStatus = (status) =>
  screen.findByRole('button', { name: new RegExp(`^Pro status, ${status}`) });

async function openFromMe() {
  await launchApp({ url: '/me' });
  await press(/^Pro status/);
}

afterEach(() => jest.restoreAllMocks());

it('states the terms of the chosen plan, sells it and returns to Me with the trial', async () => {
  await openFromMe();
  await screen.findByText('Free for 7 days, then £19.99 a year.');
  await choose(/Monthly/);
  expect(screen.getByText('Free for 7 days, then £2.99 a month.')).toBeOnTheScreen();
  expect(screen.getByText(/renews automatically until you cancel/)).toBeOnTheScreen();
  await press('Start free trial');
  await expectStatus('Trial until \\d+ \\w+ \\d{4}');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect((await testStoreControls.load()).account.months).toBe(1);
});

it('buys once on a double tap', async () => {
  await openFromMe();
  const button = await screen.findByRole('button', { name: 'Start free trial' });
  const purchase = jest.spyOn(jest.requireActual('@/services/billing').billing, 'purchase');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await expectStatus('Trial');
  expect(purchase).toHaveBeenCalledTimes(1);
});

it('offers only Subscribe once the trial has been used', async () => {
  await testStoreControls.setAccount('trial-used');
  await openFromMe();
  await screen.findByText('£19.99 a year, starting today.');
  expect(screen.queryByText(/Start free trial|days free/)).toBeNull();
  await press('Subscribe');
  await expectStatus('Active');
});

it('says why a purchase failed, and says nothing when it was cancelled', async () => {
  await openFromMe();
  await choose('Failed');
  await press('Start free trial');
  expect(await screen.findByRole('alert')).toHaveTextContent(/The purchase failed/);
  await choose('Cancelled');
  await press('Start free trial');
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Close');
  await expectStatus('Free');
});

it('awaits approval of a pending purchase, then unlocks by itself', async () => {
  await openFromMe();
  await choose('Pending');
  await press('Start free trial');
  await screen.findByText('Awaiting approval');
  await choose('Normal');
  await screen.findByText('You have Pro');
  expect(screen.queryByText('Awaiting approval')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

it('shows the price before selling when an unreachable store comes back', async () => {
  await testStoreControls.setReply('unreachable');
  await openFromMe();
  await screen.findByText('Store unavailable, try again');
  await testStoreControls.setReply('normal');
  await press('Subscribe');
  await screen.findByRole('button', { name: 'Start free trial' });
  expect((await testStoreControls.load()).account.status).toBe('new');
});

it('reports each outcome of Restore purchases', async () => {
  await launchApp({ url: '/me' });
  await press('Restore purchases');
  await screen.findByText(/Nothing to restore/);
  await testStoreControls.setAccount('active');
  await testStoreControls.setReply('unreachable');
  await press('Restore purchases');
  await screen.findByText('Store unavailable, try again');
  await testStoreControls.setReply('normal');
  await press('Restore purchases');
  await screen.findByText('Pro is restored.');
  await expectStatus('Active');
});

it('links to the terms and the privacy policy', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openFromMe();
  await press('Terms of use', 'link');
  await press('Privacy policy', 'link');
  expect(openURL.mock.calls.flat()).toEqual([
    'https://example.com/terms',
    'https://example.com/privacy',
  ]);
});

it('asks a subscriber to go online after 7 days, and checks again in the foreground', async () => {
  await startTrial();
  await testStoreControls.setReply('unreachable');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * 24 * 60 * 60 * 1000);
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  await launchApp({ url: '/me' });
  await screen.findByText(/go online/);
  await expectStatus('Trial');

  await testStoreControls.setReply('normal');
  await act(async () => listen.mock.calls.forEach(([, listener]) => listener('active')));
  await expectStatus('Active');
  await waitFor(() => expect(screen.queryByText(/go online/)).toBeNull());
});
