import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { eraseDevice, launchApp } from './support';

describe('the device that tests run on', () => {
  it('forgets memory at a restart, and keeps storage until it is erased', async () => {
    await launchApp();
    await screen.findByText('Quadratic equations');
    const store = jest.requireActual('@/store');
    await AsyncStorage.setItem('probe', 'kept');

    await launchApp();
    await screen.findByText('Quadratic equations');
    expect(jest.requireActual('@/store')).not.toBe(store);
    expect(await AsyncStorage.getItem('probe')).toBe('kept');

    await eraseDevice();
    expect(await AsyncStorage.getItem('probe')).toBeNull();
  });

  it('opens the app at a link', async () => {
    await launchApp({ url: '/feedback' });
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});
