export const STORE_SETTINGS = {
  EXPO_PUBLIC_FEEDBACK_ADDRESS: 'help@maths.test',
  EXPO_PUBLIC_TERMS_URL: 'https://maths.test/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://counterexample.com/privacy',
  EXPO_PUBLIC_PRODUCT_IDS: 'pro.monthly',
  IOS_BUNDLE_ID: 'test.maths.tutor',
  ANDROID_PACKAGE: 'test.maths.tutor',
};
