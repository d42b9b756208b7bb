import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const PHONE_LIMIT_MB = 10;
const TEST_STORE_MODULE = /services[\\/]billing[\\/]testStore/;

/** The scripts, or with `maps` their source maps, that an export wrote for one platform. */
function exportedFiles(folder: string, platform: string, maps = false): string[] {
  const scripts = join(folder, '_expo/static/js', platform);
  const names = readdirSync(scripts).filter((name) => name.endsWith('.map') === maps);
  if (names.length === 0) throw new Error(`${scripts} has no ${maps ? 'source map' : 'bundle'}.`);
  return names.map((name) => join(scripts, name));
}

/** The bundle's size in megabytes. Throws past the limit. */
export function checkPhoneBundleSize(folder: string, platform: string): number {
  const size = exportedFiles(folder, platform).reduce((sum, file) => sum + statSync(file).size, 0);
  const megabytes = size / 1e6;
  if (megabytes > PHONE_LIMIT_MB) {
    throw new Error(
      `The ${platform} bundle is ${megabytes.toFixed(2)} MB; the limit is ${PHONE_LIMIT_MB} MB.`
    );
  }
  return megabytes;
}

/** Reads the export's source maps, which list every module that went in. */
export function hasTestStore(folder: string, platform: string): boolean {
  return exportedFiles(folder, platform, true).some((file) => {
    const { sources } = JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] };
    return sources.some((source) => TEST_STORE_MODULE.test(source));
  });
}
