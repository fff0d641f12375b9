import { range } from 'es-toolkit/math/range';
import * as fc from 'fast-check';

import type { RecordSet, RecordValue } from '../format/sync-document';
import { createJournal, detectChanges } from './detect-changes';
import { mergeRecords } from './merge-records';

type DeviceName = 'phone' | 'tablet' | 'laptop';
type Replicas = Record<DeviceName, RecordSet>;

interface Operation {
  /** Unlike `write`, `update` does not add a deleted record again. */
  type: 'write' | 'update' | 'delete' | 'receive';
  deviceName: DeviceName;
  sourceName: DeviceName;
  key: string;
  number: number;
  nowMs: number;
}

const DEVICE_NAMES: DeviceName[] = ['phone', 'tablet', 'laptop'];
const KEYS = ['rule/a', 'rule/b', 'rule/c'];

let editCount = 0;

/** Sets or, with null, deletes one value, and versions the result as a device does. */
function editReplica(replica: RecordSet, key: string, value: RecordValue | null, nowMs: number): RecordSet {
  const context = { nowMs, editId: `edit-${editCount++}`, computeDigest: JSON.stringify };
  const entries = Object.entries({ ...replica, [key]: { value } }).flatMap(([entryKey, record]) =>
    record.value ? [[entryKey, record.value] as const] : [],
  );
  return detectChanges(createJournal(replica, context), Object.fromEntries(entries), context);
}

const INITIAL_RECORDS = KEYS.reduce<RecordSet>((replica, key) => editReplica(replica, key, { number: 0 }, 5), {});

// Times are small and unordered, so that clocks disagree, run backwards and tie.
function createOperationsArbitrary(types: Operation['type'][]): fc.Arbitrary<Operation[]> {
  const deviceName = fc.constantFrom(...DEVICE_NAMES);
  const operation = fc.record({
    type: fc.constantFrom(...types),
    deviceName,
    sourceName: deviceName,
    key: fc.constantFrom(...KEYS),
    number: fc.nat(3),
    nowMs: fc.nat(10),
  });
  return fc.array(operation, { maxLength: 40, size: 'max' });
}

function applyOperation(replicas: Replicas, { type, deviceName, sourceName, key, number, nowMs }: Operation): Replicas {
  const replica = replicas[deviceName];
  const results = {
    write: () => editReplica(replica, key, { number }, nowMs),
    update: () => (replica[key]?.value ? editReplica(replica, key, { number }, nowMs) : replica),
    delete: () => editReplica(replica, key, null, nowMs),
    receive: () => mergeRecords(replicas[sourceName], replica),
  };
  return { ...replicas, [deviceName]: results[type]() };
}

function runOperations(operations: Operation[]): RecordSet[] {
  const replicas = { phone: INITIAL_RECORDS, tablet: INITIAL_RECORDS, laptop: INITIAL_RECORDS };
  return Object.values(operations.reduce(applyOperation, replicas));
}

const anyOperations = createOperationsArbitrary(['write', 'delete', 'receive']);

test('replicas converge whatever the order and repetition of the merges', async () => {
  const mergeOrder = fc.shuffledSubarray([...range(3), ...range(3)], { minLength: 6 });

  await fc.assert(
    fc.property(anyOperations, mergeOrder, (operations, indexes) => {
      const replicas = runOperations(operations);
      const reorderedReplicas = indexes.flatMap((index) => replicas.slice(index, index + 1));

      expect(reorderedReplicas.reduce(mergeRecords)).toEqual(replicas.reduce(mergeRecords));
    }),
  );
});

test('exactly the deleted records stay deleted, whatever the other devices edit', async () => {
  await fc.assert(
    fc.property(createOperationsArbitrary(['update', 'update', 'receive', 'receive', 'delete']), (operations) => {
      const records = [...runOperations(operations), INITIAL_RECORDS].reduce(mergeRecords);
      const deletedKeys = operations.filter(({ type }) => type === 'delete').map(({ key }) => key);

      expect(new Set(KEYS.filter((key) => records[key]?.value === null))).toEqual(new Set(deletedKeys));
    }),
  );
});

test('a write outranks every version that its device has seen, whatever its clock says', async () => {
  await fc.assert(
    fc.property(anyOperations, fc.nat(10), (operations, nowMs) => {
      const records = runOperations(operations).reduce(mergeRecords);
      const editedRecords = editReplica(records, 'rule/a', { number: 99 }, nowMs);

      expect(mergeRecords(records, editedRecords)['rule/a']?.value).toEqual({ number: 99 });
    }),
  );
});

test('the later of two concurrent edits wins', () => {
  const earlierRecords = editReplica(INITIAL_RECORDS, 'rule/a', { number: 1 }, 100);
  const laterRecords = editReplica(INITIAL_RECORDS, 'rule/a', { number: 2 }, 200);

  expect(mergeRecords(laterRecords, earlierRecords)['rule/a']?.value).toEqual({ number: 2 });
});
