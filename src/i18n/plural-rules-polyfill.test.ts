import { createTestI18n } from '@test/create-test-i18n';

const TWO_HOURS_MS = 7_200_000;

beforeAll(async () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');
  await import('./plural-rules-polyfill');
});

test.each([
  { locale: 'en', expected: '2\u00A0hours ago' },
  { locale: 'fr', expected: 'il y a 2\u00A0heures' },
  { locale: 'es', expected: 'hace 2\u00A0horas' },
  { locale: 'de', expected: 'vor\u00A02\u00A0Stunden' },
] as const)(
  'selects the $locale plural in an engine without Intl.PluralRules or Intl.Locale',
  ({ locale, expected }) => {
    expect(createTestI18n({ locale, languageTag: locale }).formatAge(0, TWO_HOURS_MS)).toBe(expected);
  },
);
