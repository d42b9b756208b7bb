import { availableParallelism } from 'node:os';
import { Worker } from 'jest-worker';

import { cacheKey, readCached, writeCached } from './cache';
import type { CompiledTopic } from './model';
import type * as Compiler from './worker';

/** Starting MathJax costs as much as compiling several topics. */
const TOPICS_PER_PROCESS = 8;

/** Compiles the topics that changed, on every core, and takes the rest from the cache. */
export async function compileTopics(
  folders: string[],
  onProgress: (done: number, total: number) => void
): Promise<CompiledTopic[]> {
  const entries = folders.map((folder) => {
    const key = cacheKey(folder);
    return { folder, key, cached: readCached(folder, key) };
  });
  const total = entries.filter(({ cached }) => !cached).length;
  if (total === 0) return entries.flatMap(({ cached }) => cached ?? []);

  const pool = new Worker(require.resolve('./worker'), {
    exposedMethods: ['compileTopic'],
    numWorkers: Math.min(availableParallelism(), Math.ceil(total / TOPICS_PER_PROCESS)),
    forkOptions: { silent: false },
  }) as Worker & typeof Compiler;
  let done = 0;
  onProgress(done, total);
  try {
    return await Promise.all(
      entries.map(async ({ folder, key, cached }) => {
        if (cached) return cached;
        const topic = await pool.compileTopic(folder);
        writeCached(topic, key);
        onProgress(++done, total);
        return topic;
      })
    );
  } finally {
    await pool.end();
  }
}
