import Constants from 'expo-constants';

import { appSettingsSchema, readSettings } from './settings';

// The bundler inlines a setting only where its name is written out in full.
const settings = readSettings(appSettingsSchema, {
  EXPO_PUBLIC_FEEDBACK_ADDRESS: process.env.EXPO_PUBLIC_FEEDBACK_ADDRESS,
  EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
  EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  EXPO_PUBLIC_PRODUCT_IDS: process.env.EXPO_PUBLIC_PRODUCT_IDS,
});

export const appConfig = {
  feedbackAddress: settings.EXPO_PUBLIC_FEEDBACK_ADDRESS,
  termsUrl: settings.EXPO_PUBLIC_TERMS_URL,
  privacyUrl: settings.EXPO_PUBLIC_PRIVACY_URL,
  productIds: settings.EXPO_PUBLIC_PRODUCT_IDS,
  version: Constants.expoConfig?.version ?? '',
};
