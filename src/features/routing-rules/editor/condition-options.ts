import type { MediaType } from '@media-control/services/model/title';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import type { RuleGenreId } from '@/database/schema/routing-rules';
import type { I18n } from '@/i18n/create-i18n';
import { formatLanguage } from '@/i18n/formatters/format-language';
import { sortByLabel } from '@/i18n/sort-by-label';
import type { Option } from '@/ui/components/controls/options';

import { listGenres } from '../genres';

/** ISO 639-1 codes of languages with a large film or television output. All 184 would be too many for a menu. */
const LANGUAGE_CODES =
  'ar bn ca cs da de el en es fa fi fr he hi hu id is it ja ko ml nl no pl pt ro ru sv ta te th tl tr uk vi zh'.split(
    ' ',
  );

export function listGenreOptions(mediaType: MediaType, { formatMessage, locale }: I18n): Option<RuleGenreId | null>[] {
  const options = listGenres(mediaType).map(({ id, messageId }) => ({ value: id, label: formatMessage(messageId) }));
  return [{ value: null, label: formatMessage('routing.anyGenre') }, ...sortByLabel(options, locale)];
}

export function listLanguageOptions({ formatMessage, locale }: I18n): Option<string | null>[] {
  const options = LANGUAGE_CODES.map((code) => ({ value: code, label: upperFirst(formatLanguage(code, locale)) }));
  return [{ value: null, label: formatMessage('routing.anyLanguage') }, ...sortByLabel(options, locale)];
}
