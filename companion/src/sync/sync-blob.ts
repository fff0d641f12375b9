import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { syncBlobs } from '../database/schema';

/** A companion serves one owner, so there is one row. */
const BLOB_ID = 1;

export async function readSyncBlob(database: Database): Promise<{ text: string; etag: string } | undefined> {
  const [blob] = await database.select().from(syncBlobs);
  return blob;
}

/** Replaces the blob that has `expectedEtag` or, without that, creates the first. Resolves to whether it wrote. */
export async function writeSyncBlob(database: Database, text: string, expectedEtag?: string): Promise<boolean> {
  const blob = { id: BLOB_ID, text, etag: `"${randomUUID()}"` };
  const selection = { id: syncBlobs.id };
  const writtenRows = await (expectedEtag === undefined
    ? database.insert(syncBlobs).values(blob).onConflictDoNothing().returning(selection)
    : database.update(syncBlobs).set(blob).where(eq(syncBlobs.etag, expectedEtag)).returning(selection));
  return writtenRows.length > 0;
}
