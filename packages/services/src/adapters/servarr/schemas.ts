import { z } from '@media-control/tree-shaken/zod';

import {
  flagSchema,
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalPositiveSchema,
  optionalTextSchema,
  timestampMsSchema,
} from '../../parsing/tolerant-schemas';

export const countSchema = z.number().nonnegative().catch(0);

const qualityNameSchema = makeOptional(
  z.object({ quality: z.object({ name: z.string() }) }).transform(({ quality }) => quality.name),
);

const protocolSchema = makeOptional(z.enum(['torrent', 'usenet']));

export const episodeNumberSchema = z.object({ seasonNumber: z.number(), episodeNumber: z.number() });

export const pingSchema = z.object({ status: z.literal('OK') });

export const systemStatusSchema = z.object({ appName: z.string(), version: optionalTextSchema });

export const qualityProfileListSchema = makeRowList(z.object({ id: z.number(), name: z.string() }));

export const rootFolderListSchema = makeRowList(z.object({ path: z.string(), freeSpace: makeOptional(z.number()) }));

/** The metadata that a film and a series have in common. */
export const titleSchema = z.object({
  title: z.string(),
  year: optionalPositiveSchema,
  tmdbId: optionalPositiveSchema,
  imdbId: optionalTextSchema,
  overview: optionalTextSchema,
  genres: makeOptionalList(z.string()),
  runtime: optionalPositiveSchema,
  certification: optionalTextSchema,
  images: makeOptionalList(z.object({ coverType: z.string(), remoteUrl: optionalTextSchema })),
});
export type TitleResource = z.infer<typeof titleSchema>;

/** The fields that a film or a series gains when it is added to the library. */
export const libraryEntrySchema = z.object({
  id: z.number(),
  added: makeOptional(timestampMsSchema),
  monitored: flagSchema,
});
export type LibraryEntryResource = TitleResource & z.infer<typeof libraryEntrySchema>;

export const fileSchema = z.object({
  size: optionalPositiveSchema,
  quality: qualityNameSchema,
  mediaInfo: makeOptional(
    z.object({
      videoCodec: optionalTextSchema,
      audioCodec: optionalTextSchema,
      audioLanguages: optionalTextSchema,
      subtitles: optionalTextSchema,
    }),
  ),
});
export type FileResource = z.infer<typeof fileSchema>;

export const queueRecordSchema = z.object({
  id: z.number(),
  title: optionalTextSchema,
  episode: makeOptional(episodeNumberSchema),
  quality: qualityNameSchema,
  size: countSchema,
  sizeleft: makeOptional(z.number()),
  timeleft: optionalTextSchema,
  added: makeOptional(timestampMsSchema),
  // The other statuses describe a release that waits, in the manager or in the client.
  status: z.enum(['queued', 'paused', 'downloading', 'completed', 'failed', 'warning']).catch('queued'),
  trackedDownloadStatus: z.enum(['ok', 'warning', 'error']).catch('ok'),
  trackedDownloadState: makeOptional(
    z.enum(['downloading', 'importBlocked', 'importPending', 'importing', 'failedPending', 'failed']),
  ),
  statusMessages: makeOptionalList(z.object({ title: optionalTextSchema, messages: makeOptionalList(z.string()) })),
  errorMessage: optionalTextSchema,
  downloadId: optionalTextSchema,
  downloadClient: optionalTextSchema,
  protocol: protocolSchema,
});
export type QueueRecord = z.infer<typeof queueRecordSchema>;

export const historyRecordSchema = z.object({
  id: z.number(),
  eventType: z.string(),
  date: timestampMsSchema,
  sourceTitle: z.string().catch(''),
  episode: makeOptional(episodeNumberSchema),
  quality: qualityNameSchema,
  downloadId: optionalTextSchema,
  data: makeOptional(
    z.object({
      indexer: optionalTextSchema,
      downloadClient: optionalTextSchema,
      downloadClientName: optionalTextSchema,
    }),
  ),
});
export type HistoryRecord = z.infer<typeof historyRecordSchema>;

export const releaseSchema = z.object({
  guid: z.string(),
  indexerId: z.number(),
  indexer: z.string().catch(''),
  title: z.string(),
  protocol: protocolSchema,
  quality: qualityNameSchema,
  languages: makeOptionalList(z.object({ name: z.string() })),
  size: countSchema,
  seeders: makeOptional(z.number()),
  publishDate: makeOptional(timestampMsSchema),
  customFormatScore: z.number().catch(0),
  rejections: makeOptionalList(z.string()),
});
export type ReleaseResource = z.infer<typeof releaseSchema>;
