import { compact } from 'es-toolkit/array/compact';

import { getCreatedAtMs, getItemWatchState, getWatchState, type Item } from '@dev/fake-services/jellyfin/items';
import { getFilePath } from '@dev/fake-services/state/library';
import { describeTrack, FIRST_AUDIO_INDEX } from '@dev/fake-services/state/media-format';
import { getBitrateBps, getMediaFormat, listMarkers } from '@dev/fake-services/state/playback';
import type { User } from '@dev/fake-services/state/stack-state';
import { getFrameWidth, type StoredVideo } from '@dev/fake-services/state/title';

const ITEM_TYPES = { Movie: 'movie', Series: 'show', Episode: 'episode' };
const STREAM_TYPES = { Video: 1, Audio: 2, Subtitle: 3 };
const PLEX_CODEC_NAMES: Record<string, string> = { dts: 'dca', subrip: 'srt', pgssub: 'pgs' };

/** A stream's id is its index plus this, so that a client cannot confuse the two. */
const FIRST_STREAM_ID = 500;

export function getRatingKey({ video, title }: Item) {
  return video ? `1${video.id}` : `2${title.tmdbId}`;
}

/** A row of a list. Plex omits a count or an offset of 0. */
export function serialiseRow(item: Item, user: User) {
  const { title, video, videos } = item;
  const { isPlayed, progress, lastPlayedAtMs } = getItemWatchState(user, item);
  const key = `/library/metadata/${getRatingKey(item)}`;
  const durationMs = title.runtimeMinutes * 60_000;
  return {
    ratingKey: getRatingKey(item),
    key,
    type: ITEM_TYPES[item.type],
    title: item.name,
    summary: title.overview,
    tagline: title.tagline,
    year: title.year,
    audienceRating: title.rating,
    contentRating: `gb/${title.certification}`,
    thumb: `${key}/thumb/1`,
    art: `${key}/art/1`,
    duration: durationMs,
    addedAt: Math.floor(getCreatedAtMs(item) / 1000),
    Genre: title.genres.slice(0, 2).map((tag) => ({ tag })),
    viewCount: video && isPlayed ? 1 : undefined,
    viewOffset: progress > 0 ? Math.round(progress * durationMs) : undefined,
    lastViewedAt: lastPlayedAtMs > 0 ? Math.floor(lastPlayedAtMs / 1000) : undefined,
    ...(!video && {
      leafCount: videos.length,
      viewedLeafCount: videos.filter((episode) => getWatchState(user, episode).isPlayed).length,
    }),
    ...(video?.episode && {
      grandparentRatingKey: getRatingKey({ ...item, video: undefined }),
      grandparentTitle: title.name,
      parentIndex: video.episode.seasonNumber,
      index: video.episode.episodeNumber,
    }),
  };
}

export function serialiseGuids({ title }: Item) {
  const ids = [
    `imdb://${title.imdbId}`,
    `tmdb://${title.tmdbId}`,
    title.tvdbId !== undefined && `tvdb://${title.tvdbId}`,
  ];
  return compact(ids).map((id) => ({ id }));
}

export function serialiseMarkers({ video }: Item) {
  return (
    video &&
    listMarkers(video).map(({ kind, startSec, endSec }) => ({
      type: kind,
      startTimeOffset: startSec * 1000,
      endTimeOffset: endSec * 1000,
    }))
  );
}

function serialiseMedia(video: StoredVideo, selectedStreamIds = [FIRST_STREAM_ID + FIRST_AUDIO_INDEX]) {
  const { id, file } = video;
  const { container, tracks } = getMediaFormat(video);
  const streams = tracks.map((track, index) => ({
    id: FIRST_STREAM_ID + index,
    streamType: STREAM_TYPES[track.type],
    codec: PLEX_CODEC_NAMES[track.codec] ?? track.codec,
    languageCode: track.language,
    channels: track.channelCount,
    bitDepth: track.bitDepth,
    displayTitle: describeTrack(track),
    selected: selectedStreamIds.includes(FIRST_STREAM_ID + index) ? true : undefined,
    key: track.isExternal ? `/library/streams/${FIRST_STREAM_ID + index}` : undefined,
  }));
  return {
    id,
    container,
    bitrate: Math.round(getBitrateBps(video) / 1000),
    width: getFrameWidth(file.resolution),
    height: file.resolution,
    videoCodec: streams[0]?.codec,
    audioCodec: streams[FIRST_AUDIO_INDEX]?.codec,
    Part: [
      {
        id,
        key: `/library/parts/${id}/1/file.${container}`,
        file: getFilePath(video),
        size: file.sizeBytes,
        Stream: streams,
      },
    ],
  };
}

export function serialiseDetail(item: Item, user: User, selectedStreamIds?: number[]) {
  const { title, video } = item;
  return {
    ...serialiseRow(item, user),
    Guid: serialiseGuids(item),
    Genre: title.genres.map((tag) => ({ tag })),
    Director: [{ tag: title.director }],
    Role: title.cast.map(({ name, character }) => ({ tag: name, role: character })),
    Media: video && [serialiseMedia(video, selectedStreamIds)],
  };
}
