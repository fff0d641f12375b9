import type { z } from '@media-control/tree-shaken/zod';
import { compact } from 'es-toolkit/array/compact';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { QueryParameters } from '../../http/query-string';
import type { Album } from '../../model/album';
import type { QueueItem } from '../../model/library-manager';
import type { EpisodeNumber, StoredTitle } from '../../model/title';
import type { ServarrApi } from './api';
import { getClientDownloadId, normaliseEpisodes } from './mapping';
import { listPagedRecords } from './paging';
import { getDownloadState, getProgress, listProblemMessages } from './queue-state';
import type { QueueRecord } from './schemas';
import { parseTimeSpanSec } from './time-span';

// The default order is by time left, which moves records between pages while they are read.
const SORT_QUERY = { sortKey: 'title', sortDirection: 'ascending' };

export interface QueueOptions<Row> {
  recordSchema: z.ZodType<Row>;
  /** The product's parameters that embed titles and include unmatched downloads. */
  query: QueryParameters;
  getTitle?: (record: Row) => StoredTitle | undefined;
  getAlbum?: (record: Row) => Album | undefined;
}

/** A release that the manager is holding back has no `downloadId`. */
function getDownloadKey({ downloadId, title, id }: QueueRecord): string {
  return downloadId ?? title ?? String(id);
}

/**
 * A season pack has one record per episode, each with the size and the state of the whole pack.
 * The record with the lowest id represents it, so that its id does not depend on the order of the reply.
 */
function groupByDownload<Row extends QueueRecord>(records: Row[]): { record: Row; episodes: EpisodeNumber[] }[] {
  const recordsByKey = groupBy(records, getDownloadKey);
  return uniqBy(sortBy(records, ['id']), getDownloadKey).map((record) => {
    const packRecords = recordsByKey[getDownloadKey(record)] ?? [];
    return { record, episodes: normaliseEpisodes(compact(packRecords.map(({ episode }) => episode))) };
  });
}

export async function listQueueItems<Row extends QueueRecord>(
  api: ServarrApi,
  { recordSchema, query, getTitle, getAlbum }: QueueOptions<Row>,
): Promise<QueueItem[]> {
  const records = await listPagedRecords(api, recordSchema, { path: '/queue', query: { ...SORT_QUERY, ...query } });

  return groupByDownload(records).map(({ record, episodes }) => {
    const title = getTitle?.(record);
    return {
      id: String(record.id),
      serviceId: api.serviceId,
      downloadId: getClientDownloadId(record),
      downloadClientName: record.downloadClient,
      releaseName: record.title ?? title?.name ?? '',
      title,
      album: getAlbum?.(record),
      episodes,
      quality: record.quality,
      sizeBytes: record.size,
      progress: getProgress(record),
      etaSec: parseTimeSpanSec(record.timeleft),
      state: getDownloadState(record),
      addedAtMs: record.added,
      problemMessages: listProblemMessages(record),
    };
  });
}
