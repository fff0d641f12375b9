import { createTestI18n } from '@test/create-test-i18n';

import { formatGenre } from './format-genre';

const { formatMessage } = createTestI18n({ locale: 'de', languageTag: 'de-DE' });

test('translates a standard English genre name', () => {
  expect(formatGenre('Comedy', formatMessage)).toBe('Komödie');
});

test('leaves any other genre name unchanged', () => {
  expect(formatGenre('Film Noir', formatMessage)).toBe('Film Noir');
});
