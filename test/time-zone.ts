import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`, and Node applies a new TZ only when it is set on the original.
const hostEnvironment = runInThisContext('process.env') as NodeJS.ProcessEnv;
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the device's time zone. Call `restoreTimeZone` after the test, because the whole process is affected. */
export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
}

export function restoreTimeZone(): void {
  setTimeZone(initialTimeZone);
}
