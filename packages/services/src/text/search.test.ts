import { identity } from 'es-toolkit/function/identity';

import { createSearch } from './search';

function searchNames(names: string[], query: string) {
  return createSearch(names, identity)(query);
}

test.each([
  ['AMELIE', 'Amélie'],
  ['café', 'Cafe Society'],
  ['tromso', 'Winter in Tromsø'],
  ['κυνοδοντας', 'Κυνόδοντας'],
  ['елки', 'Ёлки'],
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

test('keeps every item for a query without a letter or digit', () => {
  expect(searchNames(['Whorl', 'Ringfall'], ' ! ')).toEqual(['Whorl', 'Ringfall']);
});

test('puts an exact match first', () => {
  expect(searchNames(['Superman', 'Upgrade', 'Up'], 'up')).toEqual(['Up', 'Superman', 'Upgrade']);
});

test('reads no text for an empty query', () => {
  const getText = jest.fn(identity<string>);

  createSearch(['Whorl'], getText)('');

  expect(getText).not.toHaveBeenCalled();
});

test('reads each text once for all queries', () => {
  const getText = jest.fn(identity<string>);
  const searchItems = createSearch(['Whorl'], getText);

  searchItems('w');
  searchItems('wh');

  expect(getText).toHaveBeenCalledTimes(1);
});
