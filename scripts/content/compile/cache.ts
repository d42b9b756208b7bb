import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

import type { CompiledTopic } from './model';

const CACHE_FOLDER = '.cache/content';
const PROJECT_ROOT = path.resolve(__dirname, '../../..');
/** The code that decides what a topic compiles to. */
const COMPILER_FOLDERS = [
  'scripts/content/compile',
  'scripts/content/figures',
  'scripts/content/source',
  'scripts/content/speech',
  'scripts/content/typeset',
  'src/services/formula',
  'src/services/maths',
  'src/services/text',
];
const COMPILER_FILES = [
  'package-lock.json',
  'src/services/search/fold.ts',
  ...['calculator', 'figure', 'formula', 'topic'].map((name) => `src/types/${name}.ts`),
];

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      if (entry.name.startsWith('.')) return [];
      return entry.isDirectory() ? filesUnder(file) : [file];
    })
    .sort();
}

function hashFiles(files: string[], salt = ''): string {
  const hash = createHash('sha256').update(salt);
  for (const file of files) hash.update(`\0${file}\0`).update(readFileSync(file));
  return hash.digest('hex');
}

const inProject = (name: string) => path.join(PROJECT_ROOT, name);
const compilerHash = hashFiles([
  ...COMPILER_FOLDERS.map(inProject).flatMap(filesUnder),
  ...COMPILER_FILES.map(inProject),
]);

/** Changes whenever the topic's files or the compiler do. */
export function cacheKey(folder: string): string {
  return hashFiles(filesUnder(folder), compilerHash + folder);
}

const entryFile = (folder: string) => path.join(CACHE_FOLDER, path.basename(folder));

/** An entry is its key followed by its JSON, so a stale one is never parsed. */
export function readCached(folder: string, key: string): CompiledTopic | null {
  const entry = existsSync(entryFile(folder)) ? readFileSync(entryFile(folder), 'utf8') : '';
  return entry.startsWith(key) ? (JSON.parse(entry.slice(key.length)) as CompiledTopic) : null;
}

export function writeCached(topic: CompiledTopic, key: string): void {
  // A file that was saved during the compilation would be stored under its old key.
  if (cacheKey(topic.folder) !== key) return;
  mkdirSync(CACHE_FOLDER, { recursive: true });
  writeFileAtomic.sync(entryFile(topic.folder), key + JSON.stringify(topic));
}
