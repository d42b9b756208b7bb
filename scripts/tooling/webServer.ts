import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

/** The release web build with the test store, which browser tests and benchmarks drive. */
export const TEST_WEB_DIR = process.env.WEB_DIR ?? '.cache/web-test';

/** Serves that build on loopback, on `WEB_PORT` or else any free port. */
export async function serveTestBuild(folder = TEST_WEB_DIR) {
  if (!existsSync(join(folder, 'index.html'))) {
    throw new Error(`${folder} holds no web build. Run "npm test -- e2e", or set WEB_DIR.`);
  }
  const server = createServer(sirv(folder, { single: true, etag: true }));
  await once(server.listen(Number(process.env.WEB_PORT ?? 0), '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
