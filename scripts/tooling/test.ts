/** `npm test [-- step…]`: every check, or the named ones. A failure does not hide later ones. */
import { checkPhoneBundleSize, hasTestStore, PHONES, readContentSize } from './bundles';
import { exportRelease, exportTestWebBuild, run } from './commands';
import { installChromium } from './installChromium';
import { TEST_WEB_DIR } from './webServer';

function checkReleaseBundles() {
  const folder = exportRelease();
  for (const phone of PHONES) console.log(checkPhoneBundleSize(folder, phone, readContentSize()));
  const leak = [...PHONES, 'web'].find((platform) => hasTestStore(folder, platform));
  if (leak) throw new Error(`The plain ${leak} build contains the test store.`);
}

function testInBrowser() {
  installChromium();
  exportTestWebBuild();
  // This also shows that the search of the plain builds can find what it looks for.
  if (!hasTestStore(TEST_WEB_DIR, 'web')) throw new Error('The test build has no test store.');
  run('playwright test');
}

// The content comes first: the app imports it, so the other steps need it.
const STEPS: Record<string, () => void> = {
  content: () => run('npm run --silent content'),
  format: () => run('prettier --check --log-level warn .'),
  lint: () => run('eslint --max-warnings 0 .'),
  types: () => run('tsc --noEmit'),
  verify: () => run('npm run --silent verify'),
  unused: () => run('knip'),
  jest: () => run('jest'),
  bundles: checkReleaseBundles,
  e2e: testInBrowser,
};

function attempt([name, step]: [string, () => void]) {
  console.log(`\n── ${name} ──`);
  const start = performance.now();
  let passed = true;
  try {
    step();
  } catch (error) {
    console.error((error as Error).message);
    passed = false;
  }
  return { name, passed, seconds: Math.round((performance.now() - start) / 1000) };
}

const names = process.argv.slice(2);
const unknown = names.find((name) => !(name in STEPS));
if (unknown) {
  console.error(`There is no step "${unknown}". The steps: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(1);
}

const results = Object.entries(STEPS)
  .filter(([name]) => names.length === 0 || names.includes(name))
  .map(attempt);
console.log();
for (const { name, passed, seconds } of results) {
  console.log(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
}
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
