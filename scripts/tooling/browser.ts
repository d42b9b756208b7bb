import which from 'which';

/** `CHROMIUM_PATH`, else a Chromium on PATH. Without either, Playwright uses its own download. */
export function findChromium(): string | undefined {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true })
  );
  return process.env.CHROMIUM_PATH || onPath.find((path) => path !== null);
}

export const PHONE_PAGE = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
