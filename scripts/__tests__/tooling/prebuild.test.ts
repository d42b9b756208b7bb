import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { STORE_SETTINGS } from './storeSettings';

const NEEDED = [
  'app.config.ts',
  'package.json',
  'assets/icons',
  'scripts/tooling',
  'src/services/config',
];

let copy;
const read = (path) => readFileSync(join(copy, path), 'utf8');

function prebuild(settings) {
  execSync('npx --no -- expo prebuild --no-install', {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', STORE_BUILD: '1', ...settings },
    stdio: 'pipe',
  });
}

function askedPermissions(manifest) {
  return (manifest.match(/<uses-permission[^>]*>/g) ?? [])
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /android:name="([^"]+)"/.exec(tag)[1])
    .sort();
}

beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const path of NEEDED) cpSync(path, join(copy, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  prebuild(STORE_SETTINGS);
});

afterAll(() => rmSync(copy, { recursive: true }));

describe('the native projects of a store build', () => {
  it('ask Android for billing and vibration, and nothing else', () => {
    expect(askedPermissions(read('android/app/src/main/AndroidManifest.xml'))).toEqual([
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('ask iOS for no permission', () => {
    expect(read('ios/MathsTutor/Info.plist')).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });

  it('may look for a mail app', () => {
    expect(read('ios/MathsTutor/Info.plist')).toMatch(
      /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>mailto</
    );
    // Gradle merges the library's manifest into the app's.
    expect(read('node_modules/expo-mail-composer/android/src/main/AndroidManifest.xml')).toMatch(
      /<queries>.*action\.SENDTO.*scheme="mailto".*<\/queries>/s
    );
  });

  it('carry the ids from the settings', () => {
    expect(read('android/app/build.gradle')).toContain(STORE_SETTINGS.ANDROID_PACKAGE);
    expect(read('ios/MathsTutor.xcodeproj/project.pbxproj')).toContain(
      STORE_SETTINGS.IOS_BUNDLE_ID
    );
  });

  it('are not written while a placeholder remains', () => {
    expect(() => prebuild({ ...STORE_SETTINGS, IOS_BUNDLE_ID: '' })).toThrow(
      'IOS_BUNDLE_ID is still a placeholder'
    );
  });
});
