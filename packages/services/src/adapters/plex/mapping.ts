import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { appendQuery } from '../../http/query-string';
import type { ImageReference } from '../../model/image';
import type {
  LibraryTitle,
  LibraryTitleDetail,
  PlayableItem,
  PlaybackSession,
  WatchedTitle,
} from '../../model/media-server';
import type { Credit, MediaFile, StoredTitle } from '../../model/title';
import { DETAIL_ACTOR_LIMIT, MAX_WIDTHS_PX, WATCHED_ACTOR_LIMIT } from '../media-server/limits';
import { getResolutionName } from '../media-server/resolution';
import {
  type Media,
  type SessionItem,
  STREAM_TYPES,
  type Tag,
  type TitleDetailItem,
  type TitleItem,
  type VideoItem,
} from './schemas';

const HEIGHT_RATIOS = { portrait: 1, poster: 3 / 2, thumbnail: 9 / 16, backdrop: 9 / 16 };

export function convertMsToSeconds(durationMs = 0): number {
  return Math.floor(durationMs / 1000);
}

/** `url` is a path on the server, or a public URL that the server fetches. */
function mapImage(serviceId: string, kind: keyof typeof MAX_WIDTHS_PX, url?: string): ImageReference | undefined {
  if (url === undefined) {
    return undefined;
  }
  const width = MAX_WIDTHS_PX[kind];
  const query = { url, width, height: Math.round(width * HEIGHT_RATIOS[kind]), minSize: 1 };
  return { kind: 'service', serviceId, path: appendQuery('/photo/:/transcode', query) };
}

function findExternalId({ Guid }: TitleItem, provider: string): string | undefined {
  const prefix = `${provider}://`;
  return Guid.find(({ id }) => id.startsWith(prefix))?.id.slice(prefix.length);
}

function findNumericId(item: TitleItem, provider: string): number | undefined {
  const id = Number(findExternalId(item, provider));
  return id > 0 ? id : undefined;
}

function mapStoredTitle(serviceId: string, item: TitleItem): StoredTitle {
  return {
    serviceId,
    itemId: item.ratingKey,
    mediaType: item.type === 'movie' ? 'movie' : 'tv',
    tmdbId: findNumericId(item, 'tmdb'),
    tvdbId: findNumericId(item, 'tvdb'),
    imdbId: findExternalId(item, 'imdb'),
    name: item.title,
    year: item.year,
    genres: item.Genre.map(({ tag }) => tag),
    runtimeMinutes: item.duration && Math.round(item.duration / 60_000),
    rating: item.audienceRating ?? item.rating,
    // Outside the United States the country precedes the rating, as in "gb/15".
    certification: item.contentRating?.replace(/^[a-z]{2}\//, ''),
    poster: mapImage(serviceId, 'poster', item.thumb),
    backdrop: mapImage(serviceId, 'backdrop', item.art),
    addedAtMs: item.addedAt,
  };
}

function mapCredits(serviceId: string, { Director, Role }: TitleDetailItem, actorLimit: number): Credit[] {
  const mapPerson = ({ tag, thumb }: Tag): Pick<Credit, 'name' | 'portrait'> => ({
    name: tag,
    portrait: mapImage(serviceId, 'portrait', thumb),
  });
  return [
    ...Director.map((person): Credit => ({ ...mapPerson(person), role: 'director' })),
    ...Role.slice(0, actorLimit).map((person): Credit => ({
      ...mapPerson(person),
      role: 'actor',
      character: person.role,
    })),
  ];
}

function mapMediaFiles({ Part, width, height, videoCodec, audioCodec }: Media): MediaFile[] {
  return Part.map(({ size, Stream }) => {
    const listLanguages = (streamType: number): string[] =>
      uniq(compact(Stream.filter((stream) => stream.streamType === streamType).map((stream) => stream.languageCode)));
    return {
      sizeBytes: size,
      quality: getResolutionName(width, height),
      videoCodec,
      audioCodec,
      audioLanguages: listLanguages(STREAM_TYPES.audio),
      subtitleLanguages: listLanguages(STREAM_TYPES.subtitle),
    };
  });
}

/** Has no `overview` and `tagline`. */
export function mapTitleSummary(serviceId: string, item: TitleItem): LibraryTitle {
  const title = mapStoredTitle(serviceId, item);
  if (item.type === 'movie') {
    return { ...title, isPlayed: item.viewCount !== undefined };
  }
  const { leafCount = 0, viewedLeafCount = 0 } = item;
  return {
    ...title,
    isPlayed: leafCount > 0 && viewedLeafCount === leafCount,
    unplayedEpisodeCount: leafCount - viewedLeafCount,
  };
}

export function mapTitle(serviceId: string, item: TitleItem): LibraryTitle {
  return { ...mapTitleSummary(serviceId, item), overview: item.summary, tagline: item.tagline };
}

export function mapTitleDetail(serviceId: string, item: TitleDetailItem): LibraryTitleDetail {
  return {
    ...mapTitle(serviceId, item),
    credits: mapCredits(serviceId, item, DETAIL_ACTOR_LIMIT),
    files: item.Media.flatMap(mapMediaFiles),
    positionSec: item.viewOffset && convertMsToSeconds(item.viewOffset),
  };
}

export function mapWatchedTitle(serviceId: string, item: TitleDetailItem, watchedSec: number): WatchedTitle {
  return {
    ...mapStoredTitle(serviceId, item),
    watchedMinutes: Math.round(watchedSec / 60),
    credits: mapCredits(serviceId, item, WATCHED_ACTOR_LIMIT),
  };
}

export function getTitleItemId(item: VideoItem): string {
  return item.type === 'movie' ? item.ratingKey : item.grandparentRatingKey;
}

export function mapPlayableItem(serviceId: string, item: VideoItem): PlayableItem {
  const commonFields = {
    serviceId,
    itemId: item.ratingKey,
    titleItemId: getTitleItemId(item),
    overview: item.summary,
    durationSec: item.duration && convertMsToSeconds(item.duration),
    positionSec: convertMsToSeconds(item.viewOffset),
    isPlayed: item.viewCount !== undefined,
    lastPlayedAtMs: item.lastViewedAt,
  };
  // The `thumb` of a film is its poster, and that of an episode a 16:9 still.
  if (item.type === 'movie') {
    return {
      ...commonFields,
      titleName: item.title,
      thumbnail: mapImage(serviceId, 'thumbnail', item.art ?? item.thumb),
    };
  }
  return {
    ...commonFields,
    titleName: item.grandparentTitle ?? item.title,
    thumbnail: mapImage(serviceId, 'thumbnail', item.thumb ?? item.grandparentArt),
    episode: { name: item.title, seasonNumber: item.parentIndex, episodeNumber: item.index },
  };
}

function getPlayMethod({ TranscodeSession }: SessionItem): PlaybackSession['playMethod'] {
  if (!TranscodeSession) {
    return 'directPlay';
  }
  return TranscodeSession.videoDecision === 'transcode' ? 'transcode' : 'directStream';
}

export function mapPlaybackSession(serviceId: string, item: SessionItem): PlaybackSession {
  return {
    id: item.sessionKey,
    item: mapPlayableItem(serviceId, item),
    viewerName: item.User?.title ?? '',
    deviceName: item.Player?.title ?? '',
    isPaused: item.Player?.state === 'paused',
    playMethod: getPlayMethod(item),
  };
}
