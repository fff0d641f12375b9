import {
  createProgressRecord,
  isDownloadFinished,
  type ProgressRecord,
  type Transfer,
} from '@media-control/services/rules/download-progress';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Database, Queryable } from '@/database/database';
import {
  deleteProgressRecords,
  insertProgressRecords,
  listProgressRecords,
} from '@/database/repositories/download-progress-repository';

type RecordsById = Map<string, ProgressRecord>;

function indexRecords(records: ProgressRecord[]): RecordsById {
  return new Map(records.map((record) => [record.downloadId, record]));
}

function listDifferentRecords(records: RecordsById, otherRecords: RecordsById): ProgressRecord[] {
  return [...records.values()].filter((record) => !isEqual(record, otherRecords.get(record.downloadId)));
}

async function updateRecords(database: Queryable, serviceId: string, downloads: Transfer[]): Promise<RecordsById> {
  const previousRecords = indexRecords(await listProgressRecords(database, serviceId));
  const records = indexRecords(
    downloads
      .filter((download) => !isDownloadFinished(download))
      .map((download) => createProgressRecord(download, previousRecords.get(download.id), Date.now())),
  );
  await deleteProgressRecords(database, serviceId, listDifferentRecords(previousRecords, records));
  await insertProgressRecords(database, serviceId, listDifferentRecords(records, previousRecords));
  return records;
}

/** Stores the progress of `downloads`, and returns them with the `lastProgressAtMs` that the stall rule needs. */
export async function trackDownloadProgress<Download extends Transfer>(
  database: Database,
  serviceId: string,
  downloads: Download[],
): Promise<Download[]> {
  const records = await database
    .runTransaction((transaction) => updateRecords(transaction, serviceId, downloads))
    // After a failed write, as for a service that was just removed, the client's own times apply.
    .catch(() => indexRecords([]));

  return downloads.map((download) => {
    const lastProgressAtMs = records.get(download.id)?.lastProgressAtMs ?? download.lastProgressAtMs;
    return lastProgressAtMs === download.lastProgressAtMs ? download : { ...download, lastProgressAtMs };
  });
}
