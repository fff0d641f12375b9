import type { PlayableItem } from '@media-control/services/model/media-server';

import type { I18n } from '@/i18n/create-i18n';

/** "S2 E3". Undefined for a film, and for an episode that lacks a number. */
export function formatItemNumber({ episode }: PlayableItem, i18n: I18n): string | undefined {
  return episode?.seasonNumber === undefined || episode.episodeNumber === undefined
    ? undefined
    : i18n.formatEpisodeNumber(episode.seasonNumber, episode.episodeNumber);
}
