import type { MissingSubtitle } from '@media-control/services/model/subtitle-manager';
import { upperFirst } from 'es-toolkit';

import type { I18n } from '@/i18n/create-i18n';
import { formatLanguage } from '@/i18n/formatters/format-language';
import { joinDetails } from '@/i18n/join-details';

/** "S1 E2 · French · Forced" */
export function describeSubtitle(subtitle: MissingSubtitle, i18n: I18n): string {
  const { episode, languageCode, languageName, isForced, isHearingImpaired } = subtitle;
  const localName = formatLanguage(languageCode, i18n.locale);
  return joinDetails([
    episode && i18n.formatEpisodeNumber(episode.seasonNumber, episode.episodeNumber),
    localName === languageCode ? languageName : upperFirst(localName),
    isForced ? i18n.formatMessage('subtitles.forced') : undefined,
    isHearingImpaired ? i18n.formatMessage('subtitles.hearingImpaired') : undefined,
  ]);
}
