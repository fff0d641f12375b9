import { resolveLocale } from './locales';

const JAPANESE = { languageCode: 'ja', languageTag: 'ja-JP' };
const CANADIAN_FRENCH = { languageCode: 'fr', languageTag: 'fr-CA' };
const AMERICAN_ENGLISH = { languageCode: 'en', languageTag: 'en-US' };

test('selects the first supported device language with its region', () => {
  expect(resolveLocale('system', [JAPANESE, CANADIAN_FRENCH, AMERICAN_ENGLISH])).toEqual({
    locale: 'fr',
    languageTag: 'fr-CA',
  });
});

test('falls back to British English when no device language is supported', () => {
  expect(resolveLocale('system', [JAPANESE])).toEqual({ locale: 'en', languageTag: 'en-GB' });
});

test('prefers an explicit locale to the device language', () => {
  expect(resolveLocale('de', [AMERICAN_ENGLISH])).toEqual({ locale: 'de', languageTag: 'de-DE' });
});
