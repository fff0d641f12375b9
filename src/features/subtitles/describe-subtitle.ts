import type { MissingSubtitle } from '@media-control/services/model/subtitle-manager';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import type { I18n } from '@/i18n/create-i18n';
import { formatLanguage } from '@/i18n/formatters/format-language';
import { joinDetails } from '@/i18n/join-details';

export function formatSubtitleLanguage({ languageCode, languageName }: MissingSubtitle, { locale }: I18n): string {
  const localName = formatLanguage(languageCode, locale);
  return localName === languageCode ? languageName : upperFirst(localName);
}

/** "S1 E2 · French · Forced" */
export function describeSubtitle(subtitle: MissingSubtitle, i18n: I18n, formatDetails = joinDetails): string {
  const { episode, isForced, isHearingImpaired } = subtitle;
  return formatDetails([
    episode && i18n.formatEpisodeNumber(episode.seasonNumber, episode.episodeNumber),
    formatSubtitleLanguage(subtitle, i18n),
    isForced ? i18n.formatMessage('subtitles.forced') : undefined,
    isHearingImpaired ? i18n.formatMessage('subtitles.hearingImpaired') : undefined,
  ]);
}
