import { formatLanguage, translateLanguageName } from './format-language';

test.each([
  ['fre', 'en', 'French'],
  ['fra', 'de', 'Französisch'],
  ['de', 'es', 'Alemán'],
  ['Klingon', 'fr', 'Klingon'],
] as const)('formats %s in locale %s as %s', (languageCode, locale, expectedName) => {
  expect(formatLanguage(languageCode, locale)).toBe(expectedName);
});

test.each([
  { englishName: 'French', expectedName: 'Französisch' },
  { englishName: 'Portuguese (Brazil)', expectedName: 'Portuguese (Brazil)' },
])('translates the name $englishName to $expectedName in German', ({ englishName, expectedName }) => {
  expect(translateLanguageName(englishName, 'de')).toBe(expectedName);
});
