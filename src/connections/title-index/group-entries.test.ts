import * as fc from 'fast-check';

import type { IndexEntry } from '@/database/schema/index-entries';
import { createEntry } from '@test/factories/title-index';

import { groupEntriesByTitle } from './group-entries';

const idArbitrary = fc.option(fc.integer({ min: 1, max: 6 }), { nil: undefined, freq: 2 });

const entriesArbitrary = fc
  .array(
    fc.record({
      mediaType: fc.constantFrom('movie', 'tv'),
      tmdbId: idArbitrary,
      tvdbId: idArbitrary,
      imdbId: fc.constantFrom(undefined, 'tt1', 'tt2'),
    }),
  )
  .map((identities) => identities.map((identity, index) => createEntry({ ...identity, itemId: String(index) })));

function listSortedItemIds(entries: IndexEntry[]) {
  return entries.map(({ itemId }) => itemId).sort();
}

async function groupItemIds(entries: IndexEntry[]) {
  return (await groupEntriesByTitle(entries)).map(listSortedItemIds).sort();
}

function hasSharedId(first: IndexEntry, second: IndexEntry) {
  const idNames = ['tmdbId', 'tvdbId', 'imdbId'] as const;
  return first.mediaType === second.mediaType && idNames.some((name) => first[name] && first[name] === second[name]);
}

test('joins two entries through a third that has an id of each', async () => {
  const entries = [
    createEntry({ itemId: 'a', tmdbId: 1 }),
    createEntry({ itemId: 'b', imdbId: 'tt2' }),
    createEntry({ itemId: 'c', tmdbId: 1, imdbId: 'tt2' }),
  ];

  expect(await groupItemIds(entries)).toEqual([['a', 'b', 'c']]);
});

test.each<[string, Partial<IndexEntry>, Partial<IndexEntry>]>([
  ['a film and a series with one TMDB id', { mediaType: 'movie', tmdbId: 1 }, { mediaType: 'tv', tmdbId: 1 }],
  ['an equal TMDB id and TVDB id', { tmdbId: 1 }, { tvdbId: 1 }],
  ['two entries with one name and no id', {}, {}],
])('does not join %s', async (_description, first, second) => {
  expect(await groupEntriesByTitle([createEntry(first), createEntry(second)])).toHaveLength(2);
});

test('puts every entry in exactly one group', async () => {
  await fc.assert(
    fc.property(entriesArbitrary, async (entries) => {
      const groups = await groupEntriesByTitle(entries);

      expect(listSortedItemIds(groups.flat())).toEqual(listSortedItemIds(entries));
    }),
  );
});

test('leaves no id in two groups', async () => {
  await fc.assert(
    fc.property(entriesArbitrary, async (entries) => {
      const groups = await groupEntriesByTitle(entries);
      const countRelatedGroups = (entry: IndexEntry) =>
        groups.filter((group) => group.some((member) => hasSharedId(entry, member))).length;

      expect(entries.filter((entry) => countRelatedGroups(entry) > 1)).toEqual([]);
    }),
  );
});

test('forms the same groups from any order of the entries', async () => {
  const permutationsArbitrary = entriesArbitrary.chain((entries) =>
    fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
  );

  await fc.assert(
    fc.property(permutationsArbitrary, async ([entries, shuffledEntries]) => {
      expect(await groupItemIds(shuffledEntries)).toEqual(await groupItemIds(entries));
    }),
  );
});
