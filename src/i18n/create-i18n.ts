import { createIntl, createIntlCache } from 'react-intl';

import type { FormatMessage } from './catalog';
import type { Messages } from './define-messages';
import { type ByteFormatters, createByteFormatters } from './formatters/byte-formatters';
import { createDateFormatters, type DateFormatters, type DateSettings } from './formatters/date-formatters';
import { createDurationFormatters, type DurationFormatters } from './formatters/duration-formatters';
import { createNumberFormatters, type NumberFormatters } from './formatters/number-formatters';
import type { Locale } from './locales';

export interface I18nSettings extends DateSettings {
  locale: Locale;
  messages: Messages;
}

export interface I18n extends NumberFormatters, ByteFormatters, DurationFormatters, DateFormatters {
  locale: Locale;
  formatMessage: FormatMessage;
  /** "S2 E3" */
  formatEpisodeNumber: (seasonNumber: number, episodeNumber: number) => string;
}

export function createI18n({ locale, messages, ...dateSettings }: I18nSettings): I18n {
  // locale has no region: to match a regional tag, the PluralRules polyfill needs Intl.Locale, which Hermes lacks.
  const intl = createIntl({ locale, messages }, createIntlCache());
  const formatMessage: FormatMessage = (id, values) => intl.formatMessage({ id }, values, { ignoreTag: true });
  const numberFormatters = createNumberFormatters(intl);

  return {
    locale,
    formatMessage,
    formatEpisodeNumber: (seasonNumber, episodeNumber) =>
      formatMessage('units.episodeNumber', { seasonNumber, episodeNumber }),
    ...numberFormatters,
    ...createByteFormatters(formatMessage, numberFormatters.formatNumber),
    ...createDurationFormatters(formatMessage),
    ...createDateFormatters(dateSettings),
  };
}
