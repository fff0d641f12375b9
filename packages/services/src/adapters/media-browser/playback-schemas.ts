import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';
import { mediaStreamSchema } from './schemas';

const playableStreamSchema = mediaStreamSchema.extend({
  Index: z.number(),
  DisplayTitle: optionalTextSchema,
  IsExternal: makeOptional(z.boolean()),
  IsTextSubtitleStream: makeOptional(z.boolean()),
  DeliveryMethod: optionalTextSchema,
});

const playableSourceSchema = z.object({
  Id: z.string(),
  // A list of aliases, such as "mov,mp4,m4a", is no file extension.
  Container: makeOptional(z.string().regex(/^\w+$/)),
  RunTimeTicks: optionalPositiveSchema,
  SupportsDirectPlay: makeOptional(z.boolean()),
  TranscodingUrl: makeOptional(z.string().startsWith('/')),
  DefaultAudioStreamIndex: makeOptional(z.number()),
  DefaultSubtitleStreamIndex: makeOptional(z.number()),
  MediaStreams: makeOptionalList(playableStreamSchema),
});

/** A refusal has status 200, an `ErrorCode` and no source. */
export const playbackInfoSchema = z.object({
  MediaSources: makeOptionalList(playableSourceSchema),
  PlaySessionId: optionalTextSchema,
  ErrorCode: optionalTextSchema,
});

export type PlayableStream = z.infer<typeof playableStreamSchema>;
export type PlayableSource = z.infer<typeof playableSourceSchema>;
