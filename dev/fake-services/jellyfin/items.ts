import { requireFound } from '../http/responses';
import type { StackState, User, WatchState } from '../state/stack-state';
import { hasFile, type StoredVideo, type Title, type Video } from '../state/title';
import { formatId } from './ids';

/** Jellyfin knows only what has a file. */
export interface Item {
  id: string;
  type: 'Movie' | 'Series' | 'Episode';
  name: string;
  title: Title;
  /** The film or episode itself; absent for a series. */
  video?: StoredVideo;
  /** The videos that decide whether the item is played: all of a series' episodes, else `video` alone. */
  videos: StoredVideo[];
}

const UNPLAYED: WatchState = { isPlayed: false, progress: 0, lastPlayedAtMs: 0 };

export function getItem(state: StackState, itemId: string): Item {
  return requireFound(listItems(state).find(({ id }) => id === itemId));
}

export function listItems(state: StackState): Item[] {
  return [...listSeriesItems(state), ...listVideoItems(state)];
}

export function listSeriesItems(state: StackState): Item[] {
  return state.titles.filter((title) => title.mediaType === 'tv' && title.videos.some(hasFile)).map(createSeriesItem);
}

export function listVideoItems(state: StackState): Item[] {
  return state.titles.flatMap((title) => title.videos.filter(hasFile)).map(createVideoItem);
}

export function createSeriesItem(title: Title): Item {
  return {
    id: formatId('series', title.tmdbId),
    type: 'Series',
    name: title.name,
    title,
    videos: title.videos.filter(hasFile),
  };
}

export function createVideoItem(video: StoredVideo): Item {
  const { title, episode } = video;
  const type = episode ? 'Episode' : 'Movie';
  return { id: formatId('video', video.id), type, name: episode?.name ?? title.name, title, video, videos: [video] };
}

export function getWatchState(user: User | undefined, video: Video): WatchState {
  return user?.watchStatesByVideoId.get(video.id) ?? UNPLAYED;
}

export function getItemWatchState(user: User | undefined, item: Item): WatchState {
  const watchStates = item.videos.map((video) => getWatchState(user, video));
  return {
    isPlayed: watchStates.every(({ isPlayed }) => isPlayed),
    progress: item.video ? getWatchState(user, item.video).progress : 0,
    lastPlayedAtMs: Math.max(...watchStates.map(({ lastPlayedAtMs }) => lastPlayedAtMs)),
  };
}

export function getCreatedAtMs(item: Item): number {
  return Math.min(...item.videos.map(({ file }) => file.addedAtMs));
}

export function getLastMediaAddedAtMs(item: Item): number {
  return Math.max(...item.videos.map(({ file }) => file.addedAtMs));
}

/** Returns the episode after the last one that `user` has played, if the user has started the series. */
export function findNextUpItem(user: User, series: Item): Item | undefined {
  const lastPlayedIndex = series.videos.findLastIndex((video) => getWatchState(user, video).isPlayed);
  const nextVideo = series.videos[lastPlayedIndex + 1];
  return lastPlayedIndex >= 0 && nextVideo ? createVideoItem(nextVideo) : undefined;
}
