import { z } from '@media-control/tree-shaken/zod';

import { makeOptional, makeOptionalList, makeRowList } from '../../parsing/tolerant-schemas';

// A number arrives as a number in the history and as text in the activity, where empty text means "none".
const numberSchema = z.union([z.number(), z.string().regex(/^\d+$/).transform(Number)]);
const textSchema = z.string().catch('');

export const infoSchema = z.object({ tautulli_version: z.string() });

/** Music, photos and clips do not match. */
const playbackSchema = z.object({
  media_type: z.enum(['movie', 'episode']),
  // The key of a stream from outside the library is not numeric.
  rating_key: z.union([z.number(), z.string()]),
  grandparent_rating_key: makeOptional(numberSchema),
  title: z.string(),
  grandparent_title: textSchema,
  parent_media_index: makeOptional(numberSchema),
  media_index: makeOptional(numberSchema),
  friendly_name: textSchema,
  player: textSchema,
});
export type PlaybackResource = z.infer<typeof playbackSchema>;

// The object is empty while Tautulli cannot reach Plex.
export const activitySchema = z.object({
  sessions: makeOptionalList(
    playbackSchema.extend({
      session_key: numberSchema,
      state: textSchema,
      transcode_decision: z.enum(['direct play', 'copy', 'transcode']).catch('direct play'),
      view_offset: numberSchema.catch(0),
      duration: makeOptional(numberSchema),
    }),
  ),
});

export const historySchema = z.object({
  recordsFiltered: numberSchema.catch(0),
  data: makeRowList(
    playbackSchema.extend({
      row_id: numberSchema,
      stopped: numberSchema,
      percent_complete: numberSchema.catch(0),
      watched_status: numberSchema.catch(0),
    }),
  ),
});

export const topUsersSchema = z.object({
  rows: makeOptionalList(z.object({ friendly_name: z.string(), total_duration: numberSchema })),
});
