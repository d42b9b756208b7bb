import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  loadAsync: async () => {},
  isLoaded: () => true,
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('tsx/cjs', () => ({}));
// A phone build embeds the app's config; links need its scheme.
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../../../app.config').default();
  const constants = { expoConfig, executionEnvironment: 'bare', linkingUri: '' };
  return { ...actual, __esModule: true, default: { ...actual.default, ...constants } };
});

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
