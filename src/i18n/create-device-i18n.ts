import './plural-rules-polyfill';

import { getLocales } from 'expo-localization';

import { createI18n, type I18n } from './create-i18n';
import type { GetMessages } from './define-messages';
import { type LocalePreference, resolveLocale } from './locales';

/** For code that runs without a component tree. */
export function createDeviceI18n(preference: LocalePreference, getMessages: GetMessages): I18n {
  const { locale, languageTag } = resolveLocale(preference, getLocales());
  return createI18n({ locale, languageTag, messages: getMessages(locale) });
}
