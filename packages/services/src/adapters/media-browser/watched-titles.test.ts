import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import * as fc from 'fast-check';

import { createFakeStack } from '@dev/fake-services/fake-stack';
import { getTitleBySlug, type WatchState } from '@dev/fake-services/state/stack-state';
import type { Video } from '@dev/fake-services/state/title';
import { connectJellyfin } from '@test/adapters/jellyfin';

type Progress = Pick<WatchState, 'isPlayed' | 'progress'>;

const PLAYED = { isPlayed: true, progress: 0 };
const UNPLAYED = { isPlayed: false, progress: 0 };

/** Gives each video the entry of `progressList` with its index. */
function createWatchStates(videos: Video[], progressList: Progress[]): Map<number, WatchState> {
  return new Map(videos.map(({ id }, index) => [id, { ...(progressList[index] ?? UNPLAYED), lastPlayedAtMs: 1 }]));
}

/** Connects as a viewer whose whole history is one title. */
function connectWithHistory(slug: string, progressList: Progress[]) {
  const { mediaServer, state } = connectJellyfin();
  const title = getTitleBySlug(state, slug);
  title.runtimeMinutes = 100;
  state.users.alex.watchStatesByVideoId = createWatchStates(title.videos, progressList);
  return { mediaServer, title };
}

test('returns nothing for a viewer without history', async () => {
  const { mediaServer } = connectWithHistory('the-floor-above', []);

  expect(await mediaServer.listWatchedTitles()).toEqual([]);
});

test.each([
  { isPlayed: true, progress: 0, watchedMinutes: 100 },
  { isPlayed: false, progress: 0.25, watchedMinutes: 25 },
  { isPlayed: true, progress: 0.25, watchedMinutes: 100 },
])(
  'counts $watchedMinutes minutes of a film with isPlayed $isPlayed at $progress',
  async ({ watchedMinutes, ...progress }) => {
    const { mediaServer } = connectWithHistory('the-floor-above', [progress]);

    expect(await mediaServer.listWatchedTitles()).toMatchObject([{ mediaType: 'movie', watchedMinutes }]);
  },
);

test('sums the played and unfinished episodes of a series into one title', async () => {
  const progressArbitrary = fc.record({ isPlayed: fc.boolean(), progress: fc.constantFrom(0.25, 0.5) });

  await fc.assert(
    fc.property(fc.array(progressArbitrary, { minLength: 1, maxLength: 8 }), async (progressList) => {
      const { mediaServer } = connectWithHistory('ringfall', progressList);
      const watchedMinutes = sumBy(
        progressList,
        ({ isPlayed, progress }) => 100 * Math.max(Number(isPlayed), progress),
      );

      expect(await mediaServer.listWatchedTitles()).toMatchObject([{ name: 'Ringfall', watchedMinutes }]);
    }),
    { numRuns: 20 },
  );
});

test('keeps the director and the first five actors', async () => {
  const { mediaServer, title } = connectWithHistory('the-floor-above', [PLAYED]);
  title.cast = range(7).map((index) => ({ name: `Actor ${index}`, character: `Character ${index}` }));

  const [watchedTitle] = await mediaServer.listWatchedTitles();

  expect(watchedTitle?.credits).toEqual([
    { name: title.director, role: 'director' },
    ...title.cast.slice(0, 5).map((actor) => ({ ...actor, role: 'actor' })),
  ]);
});

test('has no overview', async () => {
  const { mediaServer } = connectWithHistory('the-floor-above', [PLAYED]);

  const [watchedTitle] = await mediaServer.listWatchedTitles();

  expect(watchedTitle).not.toHaveProperty('overview');
});

test('returns every film of a history that is longer than one page', async () => {
  const { mediaServer, state } = connectJellyfin({}, createFakeStack({ extraMovieCount: 600 }));
  const videos = state.titles
    .flatMap((title) => title.videos)
    .filter((video) => video.file)
    .slice(-520);
  state.users.alex.watchStatesByVideoId = createWatchStates(
    videos,
    videos.map(() => PLAYED),
  );

  expect(await mediaServer.listWatchedTitles()).toHaveLength(520);
});
