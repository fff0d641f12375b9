import type {
  LibraryTitle,
  LibraryTitleDetail,
  PlayableItem,
  PlaybackSession,
  Viewer,
  WatchedTitle,
} from '@media-control/services/model/media-server';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { SampleTitle, Video } from '../catalog/catalog';
import { getTitleBySlug } from '../catalog/catalog-queries';
import { JELLYFIN } from '../sample-services';
import type { FileRecord, SampleState, SessionRecord } from '../state/state';
import { toMediaFile } from './media-file-mapping';

export interface ViewerContext {
  state: SampleState;
  viewer: Viewer;
}

export function listTitleFiles(state: SampleState, title: SampleTitle): FileRecord[] {
  return state.files.filter((file) => file.video.slug === title.slug);
}

function toPlayableItem({ state, viewer }: ViewerContext, video: Video): PlayableItem {
  const { metadata } = getTitleBySlug(video.slug);
  const watchRecord = state.watchRecords.find((record) => record.viewer === viewer && record.video === video);
  return {
    serviceId: JELLYFIN.id,
    itemId: video.id,
    titleItemId: video.slug,
    titleName: metadata.name,
    episode: video.episode,
    overview: video.episode ? undefined : metadata.overview,
    thumbnail: metadata.backdrop,
    durationSec: video.durationSec,
    positionSec: watchRecord?.positionSec ?? 0,
    isPlayed: watchRecord?.isPlayed ?? false,
    lastPlayedAtMs: watchRecord?.lastPlayedAtMs,
  };
}

/** Returns the title's videos that have a file, in broadcast order. */
export function listPlayableItems(context: ViewerContext, title: SampleTitle): PlayableItem[] {
  const files = listTitleFiles(context.state, title);
  return title.videos
    .filter((video) => files.some((file) => file.video === video))
    .map((video) => toPlayableItem(context, video));
}

export function toLibraryTitle(context: ViewerContext, title: SampleTitle): LibraryTitle {
  const unplayedCount = listPlayableItems(context, title).filter((item) => !item.isPlayed).length;
  return {
    ...title.metadata,
    serviceId: JELLYFIN.id,
    itemId: title.slug,
    addedAtMs: Math.max(...listTitleFiles(context.state, title).map((file) => file.addedAtMs)),
    isPlayed: unplayedCount === 0,
    unplayedEpisodeCount: title.metadata.mediaType === 'tv' ? unplayedCount : undefined,
  };
}

export function toLibraryTitleDetail(context: ViewerContext, title: SampleTitle): LibraryTitleDetail {
  const detail = { ...toLibraryTitle(context, title), credits: title.credits };
  if (title.metadata.mediaType === 'tv') {
    return { ...detail, files: [] };
  }
  const files = listTitleFiles(context.state, title);
  return {
    ...detail,
    files: files.map((file) => ({ ...toMediaFile(file), quality: `${file.quality.heightPx}p` })),
    positionSec: listPlayableItems(context, title)[0]?.positionSec,
  };
}

export function toWatchedTitle(context: ViewerContext, title: SampleTitle): WatchedTitle {
  const items = listPlayableItems(context, title);
  const watchedSec = sumBy(items, (item) => (item.isPlayed ? (item.durationSec ?? 0) : item.positionSec));
  return { ...toLibraryTitle(context, title), credits: title.credits, watchedMinutes: watchedSec / 60 };
}

/** Returns undefined when the session's video no longer has a file. */
export function toPlaybackSession(state: SampleState, session: SessionRecord): PlaybackSession | undefined {
  const { id, viewer, videoId, deviceName, playMethod, elapsedSec } = session;
  const video = state.files.find((file) => file.video.id === videoId)?.video;
  if (!video) {
    return undefined;
  }
  const item = { ...toPlayableItem({ state, viewer }, video), positionSec: Math.floor(elapsedSec % video.durationSec) };
  return { id, item, viewerName: viewer.name, deviceName, playMethod, isPaused: false };
}
