import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Returns why dockerd does not start on this machine, or an empty string when it does. */
export function findDockerdFailure(): string {
  return execFileSync(process.execPath, ['--import=tsx', join(__dirname, 'probe-dockerd.ts')], {
    encoding: 'utf8',
  });
}

/**
 * Declares a suite that is reported as skipped, with the reason, where dockerd does not start. Jest collects tests
 * synchronously, so the probe runs in a child process.
 */
export function describeWithDockerd(title: string, defineTests: () => void): void {
  const failureReason = findDockerdFailure();
  if (failureReason !== '') {
    process.stderr.write(`Skipping "${title}" because dockerd does not start: ${failureReason}\n`);
  }
  const declareSuite = failureReason === '' ? describe : describe.skip;
  declareSuite(title, defineTests);
}
