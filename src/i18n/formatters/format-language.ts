import { getAlpha2Code, getName, registerLocale } from '@cospired/i18n-iso-languages';
import de from '@cospired/i18n-iso-languages/langs/de.json';
import en from '@cospired/i18n-iso-languages/langs/en.json';
import es from '@cospired/i18n-iso-languages/langs/es.json';
import fr from '@cospired/i18n-iso-languages/langs/fr.json';

import type { Locale } from '../locales';

// Hermes has no Intl.DisplayNames.
Object.values({ en, fr, es, de } satisfies Record<Locale, unknown>).forEach(registerLocale);

/** "French" for the ISO 639 codes `fr`, `fra` and `fre`. An unknown `languageCode` is returned unchanged. */
export function formatLanguage(languageCode: string, locale: Locale): string {
  return getName(languageCode, locale) ?? languageCode;
}

/** "Französisch" for "French" in German. An unknown `englishName` is returned unchanged. */
export function translateLanguageName(englishName: string, locale: Locale): string {
  const languageCode = getAlpha2Code(englishName, 'en');
  return languageCode === undefined ? englishName : formatLanguage(languageCode, locale);
}
