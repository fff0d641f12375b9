import { sortByLabel } from './sort-by-label';

test('sorts an accented label with its base letter', () => {
  const items = [{ label: 'Western' }, { label: 'Épopée' }, { label: 'Drame' }];

  expect(sortByLabel(items, 'fr').map(({ label }) => label)).toEqual(['Drame', 'Épopée', 'Western']);
});
