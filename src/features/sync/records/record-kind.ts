import type { z } from '@media-control/tree-shaken/zod';
import { and, eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Runtime } from '@/connections/runtime';
import type { SecretTransaction } from '@/connections/secret-entries';

import type { RecordValue } from '../format/sync-document';

export type Effect = () => Promise<void> | void;

export interface RecordContext extends SecretTransaction {
  runtime: Runtime;
  /** For changes in memory, which the transaction does not cover. */
  runAfterCommit: (effect: Effect) => void;
}

/** Where the values of one kind are on this device. */
export interface RecordStorage<Value> {
  /** A write to this table starts a check for changes. */
  table: SQLiteTable;
  getId: (value: Value) => string;
  listValues: (context: RecordContext) => Promise<unknown[]>;
  writeValue: (context: RecordContext, value: Value) => Promise<void>;
  deleteValue: (context: RecordContext, value: Value) => Promise<void>;
  /** False when part of the value is unreadable. Such a value is not uploaded, and the server's copy replaces it. */
  isComplete?: (value: Value) => boolean;
}

interface RecordKindDefinition<Name, Value> {
  name: Name;
  /** An allow-list: a property that it does not name never leaves the device. */
  schema: z.ZodType<Value>;
  storage: RecordStorage<NoInfer<Value>>;
  /** A record is synced only if its parent is. */
  getParentKey?: (value: NoInfer<Value>) => string;
}

/** A validated value, with the operations of its kind. */
export interface DeviceRecord<Name extends string = string> {
  kindName: Name;
  key: string;
  parentKey?: string;
  value: RecordValue;
  isComplete: boolean;
  writeValue: (context: RecordContext) => Promise<void>;
  deleteValue: (context: RecordContext) => Promise<void>;
}

export interface RecordKind<Name extends string> {
  name: Name;
  table: SQLiteTable;
  listRecords: (context: RecordContext) => Promise<DeviceRecord<Name>[]>;
  /** Returns undefined for an invalid `value`. */
  parseRecord: (value: unknown) => DeviceRecord<Name> | undefined;
}

export function getRecordKey(kindName: string, id: string): string {
  return `${kindName}/${id}`;
}

export function defineRecordKind<const Name extends string, Value extends RecordValue>({
  name,
  schema,
  storage,
  getParentKey,
}: RecordKindDefinition<Name, Value>): RecordKind<Name> {
  const createDeviceRecord = (value: Value): DeviceRecord<Name> => ({
    kindName: name,
    key: getRecordKey(name, storage.getId(value)),
    parentKey: getParentKey?.(value),
    value,
    isComplete: storage.isComplete?.(value) ?? true,
    writeValue: (context) => storage.writeValue(context, value),
    deleteValue: (context) => storage.deleteValue(context, value),
  });

  return {
    name,
    table: storage.table,
    listRecords: async (context) =>
      (await storage.listValues(context)).map((row) => createDeviceRecord(schema.parse(row))),
    parseRecord(value) {
      const result = schema.safeParse(value);
      return result.success ? createDeviceRecord(result.data) : undefined;
    },
  };
}

/** Stores each value as one row of `table`. `keyColumns` has the columns of the primary key, by property name. */
export function createRowStorage(
  table: SQLiteTable,
  keyColumns: Record<string, SQLiteColumn>,
): RecordStorage<RecordValue> {
  return {
    table,
    getId: (row) =>
      Object.keys(keyColumns)
        .map((property) => row[property])
        .join('/'),
    listValues: ({ transaction }) => transaction.select().from(table),
    async writeValue({ transaction }, row) {
      await transaction
        .insert(table)
        .values(row)
        .onConflictDoUpdate({ target: Object.values(keyColumns), set: row });
    },
    async deleteValue({ transaction }, row) {
      const conditions = Object.entries(keyColumns).map(([property, column]) => eq(column, row[property]));
      await transaction.delete(table).where(and(...conditions));
    },
  };
}
