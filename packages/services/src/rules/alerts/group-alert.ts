import type { Alert, AlertOf } from '@media-control/companion-protocol/alerts';
import { sortBy } from 'es-toolkit/array/sortBy';
import { unionBy } from 'es-toolkit/array/unionBy';

import { type EpisodeNumber, isSameTitle } from '../../model/title';

/** Alerts that are further apart than this are grouped only when they have the same id. */
export const GROUPING_WINDOW_MS = 60 * 60_000;

export interface GroupingResult<Item> {
  /** `extended` adds episodes to an earlier alert, and does not notify again. */
  kind: 'new' | 'extended' | 'duplicate';
  alert: Item;
}

function isSameSeasonOrFilm(first: AlertOf<'import'>, second: AlertOf<'import'>): boolean {
  return (
    first.media !== undefined &&
    second.media !== undefined &&
    isSameTitle(first.media, second.media) &&
    first.episodes[0]?.seasonNumber === second.episodes[0]?.seasonNumber
  );
}

function isSameEvent(first: Alert, second: Alert): boolean {
  if (first.serviceId !== second.serviceId || Math.abs(first.occurredAtMs - second.occurredAtMs) > GROUPING_WINDOW_MS) {
    return false;
  }
  if (first.event === 'threshold' && second.event === 'threshold') {
    // One observer alerts again only after a recovery, but both can report the same crossing.
    return first.readingKey === second.readingKey && first.observer !== second.observer;
  }
  return first.event === 'import' && second.event === 'import' && isSameSeasonOrFilm(first, second);
}

function getEpisodes(alert: Alert): EpisodeNumber[] {
  return 'episodes' in alert ? alert.episodes : [];
}

/** Decides whether `alert` is new. The imports of one season become one alert. */
export function groupAlert<Item extends Alert>(alert: Item, earlierAlerts: Item[]): GroupingResult<Item> {
  const group =
    earlierAlerts.find(({ id }) => id === alert.id) ?? earlierAlerts.find((earlier) => isSameEvent(earlier, alert));
  if (!group) {
    return { kind: 'new', alert };
  }
  const episodes = unionBy(
    getEpisodes(group),
    getEpisodes(alert),
    (item) => `${item.seasonNumber}:${item.episodeNumber}`,
  );
  return episodes.length > getEpisodes(group).length
    ? { kind: 'extended', alert: { ...group, episodes: sortBy(episodes, ['seasonNumber', 'episodeNumber']) } }
    : { kind: 'duplicate', alert: group };
}
