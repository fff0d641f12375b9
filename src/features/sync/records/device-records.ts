import type { RecordSet } from '../format/sync-document';
import type { DeviceRecord, RecordContext } from './record-kind';
import { RECORD_KINDS, type RecordKindName } from './record-kinds';

/** Keeps the records whose parent is in `existingKeys` or is an earlier one of those kept. */
export function removeOrphans<Item extends DeviceRecord>(records: Item[], existingKeys: string[] = []): Item[] {
  const keys = new Set(existingKeys);
  const keptRecords: Item[] = [];
  for (const record of records) {
    if (record.parentKey === undefined || keys.has(record.parentKey)) {
      keys.add(record.key);
      keptRecords.push(record);
    }
  }
  return keptRecords;
}

/** Everything on this device that is synced, parents first. */
export async function listDeviceRecords(context: RecordContext): Promise<DeviceRecord[]> {
  const records: DeviceRecord[] = [];
  for (const kind of RECORD_KINDS) {
    records.push(...(await kind.listRecords(context)));
  }
  return removeOrphans(records);
}

/** The values in `records` that this version of the app understands, parents first. */
export function parseRecords(records: RecordSet): DeviceRecord<RecordKindName>[] {
  return RECORD_KINDS.flatMap((kind) =>
    Object.entries(records).flatMap(([key, { value }]): DeviceRecord<RecordKindName>[] => {
      const record = key.startsWith(`${kind.name}/`) ? kind.parseRecord(value) : undefined;
      return record?.key === key ? [record] : [];
    }),
  );
}

/** Writes `changes` to the device, apart from orphans and values of a newer app. Returns them as they were stored. */
export async function applyChanges(
  context: RecordContext,
  deviceRecords: DeviceRecord[],
  changes: RecordSet,
): Promise<RecordSet> {
  const isDeleted = ({ key }: DeviceRecord): boolean => changes[key]?.value === null;
  for (const record of deviceRecords.filter(isDeleted).reverse()) {
    await record.deleteValue(context);
  }

  const remainingKeys = deviceRecords.filter((record) => !isDeleted(record)).map(({ key }) => key);
  const writtenRecords = removeOrphans(parseRecords(changes), remainingKeys);
  for (const record of writtenRecords) {
    await record.writeValue(context);
  }

  const writtenValues = new Map(writtenRecords.map(({ key, value }) => [key, value]));
  return Object.fromEntries(
    Object.entries(changes)
      .filter(([key, { value }]) => value === null || writtenValues.has(key))
      .map(([key, change]) => [key, { ...change, value: writtenValues.get(key) ?? null }]),
  );
}
