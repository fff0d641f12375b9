import type { PinHash } from '@/connections/family-secrets';
import type { Platform } from '@/platform/platform';
import type { SecretStore } from '@/platform/secret-store/secret-store';

import { verifyPin } from './pin-hash';

export const LOCKOUT_DURATION_MS = 5 * 60_000;

const MAX_FAILURE_COUNT = 5;
const DEVICE_LOCK_KEY = 'family-mode-lock';

/** The PIN that ends family mode on this device. */
interface DeviceLock {
  pinHash: PinHash;
  failureCount: number;
  lastFailureAtMs: number;
}

export interface LockStatus {
  failureCount: number;
  remainingAttemptCount: number;
  /** Present during a lockout. */
  lockedUntilMs?: number;
}

function writeDeviceLock(store: SecretStore, lock: DeviceLock): Promise<void> {
  return store.writeSecret(DEVICE_LOCK_KEY, JSON.stringify(lock));
}

async function readDeviceLock(store: SecretStore): Promise<DeviceLock | undefined> {
  const json = await store.readSecret(DEVICE_LOCK_KEY);
  if (json === null) {
    return undefined;
  }
  const lock = JSON.parse(json) as DeviceLock;
  // After the clock was set back, a lockout would otherwise last until it has caught up.
  if (lock.lastFailureAtMs > Date.now()) {
    lock.lastFailureAtMs = Date.now();
    await writeDeviceLock(store, lock);
  }
  const hasLockoutEnded =
    lock.failureCount >= MAX_FAILURE_COUNT && Date.now() >= lock.lastFailureAtMs + LOCKOUT_DURATION_MS;
  return hasLockoutEnded ? { ...lock, failureCount: 0 } : lock;
}

export function createDeviceLock(store: SecretStore, pinHash: PinHash): Promise<void> {
  return writeDeviceLock(store, { pinHash, failureCount: 0, lastFailureAtMs: 0 });
}

export function deleteDeviceLock(store: SecretStore): Promise<void> {
  return store.deleteSecret(DEVICE_LOCK_KEY);
}

export async function readLockStatus(store: SecretStore): Promise<LockStatus> {
  const { failureCount = 0, lastFailureAtMs = 0 } = (await readDeviceLock(store)) ?? {};
  const remainingAttemptCount = MAX_FAILURE_COUNT - failureCount;
  const lockedUntilMs = remainingAttemptCount === 0 ? lastFailureAtMs + LOCKOUT_DURATION_MS : undefined;
  return { failureCount, remainingAttemptCount, lockedUntilMs };
}

/** Resolves to whether `pin` is accepted. During a lockout no PIN is. */
export async function attemptUnlock(
  { secretStore, cryptography }: Pick<Platform, 'secretStore' | 'cryptography'>,
  pin: string,
): Promise<boolean> {
  const lock = await readDeviceLock(secretStore);
  // A device backup restores the database without the secure store, which leaves no credential to protect.
  if (!lock) {
    return true;
  }
  if (lock.failureCount >= MAX_FAILURE_COUNT) {
    return false;
  }

  // The attempt counts before it is checked, so that quitting the app during the check gains nothing.
  await writeDeviceLock(secretStore, { ...lock, failureCount: lock.failureCount + 1, lastFailureAtMs: Date.now() });
  const isAccepted = await verifyPin(cryptography, pin, lock.pinHash);
  if (isAccepted) {
    await createDeviceLock(secretStore, lock.pinHash);
  }
  return isAccepted;
}
