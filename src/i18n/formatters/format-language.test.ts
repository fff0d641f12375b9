import { formatLanguage } from './format-language';

test.each([
  ['fre', 'en', 'French'],
  ['fra', 'de', 'Französisch'],
  ['de', 'es', 'Alemán'],
  ['Klingon', 'fr', 'Klingon'],
] as const)('formats %s in locale %s as %s', (languageCode, locale, expectedName) => {
  expect(formatLanguage(languageCode, locale)).toBe(expectedName);
});
