import { maxBy } from 'es-toolkit/array/maxBy';

import { ServiceError } from '../http/service-error';
import type { PlayableItem } from '../model/media-server';
import { SPECIALS_SEASON_NUMBER } from '../model/title';

/** `episodes` are in broadcast order. */
export function findNextEpisode(episodes: PlayableItem[], itemId: string): PlayableItem | null {
  const index = episodes.findIndex((episode) => episode.itemId === itemId);
  return index === -1 ? null : (episodes[index + 1] ?? null);
}

/**
 * Returns the most recently watched of `episodes` if it is unfinished, else the one after the last played one.
 * An unstarted or finished series plays from its first regular episode. `episodes` are in broadcast order.
 */
export function selectEpisodeToPlay(episodes: PlayableItem[]): PlayableItem {
  const watchedEpisodes = episodes.filter(({ isPlayed, positionSec }) => isPlayed || positionSec > 0);
  // Of episodes with the same time, the last in broadcast order counts.
  const latestEpisode = maxBy(watchedEpisodes.reverse(), ({ lastPlayedAtMs = 0 }) => lastPlayedAtMs);
  if (latestEpisode && latestEpisode.positionSec > 0) {
    return latestEpisode;
  }

  const regularEpisodes = episodes.filter(({ episode }) => episode?.seasonNumber !== SPECIALS_SEASON_NUMBER);
  const lastPlayedIndex = regularEpisodes.findLastIndex(({ isPlayed }) => isPlayed);
  const episode = regularEpisodes[lastPlayedIndex + 1] ?? regularEpisodes[0] ?? episodes[0];
  if (!episode) {
    throw new ServiceError('rejected', 'The series has no episode with a file', { reason: 'notFound' });
  }
  return episode;
}
