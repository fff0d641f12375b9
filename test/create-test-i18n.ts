import { getCatalogMessages } from '@/i18n/catalog';
import { createI18n, type I18n, type I18nSettings } from '@/i18n/create-i18n';

/** Defaults to British English. */
export function createTestI18n({
  locale = 'en',
  languageTag = 'en-GB',
  ...settings
}: Partial<I18nSettings> = {}): I18n {
  return createI18n({ locale, languageTag, messages: getCatalogMessages(locale), ...settings });
}
