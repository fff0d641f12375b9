import { z } from '@media-control/tree-shaken/zod';

import type { QueryParameters } from '../../http/query-string';
import type { DownloadOutcome, DownloadOutcomeSource, MediaSubject } from '../../model/alerts';
import {
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';
import type { ServarrApi } from './api';
import { episodeNumberSchema, historyRecordSchema } from './schemas';

const KIND_BY_HISTORY_EVENT = {
  downloadFolderImported: 'imported',
  // Lidarr's name for the same event.
  downloadImported: 'imported',
  downloadFailed: 'downloadFailed',
} as const;
// A webhook's `Download` event means that the download was imported.
const KIND_BY_WEBHOOK_EVENT = { Download: 'imported', ManualInteractionRequired: 'importBlocked' } as const;

const titleSchema = z.object({ title: z.string(), tmdbId: optionalPositiveSchema, tvdbId: optionalPositiveSchema });
const subjectSchema = z.object({ movie: makeOptional(titleSchema), series: makeOptional(titleSchema) });

const outcomeRecordSchema = historyRecordSchema.extend({
  ...subjectSchema.shape,
  album: makeOptional(titleSchema),
  eventType: z.enum(['downloadFolderImported', 'downloadImported', 'downloadFailed']),
});

const webhookSchema = subjectSchema.extend({
  eventType: z.enum(['Download', 'ManualInteractionRequired']),
  episodes: makeOptionalList(episodeNumberSchema),
  downloadId: optionalTextSchema,
  downloadInfo: makeOptional(z.object({ title: z.string() })),
});

function mapSubject(
  { movie, series }: z.infer<typeof subjectSchema>,
  fallbackTitle: string,
): Omit<MediaSubject, 'episodes'> {
  const record = movie ?? series;
  if (!record) {
    return { title: fallbackTitle };
  }
  const { title, tmdbId, tvdbId } = record;
  return { title, media: { mediaType: movie ? 'movie' : 'tv', tmdbId, tvdbId } };
}

/** Undefined for a body that raises no alert, such as the test that the server sends when a webhook is saved. */
export function parseServarrWebhook(body: unknown, nowMs: number): DownloadOutcome | undefined {
  const webhook = webhookSchema.safeParse(body).data;
  if (!webhook) {
    return undefined;
  }
  const subject = mapSubject(webhook, webhook.downloadInfo?.title ?? '');
  return {
    ...subject,
    kind: KIND_BY_WEBHOOK_EVENT[webhook.eventType],
    downloadKey: webhook.downloadId ?? `${subject.title}:${nowMs}`,
    episodes: webhook.episodes,
    occurredAtMs: nowMs,
  };
}

/** `embedQuery` has the product's parameters that embed titles and episodes. */
export function createDownloadOutcomeSource(api: ServarrApi, embedQuery: QueryParameters): DownloadOutcomeSource {
  return {
    async listDownloadOutcomes({ sinceMs }) {
      const query = { ...embedQuery, date: new Date(sinceMs).toISOString() };
      const records = await api.requestJson(makeRowList(outcomeRecordSchema), { path: '/history/since', query });
      return records.map((record) => ({
        ...mapSubject(record, record.album?.title ?? record.sourceTitle),
        kind: KIND_BY_HISTORY_EVENT[record.eventType],
        downloadKey: record.downloadId ?? String(record.id),
        episodes: record.episode ? [record.episode] : [],
        occurredAtMs: record.date,
      }));
    },
  };
}
