import { eq } from 'drizzle-orm';

import type { Entitlement } from '@/platform/entitlement/entitlement-provider';

import type { Queryable } from '../database';
import type { FamilyMode } from '../family-mode';
import { deviceValues } from '../schema/device-values';
import type { Settings } from '../settings';
import type { StoredJournal, SyncOutcome } from '../sync-state';

export interface VerifiedEntitlement {
  entitlement: Entitlement;
  verifiedAtMs: number;
}

interface DeviceValues {
  /** Lacks the settings that were added after it was written. */
  settings: Partial<Settings>;
  verifiedEntitlement: VerifiedEntitlement;
  syncJournal: StoredJournal;
  syncOutcome: SyncOutcome;
  /** Names the secure store's entry of the sync configuration. Absent while sync is off. */
  syncSecretRef: string;
  familyMode: FamilyMode;
  /** The profile that was active when sample mode began. */
  profileIdBeforeSample: string;
  /** By profile id, the `updatedAtMs` of the alert preferences whose token the ntfy server refused. */
  ntfyRefusals: Record<string, number>;
}

export async function readDeviceValue<Key extends keyof DeviceValues>(
  database: Queryable,
  key: Key,
): Promise<DeviceValues[Key] | undefined> {
  const [row] = await database.select().from(deviceValues).where(eq(deviceValues.key, key));
  return row?.value as DeviceValues[Key] | undefined;
}

export async function writeDeviceValue<Key extends keyof DeviceValues>(
  database: Queryable,
  key: Key,
  value: DeviceValues[Key],
): Promise<void> {
  await database
    .insert(deviceValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: deviceValues.key, set: { value } });
}

export async function deleteDeviceValue(database: Queryable, key: keyof DeviceValues): Promise<void> {
  await database.delete(deviceValues).where(eq(deviceValues.key, key));
}
