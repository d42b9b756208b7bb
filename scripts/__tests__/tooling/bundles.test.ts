import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkPhoneBundleSize, hasTestStore } from '../../tooling/bundles';

let folder;
const write = (name, data) => writeFileSync(join(folder, '_expo/static/js/ios', name), data);

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'export-'));
  mkdirSync(join(folder, '_expo/static/js/ios'), { recursive: true });
});

afterEach(() => rmSync(folder, { recursive: true }));

describe('the checks on an export', () => {
  it('allow 10 MB of scripts, not counting source maps, and no more', () => {
    write('index.hbc', Buffer.alloc(10e6));
    write('index.hbc.map', '{}');
    expect(checkPhoneBundleSize(folder, 'ios', 6e6)).toContain('10.00 MB, with 4.00 MB of code');
    write('chunk.hbc', 'x');
    expect(() => checkPhoneBundleSize(folder, 'ios', 6e6)).toThrow('the limits are 10 MB');
  });

  it('allow 5 MB of code beside the content, and no more', () => {
    write('index.hbc', Buffer.alloc(7e6));
    expect(checkPhoneBundleSize(folder, 'ios', 2e6)).toContain('5.00 MB of code');
    expect(() => checkPhoneBundleSize(folder, 'ios', 2e6 - 1)).toThrow('and 5 MB');
  });

  it('find the test store in any chunk', () => {
    write('index.hbc.map', JSON.stringify({ sources: ['/src/services/billing/index.ts'] }));
    expect(hasTestStore(folder, 'ios')).toBe(false);
    write('chunk.hbc.map', JSON.stringify({ sources: ['/src/services/billing/testStore.ts'] }));
    expect(hasTestStore(folder, 'ios')).toBe(true);
  });

  it('fail when there is nothing to check', () => {
    expect(() => checkPhoneBundleSize(folder, 'ios', 0)).toThrow('has no bundle');
    expect(() => hasTestStore(folder, 'ios')).toThrow('has no source map');
  });
});
