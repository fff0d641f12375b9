import { catalog, type FormatMessage } from '@/i18n/catalog';

import { listServiceGroups } from './service-groups';

const formatFrenchMessage: FormatMessage = (id) => catalog[id].fr;

function listTypes(query: string) {
  return listServiceGroups({ query }, formatFrenchMessage).flatMap(({ definitions }) =>
    definitions.map(({ type }) => type),
  );
}

test.each([
  ['a name in another case', ' RADARR ', 'radarr'],
  ['a description without its accents', 'series', 'sonarr'],
  ['a category', 'telechargement', 'transmission'],
  ['words in any order', 'léger torrent', 'transmission'],
])('finds a service by %s', (_description, query, expectedType) => {
  expect(listTypes(query)).toContain(expectedType);
});

test('omits the services that do not match', () => {
  expect(listTypes('radarr')).toEqual(['radarr']);
});

test.each([
  ['downloadClient', 'downloadClient'],
  ['unknown', 'mediaServer'],
])('with capability %s the first group is %s', (capability, expectedCategory) => {
  expect(listServiceGroups({ query: '', capability }, formatFrenchMessage)[0]?.category).toBe(expectedCategory);
});
