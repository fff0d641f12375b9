import { createIndexedTitle } from '@test/factories/title-index';

import { expandIndexedTitle, getIndexedTitleKey } from './indexed-title';

describe('mergeEntries', () => {
  test('takes each detail from the first entry that has it', () => {
    expect(createIndexedTitle({ year: 2020 }, { year: 2021, rating: 7 })).toMatchObject({ year: 2020, rating: 7 });
  });

  test('keeps the name that each service has for searching', () => {
    const title = createIndexedTitle({ name: 'Deux Parapluies' }, { name: 'Two Umbrellas' });

    expect(title.searchText).toBe('deux parapluies two umbrellas');
  });

  test('adds up the sizes on several managers', () => {
    expect(createIndexedTitle({ sizeBytes: 10 }, { sizeBytes: 40 }).sizeBytes).toBe(50);
  });

  test.each([
    [[false, true], true],
    [[undefined, false], false],
    [[undefined], undefined],
  ])('merges the watch states %j into %j', (states, expectedState) => {
    expect(createIndexedTitle(...states.map((isPlayed) => ({ isPlayed }))).isPlayed).toBe(expectedState);
  });

  test.each([
    [[undefined], 'complete'],
    [[undefined, 'partial'], 'partial'],
    [['complete', 'missing'], 'partial'],
    [['complete', 'unreleased'], 'complete'],
    [['unreleased', 'missing'], 'missing'],
    [['unreleased'], 'unreleased'],
  ] as const)('merges the file statuses %j into %s', (statuses, expectedStatus) => {
    expect(createIndexedTitle(...statuses.map((fileStatus) => ({ fileStatus }))).fileStatus).toBe(expectedStatus);
  });
});

describe('expandIndexedTitle', () => {
  test('addresses the poster on the service that has it', () => {
    const poster = { kind: 'service', serviceId: 'radarr', path: '/poster.jpg' } as const;
    const title = createIndexedTitle({ serviceId: 'jellyfin' }, { serviceId: 'radarr', poster });

    expect(expandIndexedTitle(title).poster).toEqual(poster);
  });

  test('identifies a title without a TMDB id by its service and item', () => {
    const title = createIndexedTitle({ serviceId: 'jellyfin', itemId: 'home-video' });

    expect(expandIndexedTitle(title)).toMatchObject({ serviceId: 'jellyfin', itemId: 'home-video' });
  });
});

test('titles with one item id on two services have different keys', () => {
  const firstKey = getIndexedTitleKey(createIndexedTitle({ serviceId: 'first', itemId: '1' }));

  expect(getIndexedTitleKey(createIndexedTitle({ serviceId: 'second', itemId: '1' }))).not.toBe(firstKey);
});
