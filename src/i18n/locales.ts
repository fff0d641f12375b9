export const LOCALES = ['en', 'fr', 'es', 'de'] as const;

export type Locale = (typeof LOCALES)[number];

export type LocalePreference = Locale | 'system';

/** Each language's name in that language. */
export const LOCALE_NAMES: Record<Locale, string> = { en: 'English', fr: 'Français', es: 'Español', de: 'Deutsch' };

const DEFAULT_LOCALE = 'en';
const DEFAULT_LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', fr: 'fr-FR', es: 'es-ES', de: 'de-DE' };

export interface DeviceLocale {
  languageCode: string | null;
  languageTag: string;
}

export interface ResolvedLocale {
  locale: Locale;
  /** The BCP 47 tag for dates, which differ between the regions of one language. */
  languageTag: string;
}

function isLocale(languageCode: string | null): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}

/** `deviceLocales` is in the user's order of preference. */
export function resolveLocale(preference: LocalePreference, deviceLocales: readonly DeviceLocale[]): ResolvedLocale {
  const systemLocale = deviceLocales.map(({ languageCode }) => languageCode).find(isLocale) ?? DEFAULT_LOCALE;
  const locale = preference === 'system' ? systemLocale : preference;
  const deviceLocale = deviceLocales.find(({ languageCode }) => languageCode === locale);
  return { locale, languageTag: deviceLocale?.languageTag ?? DEFAULT_LANGUAGE_TAGS[locale] };
}
