import { toAlpha2 } from '@cospired/i18n-iso-languages';

function normaliseLanguage(languageTag: string): string {
  const languageCode = languageTag.toLowerCase().replace(/[-_].*/, '');
  return toAlpha2(languageCode) ?? languageCode;
}

/** A server says `fre` or `fra` where a player may say `fr` or `fr-CA`. An absent language matches nothing. */
export function isSameLanguage(first: string | undefined, second: string | undefined): boolean {
  return !!first && !!second && normaliseLanguage(first) === normaliseLanguage(second);
}
