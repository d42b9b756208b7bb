// Expo compiles only this file; the hook lets it import other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { isStoreBuild, readBuildSettings } from './scripts/tooling/buildSettings';

const PAGE = { light: '#F0F7FF', dark: '#1A1A2E' };
const ICONS = './assets/icons';
/** Expo's template asks for these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

export default function describeApp(): ExpoConfig {
  const settings = readBuildSettings(process.env);
  // Only a development build needs the network, to reach the bundler.
  const blocked = [...UNUSED_PERMISSIONS, ...(isStoreBuild(process.env) ? ['INTERNET'] : [])];
  return {
    name: 'Maths Tutor',
    slug: 'maths-tutor-reference',
    scheme: 'mathstutor',
    version,
    userInterfaceStyle: 'automatic',
    icon: `${ICONS}/icon.png`,
    ios: {
      bundleIdentifier: settings.IOS_BUNDLE_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { LSApplicationQueriesSchemes: ['mailto'] },
    },
    android: {
      package: settings.ANDROID_PACKAGE,
      adaptiveIcon: {
        foregroundImage: `${ICONS}/adaptive.png`,
        monochromeImage: `${ICONS}/monochrome.png`,
        backgroundColor: '#2563EB',
      },
      blockedPermissions: blocked.map((name) => `android.permission.${name}`),
    },
    web: { output: 'single', favicon: `${ICONS}/favicon.png` },
    plugins: [
      'expo-iap',
      [
        'expo-splash-screen',
        {
          image: `${ICONS}/splash-light.png`,
          imageWidth: 120,
          backgroundColor: PAGE.light,
          dark: { image: `${ICONS}/splash-dark.png`, backgroundColor: PAGE.dark },
        },
      ],
    ],
  };
}
