import { execSync } from 'node:child_process';

import { TEST_WEB_DIR } from './webServer';

/** Runs a command with its output shown, and throws if it fails. */
export function run(command: string, settings: Record<string, string> = {}): void {
  execSync(command, { stdio: 'inherit', env: { ...process.env, ...settings } });
}

/** A release build. `store` is the value of EXPO_PUBLIC_STORE. */
export function exportApp(platforms: string[], folder: string, store: 'test' | '' = ''): void {
  const targets = platforms.map((platform) => `--platform ${platform}`).join(' ');
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  run(`expo export ${targets} --output-dir "${folder}" ${bytecode}`, {
    EXPO_OFFLINE: '1',
    ...(store && { EXPO_PUBLIC_STORE: store }),
  });
}

export function exportTestWebBuild(): void {
  exportApp(['web'], TEST_WEB_DIR, 'test');
}
