import type { EpisodeNumber } from '@media-control/services/model/title';

import type { I18n } from '@/i18n/create-i18n';

/** "S2 E3" for one episode, "Season 2" for several, and undefined for a film or for several seasons. */
export function formatEpisodes(episodes: EpisodeNumber[], i18n: I18n): string | undefined {
  const [first, second] = episodes;
  if (!first || episodes.some(({ seasonNumber }) => seasonNumber !== first.seasonNumber)) {
    return undefined;
  }
  return second
    ? i18n.formatMessage('title.season', { seasonNumber: first.seasonNumber })
    : i18n.formatEpisodeNumber(first.seasonNumber, first.episodeNumber);
}
