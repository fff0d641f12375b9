import './plural-rules-polyfill';

import { useCalendars, useLocales } from 'expo-localization';
import type { ReactNode } from 'react';

import { createI18n } from './create-i18n';
import type { GetMessages } from './define-messages';
import { type LocalePreference, resolveLocale } from './locales';
import { I18nContext } from './use-i18n';

interface I18nProviderProps {
  locale: LocalePreference;
  getMessages: GetMessages;
  children: ReactNode;
}

export function I18nProvider({ locale: preference, getMessages, children }: I18nProviderProps): ReactNode {
  const deviceLocales = useLocales();
  const [calendar] = useCalendars();
  const { locale, languageTag } = resolveLocale(preference, deviceLocales);
  const i18n = createI18n({
    locale,
    languageTag,
    messages: getMessages(locale),
    uses24HourClock: calendar.uses24hourClock ?? undefined,
  });

  return <I18nContext value={i18n}>{children}</I18nContext>;
}
