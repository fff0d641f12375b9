import { uniqBy } from 'es-toolkit/array/uniqBy';

import { createFakeStack } from '@dev/fake-services/fake-stack';
import { formatId } from '@dev/fake-services/jellyfin/ids';
import { listItems } from '@dev/fake-services/jellyfin/items';
import { getTitleBySlug, type StackState } from '@dev/fake-services/state/stack-state';
import { hasFile } from '@dev/fake-services/state/title';
import { connectJellyfin } from '@test/adapters/jellyfin';

const MAYA = { viewerId: formatId('user', 2) };

function getItemId(state: StackState, slug: string): string {
  return listItems(state).find(({ type, title }) => type !== 'Episode' && title.slug === slug)?.id ?? slug;
}

describe('Home rows', () => {
  test('listSessions returns who plays what, and how', async () => {
    const { mediaServer } = connectJellyfin();

    expect(await mediaServer.listSessions()).toMatchObject([
      {
        viewerName: 'Maya',
        deviceName: 'Living Room TV',
        playMethod: 'directPlay',
        item: { titleName: 'A Thousand Small Fires' },
      },
      { viewerName: 'Theo', deviceName: 'iPad', playMethod: 'transcode', item: { episode: { episodeNumber: 4 } } },
    ]);
  });

  test("listResumeItems returns the default viewer's unfinished items, last played first", async () => {
    const { mediaServer } = connectJellyfin();

    const items = await mediaServer.listResumeItems();

    expect(items.map((item) => item.titleName)).toEqual(['Ringfall', 'A Sword for the Mountain', 'The Floor Above']);
  });

  test('listResumeItems follows the chosen viewer', async () => {
    const { mediaServer } = connectJellyfin();

    const items = await mediaServer.listResumeItems(MAYA);

    expect(items.map((item) => item.titleName)).toEqual(['A Thousand Small Fires', 'The Gilt']);
  });

  test('listNextUp leaves out a series whose next episode is half watched', async () => {
    const { mediaServer } = connectJellyfin();

    const items = await mediaServer.listNextUp();

    expect(items.map((item) => item.titleName)).toEqual(['Whorl', 'The Quiet Band', 'Fox of the Thousand Gates']);
  });

  test('listUnwatched returns only unplayed titles', async () => {
    const { mediaServer } = connectJellyfin();

    const titles = await mediaServer.listUnwatched({ limit: 100 });

    expect(new Set(titles.map((title) => title.isPlayed))).toEqual(new Set([false]));
  });

  test.each(['listResumeItems', 'listNextUp', 'listRecentlyAdded', 'listUnwatched'] as const)(
    '%s applies the limit',
    async (methodName) => {
      const { mediaServer } = connectJellyfin();

      expect(await mediaServer[methodName]({ limit: 2 })).toHaveLength(2);
    },
  );

  test.each(['listViewers', 'listSessions', 'listResumeItems', 'listNextUp', 'listUnwatched'] as const)(
    '%s makes one request after a test',
    async (methodName) => {
      const { adapter, mediaServer, requests } = connectJellyfin();
      await adapter.testConnection();
      requests.length = 0;

      await mediaServer[methodName]();

      expect(requests).toHaveLength(1);
    },
  );
});

describe('library', () => {
  test('listTitles returns each title of a library of three pages once', async () => {
    const { mediaServer, state } = connectJellyfin({}, createFakeStack({ extraMovieCount: 1200 }));
    const expectedCount = state.titles.filter((title) => title.videos.some(hasFile)).length;

    const titles = await mediaServer.listTitles();

    expect(titles).toHaveLength(expectedCount);
    expect(uniqBy(titles, (title) => title.itemId)).toHaveLength(expectedCount);
  });

  test('listTitles requests no overview, cast or file', async () => {
    const { mediaServer, requests } = connectJellyfin();

    await mediaServer.listTitles();

    expect(requests.at(-1)?.url).toContain('fields=DateCreated%2CGenres%2CProviderIds&');
  });

  test("getTitle returns a film's metadata", async () => {
    const { mediaServer, state } = connectJellyfin();
    const { tmdbId, imdbId, name, year, overview, tagline, genres, runtimeMinutes } = getTitleBySlug(
      state,
      'the-floor-above',
    );

    const title = await mediaServer.getTitle({ itemId: getItemId(state, 'the-floor-above') });

    expect(title).toMatchObject({
      mediaType: 'movie',
      tmdbId,
      imdbId,
      name,
      year,
      overview,
      tagline,
      genres,
      runtimeMinutes,
    });
  });

  test("getTitle returns a film's file", async () => {
    const { mediaServer, state } = connectJellyfin();

    const title = await mediaServer.getTitle({ itemId: getItemId(state, 'the-floor-above') });

    expect(title.files).toMatchObject([
      { videoCodec: 'h264', audioCodec: 'eac3', audioLanguages: ['eng'], subtitleLanguages: ['eng', 'fra'] },
    ]);
  });

  test('getTitle reports a deleted item as not found', async () => {
    const { mediaServer } = connectJellyfin();

    await expect(mediaServer.getTitle({ itemId: 'deleted' })).rejects.toMatchObject({
      details: { reason: 'notFound' },
    });
  });

  test("listEpisodes returns the episodes in order, with the viewer's watch state", async () => {
    const { mediaServer, state } = connectJellyfin();
    const itemId = getItemId(state, 'the-quiet-band');

    const episodes = await mediaServer.listEpisodes({ itemId });

    expect(episodes.slice(0, 3)).toMatchObject([
      { titleItemId: itemId, episode: { seasonNumber: 1, episodeNumber: 1 }, isPlayed: true },
      { titleItemId: itemId, episode: { seasonNumber: 1, episodeNumber: 2 }, isPlayed: true },
      { titleItemId: itemId, episode: { seasonNumber: 1, episodeNumber: 3 }, isPlayed: false },
    ]);
  });

  test.each([
    { slug: 'whorl', isPlayed: true },
    { slug: 'rain-on-calder-street', isPlayed: false },
  ])('setPlayed sets isPlayed of $slug to $isPlayed', async ({ slug, isPlayed }) => {
    const { mediaServer, state } = connectJellyfin();
    const itemId = getItemId(state, slug);

    await mediaServer.setPlayed({ itemId, isPlayed });

    expect(await mediaServer.getTitle({ itemId })).toMatchObject({ isPlayed });
  });

  test('setPlayed changes only the chosen viewer', async () => {
    const { mediaServer, state } = connectJellyfin();
    const itemId = getItemId(state, 'the-floor-above');

    await mediaServer.setPlayed({ ...MAYA, itemId, isPlayed: true });

    expect(await mediaServer.getTitle({ ...MAYA, itemId })).toMatchObject({ isPlayed: true });
    expect(await mediaServer.getTitle({ itemId })).toMatchObject({ isPlayed: false });
  });
});
