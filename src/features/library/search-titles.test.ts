import { createIndexedTitle } from '@test/factories/title-index';

import { searchTitles } from './search-titles';

function searchNames(names: string[], query: string) {
  const titles = names.map((name) => createIndexedTitle({ name }));
  return searchTitles(titles, query).map(({ name }) => name);
}

test.each([
  ['AMELIE', 'Amélie'],
  ['café', 'Cafe Society'],
  ['tromso', 'Winter in Tromsø'],
  ['strasse', 'Die Straße'],
  ["ocean's 8", 'Ocean’s 8'],
  ['oceans', 'Ocean’s 8'],
  ['spiderman', 'Spider-Man'],
  ['spider man', 'Spider-Man'],
  ['star-wars', 'Star Wars'],
  ['swat', 'S.W.A.T.'],
  ['song fath', 'Fathom Song'],
  ['千門', '千門の狐'],
  ['위층', '위층'],
])('“%s” finds only “%s”', (query, name) => {
  expect(searchNames([name, 'Ringfall'], query)).toEqual([name]);
});

test('requires every word', () => {
  expect(searchNames(['Fathom Song'], 'fathom blues')).toEqual([]);
});

test('keeps every title for a query without a letter or digit', () => {
  expect(searchNames(['Whorl', 'Ringfall'], ' ! ')).toEqual(['Whorl', 'Ringfall']);
});

test('puts an exact match first', () => {
  expect(searchNames(['Superman', 'Upgrade', 'Up'], 'up')).toEqual(['Up', 'Superman', 'Upgrade']);
});

test('finds a title by the name that any service has for it', () => {
  const title = createIndexedTitle({ name: 'Deux Parapluies' }, { name: 'Two Umbrellas' });

  expect(searchTitles([title], 'umbrellas')).toEqual([title]);
});
