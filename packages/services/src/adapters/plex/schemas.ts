import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

const idSchema = z.union([z.string().min(1), z.number()]).transform(String);
const optionalNumberSchema = makeOptional(z.number());
const optionalFlagSchema = makeOptional(z.boolean());
/** Plex sends epoch seconds. */
const optionalTimestampMsSchema = makeOptional(z.number().transform((seconds) => seconds * 1000));

/** Every response is wrapped in a `MediaContainer`, which omits its empty lists. */
function makeContainer<Output>(schema: z.ZodType<Output>): z.ZodType<Output> {
  return z.object({ MediaContainer: schema }).transform((response) => response.MediaContainer);
}

const tagSchema = z.object({ tag: z.string(), role: optionalTextSchema, thumb: optionalTextSchema });

export const STREAM_TYPES = { video: 1, audio: 2, subtitle: 3 };

const streamSchema = z.object({
  id: idSchema,
  streamType: z.number(),
  /** Only a separate subtitle file has one. */
  key: optionalTextSchema,
  codec: z.string().catch(''),
  languageCode: optionalTextSchema,
  displayTitle: optionalTextSchema,
  extendedDisplayTitle: optionalTextSchema,
  selected: optionalFlagSchema,
  channels: optionalPositiveSchema,
  bitDepth: optionalPositiveSchema,
});

const partSchema = z.object({
  id: idSchema,
  key: z.string().startsWith('/'),
  size: optionalPositiveSchema,
  Stream: makeOptionalList(streamSchema),
});

const mediaSchema = z.object({
  id: idSchema,
  container: z.string().catch(''),
  /** In kbit/s. */
  bitrate: optionalPositiveSchema,
  width: optionalPositiveSchema,
  height: optionalPositiveSchema,
  videoCodec: optionalTextSchema,
  audioCodec: optionalTextSchema,
  Part: makeOptionalList(partSchema),
});

const itemSchema = z.object({
  ratingKey: idSchema,
  title: z.string(),
  summary: optionalTextSchema,
  thumb: optionalTextSchema,
  art: optionalTextSchema,
  /** In milliseconds, as is `viewOffset`. */
  duration: optionalPositiveSchema,
  viewOffset: optionalPositiveSchema,
  viewCount: optionalPositiveSchema,
  addedAt: optionalTimestampMsSchema,
  lastViewedAt: optionalTimestampMsSchema,
});

export const titleItemSchema = itemSchema.extend({
  type: z.enum(['movie', 'show']),
  year: optionalPositiveSchema,
  tagline: optionalTextSchema,
  contentRating: optionalTextSchema,
  audienceRating: optionalPositiveSchema,
  rating: optionalPositiveSchema,
  leafCount: optionalNumberSchema,
  viewedLeafCount: optionalNumberSchema,
  Guid: makeOptionalList(z.object({ id: z.string() })),
  Genre: makeOptionalList(tagSchema),
});

export const titleDetailItemSchema = titleItemSchema.extend({
  Director: makeOptionalList(tagSchema),
  Role: makeOptionalList(tagSchema),
  Media: makeOptionalList(mediaSchema),
});

export const videoItemSchema = z.discriminatedUnion('type', [
  itemSchema.extend({ type: z.literal('movie') }),
  itemSchema.extend({
    type: z.literal('episode'),
    grandparentRatingKey: idSchema,
    grandparentTitle: optionalTextSchema,
    grandparentArt: optionalTextSchema,
    parentIndex: optionalNumberSchema,
    index: optionalNumberSchema,
  }),
]);

export const videoOrShowSchema = z.union([videoItemSchema, z.object({ type: z.literal('show') })]);

export const mediaItemSchema = itemSchema.extend({ Media: makeOptionalList(mediaSchema) });

/** Leaves out commercials. */
export const markedItemSchema = z.object({
  Marker: makeOptionalList(
    z.object({ type: z.enum(['intro', 'credits']), startTimeOffset: z.number(), endTimeOffset: z.number() }),
  ),
});

export const sessionItemSchema = videoItemSchema.and(
  z.object({
    sessionKey: idSchema,
    User: makeOptional(z.object({ title: optionalTextSchema })),
    Player: makeOptional(z.object({ title: optionalTextSchema, state: optionalTextSchema })),
    TranscodeSession: makeOptional(z.object({ videoDecision: optionalTextSchema })),
  }),
);

/** The rows stay unparsed, so that the caller can parse them in slices. */
const itemListSchema = z.object({ Metadata: z.array(z.unknown()).default([]), totalSize: optionalNumberSchema });

export const itemPageSchema = makeContainer(itemListSchema);
export const hubListSchema = makeContainer(z.object({ Hub: makeOptionalList(itemListSchema) }));
export const identitySchema = makeContainer(z.object({ machineIdentifier: idSchema, version: optionalTextSchema }));
export const sectionListSchema = makeContainer(
  z.object({ Directory: makeOptionalList(z.object({ key: idSchema, type: z.enum(['movie', 'show']) })) }),
);
export const decisionSchema = makeContainer(z.object({ generalDecisionCode: optionalNumberSchema }));
export const timelineSchema = makeContainer(z.object({ terminationCode: optionalNumberSchema }));

export type Tag = z.infer<typeof tagSchema>;
export type Stream = z.infer<typeof streamSchema>;
export type Part = z.infer<typeof partSchema>;
export type Media = z.infer<typeof mediaSchema>;
export type TitleItem = z.infer<typeof titleItemSchema>;
export type TitleDetailItem = z.infer<typeof titleDetailItemSchema>;
export type VideoItem = z.infer<typeof videoItemSchema>;
export type SessionItem = z.infer<typeof sessionItemSchema>;
export type Section = z.infer<typeof sectionListSchema>['Directory'][number];
