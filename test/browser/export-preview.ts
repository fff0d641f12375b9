import { execFileSync } from 'node:child_process';
import { renameSync, rmSync } from 'node:fs';
import path from 'node:path';

const DEV_DIRECTORY = path.join(__dirname, '../../dev');
const STAGING_DIRECTORY = path.join(DEV_DIRECTORY, '.cache/export');

export const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Makes a static web export of the dev entry, unless `REUSE_EXPORT` is set. Playwright runs it as its global setup. */
export default function exportPreview(): void {
  if (process.env.REUSE_EXPORT) {
    return;
  }
  // Expo empties its output directory first. With a staging directory, a failure leaves the previous export intact.
  const expoArguments = ['export', '--platform', 'web', '--no-minify', '--output-dir', STAGING_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  rmSync(EXPORT_DIRECTORY, { recursive: true, force: true });
  renameSync(STAGING_DIRECTORY, EXPORT_DIRECTORY);
}
