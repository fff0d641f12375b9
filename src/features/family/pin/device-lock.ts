import { invariant } from 'es-toolkit/util/invariant';

import type { PinHash } from '@/connections/family-secrets';
import type { Runtime } from '@/connections/runtime';
import { overwriteSecretEntry, readSecretEntry } from '@/connections/secret-entries';

import { verifyPin } from './pin-hash';

export const LOCKOUT_DURATION_MS = 5 * 60_000;

const MAX_FAILURE_COUNT = 5;

/** The PIN that ends family mode on this device. */
interface DeviceLock {
  pinHash: PinHash;
  failureCount: number;
  /** A value of the monotonic `performance.now()`, because the user can set the wall clock forward. */
  lastFailureUptimeMs: number;
}

export interface LockStatus {
  failureCount: number;
  remainingAttemptCount: number;
  /** Present during a lockout. Only for display. */
  lockedUntilMs?: number;
}

function writeDeviceLock({ platform, store }: Runtime, lock: DeviceLock): Promise<void> {
  const { familyMode } = store.getState();
  invariant(familyMode, 'writeDeviceLock requires family mode');
  return overwriteSecretEntry(platform.secretStore, familyMode.secretRef, lock);
}

function getRemainingLockoutMs(lastFailureUptimeMs: number): number {
  return lastFailureUptimeMs + LOCKOUT_DURATION_MS - performance.now();
}

async function readDeviceLock(runtime: Runtime): Promise<DeviceLock | undefined> {
  const { familyMode } = runtime.store.getState();
  const entry = familyMode && (await readSecretEntry(runtime.platform.secretStore, familyMode.secretRef));
  if (entry === undefined) {
    return undefined;
  }
  const lock = entry as DeviceLock;
  // The monotonic clock has restarted from 0 since the failure, so the lockout counts from that restart.
  if (lock.lastFailureUptimeMs > performance.now()) {
    lock.lastFailureUptimeMs = 0;
    await writeDeviceLock(runtime, lock);
  }
  if (lock.failureCount >= MAX_FAILURE_COUNT && getRemainingLockoutMs(lock.lastFailureUptimeMs) <= 0) {
    lock.failureCount = 0;
    await writeDeviceLock(runtime, lock);
  }
  return lock;
}

export function createDeviceLock(pinHash: PinHash): DeviceLock {
  return { pinHash, failureCount: 0, lastFailureUptimeMs: 0 };
}

export async function readLockStatus(runtime: Runtime): Promise<LockStatus> {
  const { failureCount = 0, lastFailureUptimeMs = 0 } = (await readDeviceLock(runtime)) ?? {};
  const remainingAttemptCount = MAX_FAILURE_COUNT - failureCount;
  const lockedUntilMs =
    remainingAttemptCount === 0 ? Date.now() + getRemainingLockoutMs(lastFailureUptimeMs) : undefined;
  return { failureCount, remainingAttemptCount, lockedUntilMs };
}

/** Resolves to whether `pin` is accepted. During a lockout no PIN is. */
export async function attemptUnlock(runtime: Runtime, pin: string): Promise<boolean> {
  const lock = await readDeviceLock(runtime);
  // A device backup restores the database without the secure store, which leaves no credential to protect.
  if (!lock) {
    return true;
  }
  if (lock.failureCount >= MAX_FAILURE_COUNT) {
    return false;
  }

  // The attempt counts before it is checked, so that quitting the app during the check gains nothing.
  await writeDeviceLock(runtime, {
    ...lock,
    failureCount: lock.failureCount + 1,
    lastFailureUptimeMs: performance.now(),
  });
  const isAccepted = await verifyPin(runtime.platform.cryptography, pin, lock.pinHash);
  if (isAccepted) {
    await writeDeviceLock(runtime, createDeviceLock(lock.pinHash));
  }
  return isAccepted;
}
