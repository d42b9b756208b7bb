import { z } from 'zod/v3';

import { appSettingsSchema, readSettings, setting } from '../../src/services/config/settings';

type Environment = Record<string, string | undefined>;

const PLACEHOLDER_ID = 'com.example.mathstutor';
const PLACEHOLDER = /[@./]example\.(com|org|net)(?![\w.-])|(^|,)com\.example\./i;
const ID_MESSAGE = 'must be a reverse domain name, such as org.yourdomain.maths';

const buildSettingsSchema = appSettingsSchema.extend({
  IOS_BUNDLE_ID: setting(
    z.string().regex(/^[a-z\d-]+(\.[a-z\d-]+)+$/i, ID_MESSAGE),
    PLACEHOLDER_ID
  ),
  ANDROID_PACKAGE: setting(
    z.string().regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, ID_MESSAGE),
    PLACEHOLDER_ID
  ),
});

export function isStoreBuild(environment: Environment): boolean {
  return environment.STORE_BUILD === '1' || environment.EAS_BUILD_PROFILE === 'production';
}

/** Checks every setting. A store build also refuses placeholders and the test store. */
export function readBuildSettings(environment: Environment) {
  const settings = readSettings(buildSettingsSchema, environment);
  if (!isStoreBuild(environment)) return settings;

  const problems = Object.entries(settings)
    .filter(([, value]) => PLACEHOLDER.test(String(value)))
    .map(([name, value]) => `${name} is still a placeholder (${value}).`);
  if (environment.EXPO_PUBLIC_STORE === 'test') {
    problems.push('EXPO_PUBLIC_STORE=test would give Pro away. Unset it.');
  }
  if (problems.length > 0) {
    throw new Error(['Not ready for a store (see docs/publishing.md):', ...problems].join('\n'));
  }
  return settings;
}
