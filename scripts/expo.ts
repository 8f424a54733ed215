import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Runs Expo's command line with no telemetry. */
export function expo(
  args: readonly string[],
  env: Record<string, string> = {},
  cwd?: string,
): void {
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
  });
}
