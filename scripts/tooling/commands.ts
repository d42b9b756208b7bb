import { execSync } from 'node:child_process';

import { TEST_WEB_DIR } from './webServer';

/** Runs a command with its output shown, and throws if it fails. */
export function run(command: string, settings: Record<string, string> = {}): void {
  execSync(command, { stdio: 'inherit', env: { ...process.env, ...settings } });
}

/** A release build, with the store that `store` names whatever the environment says. */
export function exportApp(options: string, folder: string, store: 'test' | 'real'): void {
  run(`expo export ${options} --source-maps --output-dir "${folder}"`, {
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_STORE: store,
  });
}

export function exportTestWebBuild(): void {
  exportApp('--platform web', TEST_WEB_DIR, 'test');
}
