import { readBuildSettings } from '../../tooling/buildSettings';
import { STORE_SETTINGS } from './storeSettings';

describe.each([{ STORE_BUILD: '1' }, { EAS_BUILD_PROFILE: 'production' }])('with %j', (store) => {
  it('accepts real settings', () => {
    expect(readBuildSettings({ ...store, ...STORE_SETTINGS }).IOS_BUNDLE_ID).toBe(
      'test.maths.tutor'
    );
  });

  it('names each placeholder', () => {
    const eachName = new RegExp(Object.keys(STORE_SETTINGS).join(' is still a placeholder.*\n'));
    expect(() => readBuildSettings(store)).toThrow(eachName);
  });

  it('refuses a placeholder that was typed in', () => {
    const typed = { ...STORE_SETTINGS, EXPO_PUBLIC_TERMS_URL: 'https://www.Example.com/legal' };
    expect(() => readBuildSettings({ ...store, ...typed })).toThrow('EXPO_PUBLIC_TERMS_URL');
  });

  it('refuses the test store', () => {
    expect(() =>
      readBuildSettings({ ...store, ...STORE_SETTINGS, EXPO_PUBLIC_STORE: 'test' })
    ).toThrow('EXPO_PUBLIC_STORE=test');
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
