/** `npm run content [-- --draft | <id>...]`: see docs/writing-topics.md. */
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildLibrary, checkTopics } from './commands';

async function main(): Promise<boolean> {
  const { values, positionals } = parseArgs({
    options: { draft: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  // A shell completes an id to its folder's path.
  const ids = positionals.map((id) => path.basename(id).toLowerCase());
  return ids.length > 0 ? checkTopics(ids) : buildLibrary({ draft: values.draft === true });
}

main().then(
  (passed) => {
    if (!passed) process.exitCode = 1;
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  }
);
