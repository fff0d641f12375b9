import type { CalendarEntry } from '@media-control/services/model/library-manager';
import type { PlaybackSession } from '@media-control/services/model/media-server';
import type { TitleIdentity } from '@media-control/services/model/title';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniq } from 'es-toolkit/array/uniq';
import * as fc from 'fast-check';

import { createLibraryTitle, createPlayableItem } from '@test/factories/media-server';
import { createMediaRequest } from '@test/factories/title-records';

import {
  mergeComingSoon,
  mergeLatestRequests,
  mergeNextUp,
  mergeRecentlyAdded,
  mergeResumeItems,
  mergeSessions,
  mergeUnwatched,
} from './merge-rows';

const mediaType = fc.constantFrom('movie', 'tv');
const serviceId = fc.constantFrom('first', 'second', 'third');
// Few distinct ids, so that most generated lists contain duplicates.
const tmdbId = fc.integer({ min: 1, max: 5 });

function createListsArbitrary<Item>(item: fc.Arbitrary<Item>) {
  return fc.array(fc.array(item), { maxLength: 3 });
}

function getIdentityKey(title: TitleIdentity) {
  return `${title.mediaType}/${String(title.tmdbId)}`;
}

const titleLists = createListsArbitrary(
  fc
    .record({ serviceId, mediaType, tmdbId, addedAtMs: fc.nat() })
    .map((fields) => createLibraryTitle({ ...fields, itemId: getIdentityKey(fields) })),
);
const itemLists = createListsArbitrary(
  fc
    .record({ serviceId, titleName: fc.constantFrom('A', 'B', 'C', 'D'), lastPlayedAtMs: fc.nat() })
    .map((fields) => createPlayableItem({ ...fields, titleItemId: `${fields.serviceId}/${fields.titleName}` })),
);
const requestLists = createListsArbitrary(
  fc.record({ mediaType, tmdbId, createdAtMs: fc.nat() }).map(createMediaRequest),
);

describe('library titles', () => {
  test.each([mergeRecentlyAdded, mergeUnwatched])('%p lists every title exactly once', async (mergeLists) => {
    await fc.assert(
      fc.property(titleLists, (lists) => {
        expect(mergeLists(lists).map(getIdentityKey).sort()).toEqual(uniq(lists.flat().map(getIdentityKey)).sort());
      }),
    );
  });

  test('Recently Added is newest first', async () => {
    await fc.assert(
      fc.property(titleLists, (lists) => {
        const titles = mergeRecentlyAdded(lists);

        expect(titles).toEqual(orderBy(titles, ['addedAtMs'], ['desc']));
      }),
    );
  });

  test('Unwatched takes from each server in turn', () => {
    const lists = [['a1', 'a2', 'a3'], ['b1']].map((itemIds) =>
      itemIds.map((itemId) => createLibraryTitle({ itemId })),
    );

    expect(mergeUnwatched(lists).map(({ itemId }) => itemId)).toEqual(['a1', 'b1', 'a2', 'a3']);
  });

  test('the same item id on two servers is two titles', () => {
    const lists = [[createLibraryTitle({ serviceId: 'first' })], [createLibraryTitle({ serviceId: 'second' })]];

    expect(mergeRecentlyAdded(lists)).toHaveLength(2);
  });
});

describe('playable items', () => {
  test.each([mergeResumeItems, mergeNextUp])('%p lists every title exactly once', async (mergeLists) => {
    await fc.assert(
      fc.property(itemLists, (lists) => {
        const names = mergeLists(lists).map(({ titleName }) => titleName);

        expect(names.sort()).toEqual(uniq(lists.flat().map(({ titleName }) => titleName)).sort());
      }),
    );
  });

  test('Continue Watching keeps the copy that was played last', () => {
    const earlierItem = createPlayableItem({ serviceId: 'first', lastPlayedAtMs: 1 });
    const laterItem = createPlayableItem({ serviceId: 'second', lastPlayedAtMs: 2 });

    expect(mergeResumeItems([[earlierItem], [laterItem]])).toEqual([laterItem]);
  });

  test('two films of the same name on one server stay apart', () => {
    const items = [createPlayableItem({ titleItemId: 'original' }), createPlayableItem({ titleItemId: 'remake' })];

    expect(mergeResumeItems([items])).toEqual(items);
  });
});

describe('Requests', () => {
  test('lists every title exactly once', async () => {
    await fc.assert(
      fc.property(requestLists, (lists) => {
        expect(mergeLatestRequests(lists).map(getIdentityKey).sort()).toEqual(
          uniq(lists.flat().map(getIdentityKey)).sort(),
        );
      }),
    );
  });

  test('keeps the newest request for a title', () => {
    const newerRequest = createMediaRequest({ createdAtMs: 2 });

    expect(mergeLatestRequests([[createMediaRequest({ createdAtMs: 1 })], [newerRequest]])).toEqual([newerRequest]);
  });
});

describe('Coming Soon', () => {
  const NOW_MS = new Date(2027, 0, 9, 23, 30).getTime();

  function createRelease(
    date: string,
    overrides: { tmdbId?: number; hasFile?: boolean; kind?: 'cinema' | 'disc' } = {},
  ): CalendarEntry {
    const { kind = 'cinema', hasFile = false, ...identity } = { tmdbId: 1, ...overrides };
    return {
      id: date,
      kind,
      date,
      hasFile,
      title: createLibraryTitle({ ...identity, itemId: String(identity.tmdbId) }),
    };
  }

  test('lists each title’s next release, soonest first', () => {
    const lists = [
      [createRelease('2027-01-30', { kind: 'disc' }), createRelease('2027-01-12')],
      [createRelease('2027-01-09', { tmdbId: 2 })],
    ];

    expect(mergeComingSoon(lists, NOW_MS)).toMatchObject([{ date: '2027-01-09' }, { date: '2027-01-12' }]);
  });

  test('leaves out a cached release whose day has passed', () => {
    expect(mergeComingSoon([[createRelease('2027-01-08')]], NOW_MS)).toEqual([]);
  });

  test('leaves out a release that is already in the library', () => {
    expect(mergeComingSoon([[createRelease('2027-01-12', { hasFile: true })]], NOW_MS)).toEqual([]);
  });
});

describe('mergeSessions', () => {
  function createSession(serviceId: string, itemId: string): PlaybackSession {
    const item = createPlayableItem({ serviceId, itemId });
    return { id: '27', item, viewerName: 'Sam', deviceName: 'TV', isPaused: false, playMethod: 'directPlay' };
  }

  test("keeps only the media server's copy of a session that a tracker repeats", () => {
    const serverSession = createSession('plex', '153');

    expect(mergeSessions([[serverSession], [createSession('tautulli', '153')]])).toEqual([serverSession]);
  });

  test('keeps sessions that have the same id but different items', () => {
    expect(mergeSessions([[createSession('plex', '153')], [createSession('tautulli', '9')]])).toHaveLength(2);
  });
});
