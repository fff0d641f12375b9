import { groupBy } from 'es-toolkit/array/groupBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import * as fc from 'fast-check';

import { storeVideoFile } from '@dev/fake-services/state/pipeline';
import { getTitleBySlug, type StackState } from '@dev/fake-services/state/stack-state';
import { connectJellyfin } from '@test/adapters/jellyfin';

import { selectNewestAdditions } from '../media-server/additions';

/** Imports the last two videos of a title, which for a film is the film itself. */
function importVideos(state: StackState, slug: string, addedAtMs: number): void {
  for (const video of getTitleBySlug(state, slug).videos.slice(-2)) {
    storeVideoFile(video, 1080, addedAtMs);
  }
}

describe('listRecentlyAdded', () => {
  test('lists a series once, with the date of its new episodes', async () => {
    const { mediaServer, state } = connectJellyfin();
    const addedAtMs = state.nowMs;
    importVideos(state, 'ringfall', addedAtMs);

    const [newestTitle, ...olderTitles] = await mediaServer.listRecentlyAdded();

    expect(newestTitle).toMatchObject({ mediaType: 'tv', name: 'Ringfall', addedAtMs });
    expect(olderTitles.map((title) => title.name)).not.toContain('Ringfall');
  });

  test('includes a played film', async () => {
    const { mediaServer, state } = connectJellyfin();
    importVideos(state, 'rain-on-calder-street', state.nowMs);

    const [newestTitle] = await mediaServer.listRecentlyAdded();

    expect(newestTitle).toMatchObject({ name: 'Rain on Calder Street', isPlayed: true });
  });

  test.each([
    { limit: 1, expectedCount: 0 },
    { limit: 20, expectedCount: 1 },
  ])(
    'makes $expectedCount series requests for a row of $limit that starts with a film',
    async ({ limit, expectedCount }) => {
      const { mediaServer, requests, state } = connectJellyfin();
      importVideos(state, 'rain-on-calder-street', state.nowMs);

      await mediaServer.listRecentlyAdded({ limit });

      expect(requests.filter(({ url }) => url.includes('ids='))).toHaveLength(expectedCount);
    },
  );
});

describe('selectNewestAdditions', () => {
  const additionsArbitrary = fc.array(
    fc.record({ titleItemId: fc.constantFrom('a', 'b', 'c', 'd'), addedAtMs: fc.nat() }),
  );

  test('selects no title twice', async () => {
    await fc.assert(
      fc.property(additionsArbitrary, (additions) => {
        const selection = selectNewestAdditions(additions, 20);

        expect(uniqBy(selection, (addition) => addition.titleItemId)).toEqual(selection);
      }),
    );
  });

  test('selects the latest dates of the newest titles, in order', async () => {
    await fc.assert(
      fc.property(additionsArbitrary, fc.nat({ max: 5 }), (additions, limit) => {
        const groups = Object.values(groupBy(additions, (addition) => addition.titleItemId));
        const latestAdditions = groups.map((group) => ({
          addedAtMs: Math.max(...group.map(({ addedAtMs }) => addedAtMs)),
        }));
        const expectedAdditions = orderBy(latestAdditions, ['addedAtMs'], ['desc']).slice(0, limit);

        expect(selectNewestAdditions(additions, limit)).toMatchObject(expectedAdditions);
      }),
    );
  });
});
