import type { Release } from '@media-control/services/model/library-manager';

import { sortReleases } from './sort-releases';

function createRelease(overrides: Partial<Release>): Release {
  return {
    guid: '',
    indexerId: 1,
    indexerName: 'Harbour',
    name: 'Release',
    protocol: 'torrent',
    languages: [],
    sizeBytes: 10,
    customFormatScore: 0,
    rejections: [],
    ...overrides,
  };
}

test.each([
  ['seeders', { seederCount: 5 }],
  ['largest', { sizeBytes: 20 }],
  ['smallest', { sizeBytes: 5 }],
  ['newest', { publishedAtMs: 1_000 }],
] as const)('order %s puts a release with %j first', (order, overrides) => {
  const expectedRelease = createRelease(overrides);

  expect(sortReleases([createRelease({}), expectedRelease], order)[0]).toBe(expectedRelease);
});

test('order rank moves rejected releases to the end and keeps the rest in order', () => {
  const releases = [
    createRelease({ guid: 'a', rejections: ['Too large'] }),
    createRelease({ guid: 'c' }),
    createRelease({ guid: 'b' }),
  ];

  expect(sortReleases(releases, 'rank').map(({ guid }) => guid)).toEqual(['c', 'b', 'a']);
});
