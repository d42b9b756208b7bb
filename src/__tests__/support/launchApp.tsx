import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, render } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { sqliteDevice } from './fakes/sqlite';

let launched = false;

/** As after a fresh install. It runs by itself after each test that launched the app. */
export async function eraseDevice() {
  launched = false;
  sqliteDevice.erase();
  await cleanupAsync();
  await AsyncStorage.clear();
}

afterEach(async () => {
  if (launched) await eraseDevice();
});

/**
 * Starts the real app, at a link such as `/topic/logarithms` if one is given. A second call kills
 * it and starts it again: storage survives and memory does not. The app's modules load afresh, so
 * reach the running store with `jest.requireActual('@/store')` after the launch.
 */
export async function launchApp({ url }: { url?: string } = {}) {
  launched = true;
  sqliteDevice.kill();
  await cleanupAsync();
  globalThis.forgetAppModules();

  const link = url?.replace(/^\//, `${Constants.expoConfig.scheme}://`) ?? null;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  const App = jest.requireActual('../../../App').default;
  const view = render(<App />);
  await act(async () => {});
  return view;
}
