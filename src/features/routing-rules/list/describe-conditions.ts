import { compact } from 'es-toolkit/array/compact';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import type { RoutingRule } from '@/database/schema/routing-rules';
import type { I18n } from '@/i18n/create-i18n';
import { formatLanguage } from '@/i18n/formatters/format-language';
import { joinDetails } from '@/i18n/join-details';

import { findGenre } from '../genres';

/** "Series · Drama · Korean · From 2020" */
export function describeConditions(
  { mediaType, genreId, language, minYear }: RoutingRule,
  { formatMessage, locale }: I18n,
): string {
  const genre = findGenre(genreId);
  return joinDetails(
    compact([
      formatMessage(`mediaType.plural.${mediaType}`),
      genre && formatMessage(genre.messageId),
      language !== null && upperFirst(formatLanguage(language, locale)),
      minYear !== null && formatMessage('routing.fromYear', { year: minYear }),
    ]),
  );
}
