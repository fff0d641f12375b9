import { createIndexedTitle } from '@test/factories/title-index';

import { sortTitles } from './sort-titles';

test('sorts names without their leading article, case and accents', () => {
  const titles = ['Whorl', 'Theory', 'A Sword', 'émigré', 'The Gilt'].map((name) => createIndexedTitle({ name }));

  const names = sortTitles(titles, 'name').map(({ name }) => name);

  expect(names).toEqual(['émigré', 'The Gilt', 'A Sword', 'Theory', 'Whorl']);
});

test('sorts the numbers in names by value', () => {
  const titles = ['Whorl 10', 'Whorl 2'].map((name) => createIndexedTitle({ name }));

  expect(sortTitles(titles, 'name').map(({ name }) => name)).toEqual(['Whorl 2', 'Whorl 10']);
});

test.each([
  ['recentlyAdded', 'addedAtMs'],
  ['year', 'year'],
  ['rating', 'rating'],
  ['size', 'sizeBytes'],
] as const)('the order %s descends by %s and ends with unknown values', (sortOrder, field) => {
  const unknownTitle = createIndexedTitle({});
  const lowTitle = createIndexedTitle({ [field]: 1 });
  const highTitle = createIndexedTitle({ [field]: 2 });

  expect(sortTitles([unknownTitle, lowTitle, highTitle], sortOrder)).toEqual([highTitle, lowTitle, unknownTitle]);
});
