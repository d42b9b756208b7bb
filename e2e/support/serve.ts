import { serveTestBuild } from '../../scripts/tooling/webServer';

export default async function serve() {
  const server = await serveTestBuild();
  // Workers read the config again, and take their base URL from here.
  process.env.WEB_URL = server.url;
  return server.close;
}
