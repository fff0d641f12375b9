import './plural-rules-polyfill';

import { getLocales } from 'expo-localization';

import { createI18n, type I18n } from './create-i18n';
import { type LocalePreference, resolveLocale } from './locales';

/** For code that runs without a component tree. */
export function createDeviceI18n(locale: LocalePreference): I18n {
  return createI18n(resolveLocale(locale, getLocales()));
}
