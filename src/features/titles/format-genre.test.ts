import { createI18n } from '@/i18n/create-i18n';

import { formatGenre } from './format-genre';

const { formatMessage } = createI18n({ locale: 'de', languageTag: 'de-DE' });

test('translates a standard English genre name', () => {
  expect(formatGenre('Comedy', formatMessage)).toBe('Komödie');
});

test('leaves any other genre name unchanged', () => {
  expect(formatGenre('Film Noir', formatMessage)).toBe('Film Noir');
});
