import { readBuildSettings } from '../../tooling/buildSettings';

const READY = {
  EXPO_PUBLIC_FEEDBACK_ADDRESS: 'help@maths.test',
  EXPO_PUBLIC_TERMS_URL: 'https://maths.test/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://counterexample.com/privacy',
  EXPO_PUBLIC_PRODUCT_IDS: 'pro.monthly',
  IOS_BUNDLE_ID: 'test.maths.tutor',
  ANDROID_PACKAGE: 'test.maths.tutor',
};

describe.each([{ STORE_BUILD: '1' }, { EAS_BUILD_PROFILE: 'production' }])('with %j', (store) => {
  it('accepts real settings', () => {
    expect(readBuildSettings({ ...store, ...READY }).IOS_BUNDLE_ID).toBe('test.maths.tutor');
  });

  it('names each placeholder', () => {
    const eachName = new RegExp(Object.keys(READY).join(' is still a placeholder.*\n'));
    expect(() => readBuildSettings(store)).toThrow(eachName);
  });

  it('refuses a placeholder that was typed in', () => {
    const typed = { ...READY, EXPO_PUBLIC_TERMS_URL: 'https://www.Example.com/legal' };
    expect(() => readBuildSettings({ ...store, ...typed })).toThrow('EXPO_PUBLIC_TERMS_URL');
  });

  it('refuses the test store', () => {
    expect(() => readBuildSettings({ ...store, ...READY, EXPO_PUBLIC_STORE: 'test' })).toThrow(
      'EXPO_PUBLIC_STORE=test'
    );
  });
});

describe('any other build', () => {
  it('accepts placeholders and the test store', () => {
    expect(readBuildSettings({ EXPO_PUBLIC_STORE: 'test' }).ANDROID_PACKAGE).toContain('example');
  });

  it('refuses an invalid setting', () => {
    expect(() => readBuildSettings({ ANDROID_PACKAGE: 'maths-tutor' })).toThrow('ANDROID_PACKAGE');
  });
});
