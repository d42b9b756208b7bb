// Expo compiles only this file; the hook lets it import other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readBuildSettings } from './scripts/tooling/buildSettings';

const PAGE = { light: '#F0F7FF', dark: '#1A1A2E' };

export default function describeApp(): ExpoConfig {
  const settings = readBuildSettings(process.env);
  return {
    name: 'Maths Tutor',
    slug: 'maths-tutor-reference',
    scheme: 'mathstutor',
    version,
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: settings.IOS_BUNDLE_ID, supportsTablet: true },
    android: { package: settings.ANDROID_PACKAGE },
    web: { output: 'single', lang: 'en-GB', backgroundColor: PAGE.light },
  };
}
