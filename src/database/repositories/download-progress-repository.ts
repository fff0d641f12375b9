import type { ProgressRecord } from '@media-control/services/rules/download-progress';
import { and, eq, inArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';

import type { Queryable } from '../database';
import { downloadProgress } from '../schema/download-progress';

// SQLite accepts 32,766 parameters in one statement.
const MAX_ROWS_PER_STATEMENT = 1_000;

export function listProgressRecords(database: Queryable, serviceId: string): Promise<ProgressRecord[]> {
  const { downloadId, progress, lastProgressAtMs } = downloadProgress;
  return database
    .select({ downloadId, progress, lastProgressAtMs })
    .from(downloadProgress)
    .where(eq(downloadProgress.serviceId, serviceId));
}

export async function insertProgressRecords(
  database: Queryable,
  serviceId: string,
  records: ProgressRecord[],
): Promise<void> {
  for (const batch of chunk(records, MAX_ROWS_PER_STATEMENT)) {
    await database.insert(downloadProgress).values(batch.map((record) => ({ ...record, serviceId })));
  }
}

export async function deleteProgressRecords(
  database: Queryable,
  serviceId: string,
  records: ProgressRecord[],
): Promise<void> {
  for (const batch of chunk(records, MAX_ROWS_PER_STATEMENT)) {
    const downloadIds = batch.map(({ downloadId }) => downloadId);
    await database
      .delete(downloadProgress)
      .where(and(eq(downloadProgress.serviceId, serviceId), inArray(downloadProgress.downloadId, downloadIds)));
  }
}
