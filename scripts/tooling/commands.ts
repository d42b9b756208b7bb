import { execSync } from 'node:child_process';

import { TEST_WEB_DIR } from './webServer';

/** Runs a command with its output shown, and throws if it fails. */
export function run(command: string, settings: Record<string, string> = {}): void {
  execSync(command, { stdio: 'inherit', env: { ...process.env, ...settings } });
}

/** A release build, with the store that `store` names whatever the environment says. */
function exportApp(options: string, folder: string, store: 'test' | 'real'): void {
  run(`expo export ${options} --source-maps --output-dir "${folder}"`, {
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_STORE: store,
  });
}

/** Exports every platform with the real store, and returns the folder. */
export function exportRelease(): string {
  const folder = '.cache/release';
  // The Hermes compiler has no build for Linux on Arm.
  const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';
  if (lacksCompiler) {
    console.warn('No Hermes compiler here: sizes are of JavaScript, not bytecode.');
  }
  exportApp(`--platform all ${lacksCompiler ? '--no-bytecode' : ''}`, folder, 'real');
  return folder;
}

export function exportTestWebBuild(): void {
  exportApp('--platform web', TEST_WEB_DIR, 'test');
}
