import { difference } from 'es-toolkit/array/difference';
import { noop } from 'es-toolkit/function/noop';

import type { Queryable } from '@/database/database';
import { listSecretRefs } from '@/database/repositories/secret-ref-repository';
import type { Platform } from '@/platform/platform';
import type { SecretStore } from '@/platform/secret-store/secret-store';

import type { Runtime } from './runtime';

// The secure store cannot list its keys. The index is not in SQLite, because the iOS keychain outlives an installation.
const INDEX_KEY = 'secret-index';

export interface SecretTransaction {
  transaction: Queryable;
  /** Stores `value` as JSON in a new entry, and resolves to the `secretRef` that the transaction must store. */
  createSecretEntry: (value: object | string) => Promise<string>;
}

function getEntryKey(secretRef: string): string {
  return `secret.${secretRef}`;
}

async function readIndex(store: SecretStore): Promise<string[]> {
  const json = await store.readSecret(INDEX_KEY);
  return json === null ? [] : (JSON.parse(json) as string[]);
}

function writeIndex(store: SecretStore, secretRefs: string[]): Promise<void> {
  return secretRefs.length === 0
    ? store.deleteSecret(INDEX_KEY)
    : store.writeSecret(INDEX_KEY, JSON.stringify(secretRefs));
}

/** Resolves to undefined when the entry is missing, and rejects when it cannot be decrypted. */
export async function readSecretEntry(store: SecretStore, secretRef: string): Promise<unknown> {
  const json = await store.readSecret(getEntryKey(secretRef));
  return json === null ? undefined : JSON.parse(json);
}

/** Resolves to undefined also when the entry cannot be decrypted, as after restoring a device backup. */
export async function findSecretEntry(store: SecretStore, secretRef: string | null | undefined): Promise<unknown> {
  return secretRef ? readSecretEntry(store, secretRef).catch(noop) : undefined;
}

/** Only for a change that no row depends on. Any other change creates a new entry. */
export function overwriteSecretEntry(store: SecretStore, secretRef: string, value: object | string): Promise<void> {
  return store.writeSecret(getEntryKey(secretRef), JSON.stringify(value));
}

async function createSecretEntry(platform: Platform, transaction: Queryable, value: object | string): Promise<string> {
  const { secretStore, generateUuid } = platform;
  const secretRef = generateUuid();
  // An unreadable index is rebuilt, because an entry that it omits is never deleted.
  const indexedRefs = await readIndex(secretStore).catch(() => listSecretRefs(transaction));
  await writeIndex(secretStore, [...indexedRefs, secretRef]);
  await overwriteSecretEntry(secretStore, secretRef, value);
  return secretRef;
}

/** Deletes the entries that the database does not name. Never rejects: the next call repeats a failed deletion. */
export async function deleteOrphanedSecrets({ platform: { secretStore }, database }: Runtime): Promise<void> {
  async function deleteEntries(lockedDatabase: Queryable): Promise<void> {
    const indexedRefs = await readIndex(secretStore);
    const orphanedRefs = difference(indexedRefs, await listSecretRefs(lockedDatabase));
    if (orphanedRefs.length > 0) {
      await Promise.all(orphanedRefs.map((secretRef) => secretStore.deleteSecret(getEntryKey(secretRef))));
      await writeIndex(secretStore, difference(indexedRefs, orphanedRefs));
    }
  }

  // Without the lock, the entries of an open transaction would count as orphaned.
  await database.runExclusively(deleteEntries).catch(noop);
}

/**
 * Changes rows and their secrets atomically, even if the process is killed: an entry takes effect only with the commit
 * of the row that names it. Whichever entries are unused afterwards, the old or the new ones, are then deleted.
 */
export async function runSecretTransaction<Result>(
  runtime: Runtime,
  work: (context: SecretTransaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await runtime.database.runTransaction((transaction) =>
      work({ transaction, createSecretEntry: (value) => createSecretEntry(runtime.platform, transaction, value) }),
    );
  } finally {
    await deleteOrphanedSecrets(runtime);
  }
}
