import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const PHONE_LIMITS_MB = { whole: 10, code: 5 };
export const PHONES = ['ios', 'android'];
const TEST_STORE_MODULE = /services[\\/]billing[\\/]testStore/;

/** The scripts, or with `maps` their source maps, that an export wrote for one platform. */
function exportedFiles(folder: string, platform: string, maps = false): string[] {
  const scripts = join(folder, '_expo/static/js', platform);
  const names = readdirSync(scripts).filter((name) => name.endsWith('.map') === maps);
  if (names.length === 0) throw new Error(`${scripts} has no ${maps ? 'source map' : 'bundle'}.`);
  return names.map((name) => join(scripts, name));
}

/** The bytes of content in a bundle: Hermes stores the documents' ASCII at a byte a character. */
export function readContentSize(): number {
  const rows = JSON.parse(readFileSync('assets/content/documents.json', 'utf8')) as string[][];
  return rows.flat().reduce((sum, text) => sum + text.length, 0);
}

/** Megabytes of the whole bundle, and of all in it that is not content. */
export function measurePhoneBundle(folder: string, platform: string, contentSize: number) {
  const size = exportedFiles(folder, platform).reduce((sum, file) => sum + statSync(file).size, 0);
  return { whole: size / 1e6, code: (size - contentSize) / 1e6 };
}

/** Describes the bundle's size, or throws past a limit. */
export function checkPhoneBundleSize(folder: string, platform: string, contentSize: number) {
  const { whole, code } = measurePhoneBundle(folder, platform, contentSize);
  const limits = PHONE_LIMITS_MB;
  const size = `The ${platform} bundle is ${whole.toFixed(2)} MB, with ${code.toFixed(2)} MB of code`;
  if (whole > limits.whole || code > limits.code) {
    throw new Error(`${size}; the limits are ${limits.whole} MB and ${limits.code} MB.`);
  }
  return `${size}.`;
}

/** Reads the export's source maps, which list every module that went in. */
export function hasTestStore(folder: string, platform: string): boolean {
  return exportedFiles(folder, platform, true).some((file) => {
    const { sources } = JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] };
    return sources.some((source) => TEST_STORE_MODULE.test(source));
  });
}
