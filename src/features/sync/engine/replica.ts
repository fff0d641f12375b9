import { omit } from 'es-toolkit/object/omit';
import { isEmptyObject } from 'es-toolkit/predicate/isEmptyObject';

import { isCompanion } from '@/connections/companion-service';
import type { Runtime } from '@/connections/runtime';
import { listServices } from '@/database/repositories/service-repository';

import type { RecordSet } from '../format/sync-document';
import { createJournal, createRecord, detectChanges } from '../merge/detect-changes';
import { mergeRecords, selectNewerRecords } from '../merge/merge-records';
import { applyChanges, listDeviceRecords } from '../records/device-records';
import { type DeviceRecord, getRecordKey } from '../records/record-kind';
import { readJournal, updateJournal, writeJournal } from './journal';
import { runRecordTransaction, type TransactionContext } from './record-transaction';
import { reloadAppState } from './reload-app-state';

const LOWEST_VERSION = { createdAtMs: 0, modifiedAtMs: 0, editId: '' };

async function readLocalRecords(context: TransactionContext, deviceRecords: DeviceRecord[]): Promise<RecordSet> {
  const values = Object.fromEntries(deviceRecords.map(({ key, value }) => [key, value]));
  const incompleteKeys = deviceRecords.filter(({ isComplete }) => !isComplete).map(({ key }) => key);
  return omit(detectChanges(await readJournal(context), values, context), incompleteKeys);
}

/** The deletion of a profile does not destroy a service that the deleting device never saw. */
function keepProfilesInUse(context: TransactionContext, deviceRecords: DeviceRecord[], records: RecordSet): RecordSet {
  const usedProfileKeys = deviceRecords
    .filter(({ kindName, key }) => kindName === 'service' && records[key]?.value !== null)
    .map(({ parentKey }) => parentKey);
  const keptProfiles = deviceRecords
    .filter(({ key }) => usedProfileKeys.includes(key) && records[key]?.value === null)
    .map(({ key, value }) => [key, createRecord(value, records[key], context)] as const);
  return { ...records, ...Object.fromEntries(keptProfiles) };
}

/** Every first profile has the same id, so its tombstone would delete the companion through which a device joins. */
async function omitCompanionTombstones({ transaction }: TransactionContext, records: RecordSet): Promise<RecordSet> {
  const tombstoneKeys = (await listServices(transaction))
    .filter(isCompanion)
    .map(({ profileId }) => getRecordKey('profile', profileId))
    .filter((key) => records[key]?.value === null);
  return omit(records, tombstoneKeys);
}

/** Dates the changes made on this device since the last call, without a request. Resolves to whether there were any. */
export function recordLocalChanges(runtime: Runtime): Promise<boolean> {
  return runRecordTransaction(runtime, async (context) =>
    updateJournal(context, await readLocalRecords(context, await listDeviceRecords(context))),
  );
}

/**
 * Prepares a device on which sync was off, so that it erases nothing: it ignores deletions made meanwhile, and a
 * record that it has never synced yields to the server's version.
 */
export function prepareFirstSync(runtime: Runtime, remoteRecords: RecordSet): Promise<void> {
  return runRecordTransaction(runtime, async (context) => {
    const deviceRecords = await listDeviceRecords(context);
    const deviceKeys = new Set(deviceRecords.map(({ key }) => key));
    const preferredRecords = await omitCompanionTombstones(context, remoteRecords);
    const yieldingRecords = deviceRecords
      .filter(({ key }) => key in preferredRecords)
      .map(({ key, value }) => [key, { ...LOWEST_VERSION, value }] as const);
    const keptEntries = Object.entries(await readJournal(context)).filter(
      ([key, { digest }]) => digest === null || deviceKeys.has(key),
    );
    await writeJournal(context, {
      ...createJournal(Object.fromEntries(yieldingRecords), context),
      ...Object.fromEntries(keptEntries),
    });
  });
}

/** Applies what is newer in `remoteRecords` to the device, and resolves to the records that the server should have. */
export async function mergeIntoDevice(runtime: Runtime, remoteRecords: RecordSet): Promise<RecordSet> {
  const result = await runRecordTransaction(runtime, async (context) => {
    const deviceRecords = await listDeviceRecords(context);
    const localRecords = await readLocalRecords(context, deviceRecords);
    // The server's copy of a version comes first, because it can have properties that this app does not know.
    const mergedRecords = keepProfilesInUse(context, deviceRecords, mergeRecords(remoteRecords, localRecords));
    const appliedRecords = await applyChanges(context, deviceRecords, selectNewerRecords(mergedRecords, localRecords));
    await updateJournal(context, { ...localRecords, ...appliedRecords });
    return { mergedRecords, appliedRecords };
  });
  if (!isEmptyObject(result.appliedRecords)) {
    await reloadAppState(runtime);
  }
  return result.mergedRecords;
}
