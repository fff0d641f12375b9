import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalPositiveSchema,
  optionalTextSchema,
  timestampMsSchema,
} from '../../parsing/tolerant-schemas';

const idSchema = z.string().min(1);
const optionalFlagSchema = makeOptional(z.boolean());
const optionalTimestampSchema = makeOptional(timestampMsSchema);
const numericProviderIdSchema = makeOptional(z.coerce.number().int().positive());

export const systemInfoSchema = z.object({ Version: z.string() });

export const userSchema = z.object({
  Id: idSchema,
  Name: z.string(),
  LastActivityDate: optionalTimestampSchema,
  Policy: makeOptional(z.object({ IsAdministrator: optionalFlagSchema, IsDisabled: optionalFlagSchema })),
});

export const userListSchema = makeRowList(userSchema);

export const authenticationResultSchema = z.object({ AccessToken: idSchema, User: z.object({ Id: idSchema }) });

/** The rows stay unparsed, so that the caller can parse them in slices. */
export const itemPageSchema = z.object({ Items: z.array(z.unknown()), TotalRecordCount: makeOptional(z.number()) });

const userDataSchema = z.object({
  Played: optionalFlagSchema,
  PlaybackPositionTicks: makeOptional(z.number()),
  UnplayedItemCount: makeOptional(z.number()),
  LastPlayedDate: optionalTimestampSchema,
});

const itemSchema = z.object({
  Id: idSchema,
  DateCreated: optionalTimestampSchema,
  RunTimeTicks: optionalPositiveSchema,
  UserData: makeOptional(userDataSchema),
});

const describedItemSchema = itemSchema.extend({
  Name: z.string(),
  Overview: optionalTextSchema,
  ImageTags: makeOptional(z.object({ Primary: optionalTextSchema, Thumb: optionalTextSchema })),
  BackdropImageTags: makeOptional(z.array(z.string())),
});

export const episodeSummarySchema = itemSchema.extend({ SeriesId: idSchema });

export const titleItemSchema = describedItemSchema.extend({
  Type: z.enum(['Movie', 'Series']),
  ProductionYear: optionalPositiveSchema,
  Taglines: makeOptional(z.array(z.string())),
  Genres: makeOptionalList(z.string()),
  CommunityRating: optionalPositiveSchema,
  OfficialRating: optionalTextSchema,
  ProviderIds: makeOptional(
    z.object({
      Tmdb: numericProviderIdSchema,
      Tvdb: numericProviderIdSchema,
      Imdb: optionalTextSchema,
      // Emby's spelling for some series.
      IMDB: optionalTextSchema,
    }),
  ),
});

const personSchema = z.object({
  Id: optionalTextSchema,
  Name: z.string(),
  Type: z.string(),
  Role: optionalTextSchema,
  PrimaryImageTag: optionalTextSchema,
});

export const creditedTitleItemSchema = titleItemSchema.extend({ People: makeOptionalList(personSchema) });

export const mediaStreamSchema = z.object({
  Type: z.string(),
  Codec: optionalTextSchema,
  Language: optionalTextSchema,
  IsDefault: optionalFlagSchema,
  Width: optionalPositiveSchema,
  Height: optionalPositiveSchema,
});

const mediaSourceSchema = z.object({
  Size: optionalPositiveSchema,
  MediaStreams: makeOptionalList(mediaStreamSchema),
});

export const titleDetailItemSchema = creditedTitleItemSchema.extend({
  MediaSources: makeOptionalList(mediaSourceSchema),
});

const episodeItemSchema = describedItemSchema.extend({
  Type: z.literal('Episode'),
  SeriesId: idSchema,
  SeriesName: optionalTextSchema,
  ParentIndexNumber: makeOptional(z.number()),
  IndexNumber: makeOptional(z.number()),
  SeriesPrimaryImageTag: optionalTextSchema,
  ParentThumbItemId: optionalTextSchema,
  ParentThumbImageTag: optionalTextSchema,
  ParentBackdropItemId: optionalTextSchema,
  ParentBackdropImageTags: makeOptional(z.array(z.string())),
});

export const videoItemSchema = z.discriminatedUnion('Type', [
  describedItemSchema.extend({ Type: z.literal('Movie') }),
  episodeItemSchema,
]);

const playingSessionSchema = z.object({
  Id: idSchema,
  UserName: optionalTextSchema,
  DeviceName: optionalTextSchema,
  NowPlayingItem: videoItemSchema,
  PlayState: makeOptional(
    z.object({ PositionTicks: makeOptional(z.number()), IsPaused: optionalFlagSchema, PlayMethod: optionalTextSchema }),
  ),
  TranscodingInfo: makeOptional(z.object({ IsVideoDirect: optionalFlagSchema })),
});

/** Leaves out the sessions that are idle or play something other than a film or an episode. */
export const playingSessionListSchema = makeRowList(playingSessionSchema);

export type User = z.infer<typeof userSchema>;
export type Item = z.infer<typeof itemSchema>;
export type TitleItem = z.infer<typeof titleItemSchema>;
export type Person = z.infer<typeof personSchema>;
export type CreditedTitleItem = z.infer<typeof creditedTitleItemSchema>;
export type MediaStream = z.infer<typeof mediaStreamSchema>;
export type MediaSource = z.infer<typeof mediaSourceSchema>;
export type TitleDetailItem = z.infer<typeof titleDetailItemSchema>;
export type VideoItem = z.infer<typeof videoItemSchema>;
export type PlayingSession = z.infer<typeof playingSessionSchema>;
