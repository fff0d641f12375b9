import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { memoize } from 'es-toolkit/function/memoize';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { fromUint8Array } from 'js-base64';

import type { Runtime } from '@/connections/runtime';
import { runSecretTransaction } from '@/connections/secret-entries';

import type { RecordValue } from '../format/sync-document';
import type { EditContext } from '../merge/detect-changes';
import type { Effect, RecordContext } from '../records/record-kind';

export type TransactionContext = RecordContext & EditContext;

function createEditContext({ platform, device }: Runtime): EditContext {
  const encoder = new TextEncoder();
  // Keyed with a value from the secure store, so that a copy of the database is of no use for guessing a password.
  const keyedHash = hmac.create(sha256, encoder.encode(device.id));
  return {
    nowMs: Date.now(),
    editId: platform.generateUuid(),
    // Detecting a change and updating the journal need the digest of the same object.
    computeDigest: memoize((value: RecordValue) =>
      fromUint8Array(
        keyedHash
          .clone()
          .update(encoder.encode(JSON.stringify(value)))
          .digest(),
      ),
    ),
  };
}

/** The transaction has ended, so a failed effect changes neither its result nor the other effects. */
async function runEffects(effects: Effect[]): Promise<void> {
  for (const effect of effects) {
    await attemptAsync(async () => effect());
  }
}

/** Runs `work` all or nothing. No edit by the user can come between its reads and its writes. */
export async function runRecordTransaction<Result>(
  runtime: Runtime,
  work: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const commitEffects: Effect[] = [];
  const result = await runSecretTransaction(runtime, (secretTransaction) =>
    work({
      ...createEditContext(runtime),
      ...secretTransaction,
      runtime,
      runAfterCommit: (effect) => commitEffects.push(effect),
    }),
  );
  await runEffects(commitEffects);
  return result;
}
