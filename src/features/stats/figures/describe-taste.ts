import { upperFirst } from 'es-toolkit/string/upperFirst';

import { formatGenre } from '@/features/titles/format-genre';
import type { I18n } from '@/i18n/create-i18n';
import type { Locale } from '@/i18n/locales';

import type { TasteProfile } from './taste-profile';

/** German nouns and abbreviations such as "TV" keep their capitals inside a sentence. */
function convertToSentenceCase(name: string, locale: Locale): string {
  return locale === 'de' ? name : name.replace(/\p{Lu}\p{Ll}/gu, (letters) => letters.toLowerCase());
}

function joinGenres(names: string[], { locale, formatMessage }: I18n): string {
  const [first = formatMessage('stats.taste.anyGenre'), second] = names.map((name) =>
    convertToSentenceCase(formatGenre(name, formatMessage), locale),
  );
  if (second === undefined) {
    return first;
  }
  // A genre such as "Sci-Fi & Fantasy" has a conjunction of its own.
  const hasConjunction = names.slice(0, 2).some((name) => name.includes('&'));
  return hasConjunction ? `${first}, ${second}` : formatMessage('stats.taste.genrePair', { first, second });
}

/** "Drama and science fiction, mostly from the 2020s" */
export function describeTaste({ topGenres, topDecade }: TasteProfile, i18n: I18n): string {
  const genreNames = topGenres.map(({ name }) => name);
  const genres = upperFirst(joinGenres(genreNames, i18n));
  if (!topDecade) {
    return genres;
  }
  const messageId = topDecade.weight > 0.5 ? 'stats.taste.mostlyFrom' : 'stats.taste.oftenFrom';
  return i18n.formatMessage(messageId, { genres, decade: String(topDecade.startYear) });
}
