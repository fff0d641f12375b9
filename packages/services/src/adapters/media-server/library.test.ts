import { createFakeStack } from '@dev/fake-services/fake-stack';
import { getTitleBySlug } from '@dev/fake-services/state/stack-state';
import { hasFile } from '@dev/fake-services/state/title';
import { connectMediaServer, FILM_SLUG, MEDIA_SERVER_TYPES } from '@test/adapters/media-servers';

describe.each(MEDIA_SERVER_TYPES)('%s', (type) => {
  test('lists only the unfinished items as resume items', async () => {
    const { mediaServer, getVideoId } = connectMediaServer(type);

    const items = await mediaServer.listResumeItems();

    expect(new Set(items.map(({ itemId }) => itemId))).toEqual(
      new Set([getVideoId('ringfall', 9), getVideoId('a-sword-for-the-mountain'), getVideoId('the-floor-above')]),
    );
  });

  test("lists the chosen viewer's unstarted next episodes", async () => {
    const { mediaServer, getVideoId, getViewerId } = connectMediaServer(type);

    const items = await mediaServer.listNextUp({ viewerId: getViewerId('maya') });

    expect(items.map(({ itemId }) => itemId)).toContain(getVideoId('mildly-urgent', 7));
    expect(items.filter(({ positionSec }) => positionSec > 0)).toEqual([]);
  });

  test('lists who is playing, and how', async () => {
    const { mediaServer } = connectMediaServer(type);

    expect(await mediaServer.listSessions()).toMatchObject([
      { viewerName: 'Maya', deviceName: 'Living Room TV', playMethod: 'directPlay' },
      { viewerName: 'Theo', playMethod: 'transcode', item: { episode: { episodeNumber: 4 } } },
    ]);
  });

  test('dates a recently added series by its newest episode', async () => {
    const { mediaServer, getVideo, getSeriesId } = connectMediaServer(type);
    const addedAtMs = Date.parse('2100-01-01T00:00Z');
    getVideo('whorl', 2).file.addedAtMs = addedAtMs;

    expect(await mediaServer.listRecentlyAdded({ limit: 1 })).toMatchObject([
      { itemId: getSeriesId('whorl'), addedAtMs },
    ]);
  });

  test('omits played titles from the unwatched ones', async () => {
    const { mediaServer, getVideoId } = connectMediaServer(type);

    const titles = await mediaServer.listUnwatched({ limit: 100 });

    expect(titles.map(({ itemId }) => itemId)).toContain(getVideoId(FILM_SLUG));
    expect(titles.filter(({ isPlayed }) => isPlayed)).toEqual([]);
  });

  test('lists a title with its external ids and facts', async () => {
    const { mediaServer, state } = connectMediaServer(type);
    const { name, year, rating, certification, tmdbId, tvdbId, imdbId } = getTitleBySlug(state, 'whorl');

    expect(await mediaServer.listTitles()).toContainEqual(
      expect.objectContaining({ mediaType: 'tv', name, year, rating, certification, tmdbId, tvdbId, imdbId }),
    );
  });

  test('lists every page of a large library', async () => {
    const { mediaServer, state } = connectMediaServer(type, {}, createFakeStack({ extraMovieCount: 500 }));

    expect(await mediaServer.listTitles()).toHaveLength(
      state.titles.filter(({ videos }) => videos.some(hasFile)).length,
    );
  });

  test('sums the played and the unfinished episodes of a watched series', async () => {
    const { mediaServer, state } = connectMediaServer(type);
    const { name, genres, runtimeMinutes } = getTitleBySlug(state, 'ringfall');

    expect(await mediaServer.listWatchedTitles()).toContainEqual(
      expect.objectContaining({ name, genres, watchedMinutes: Math.round(9.58 * runtimeMinutes) }),
    );
  });

  test('describes a film with its director and its file', async () => {
    const { mediaServer, state, getVideoId } = connectMediaServer(type);

    const { credits, files } = await mediaServer.getTitle({ itemId: getVideoId(FILM_SLUG) });

    expect(credits[0]).toMatchObject({ role: 'director', name: getTitleBySlug(state, FILM_SLUG).director });
    expect(files).toMatchObject([{ videoCodec: 'h264', audioLanguages: ['eng'], subtitleLanguages: ['eng', 'fra'] }]);
  });

  test.each([true, false])('sets every episode of a series to isPlayed=%s', async (isPlayed) => {
    const { mediaServer, getSeriesId, getViewerId } = connectMediaServer(type);
    const scope = { itemId: getSeriesId('mildly-urgent'), viewerId: getViewerId('maya') };

    await mediaServer.setPlayed({ ...scope, isPlayed });

    const episodes = await mediaServer.listEpisodes(scope);
    expect(new Set(episodes.map((episode) => episode.isPlayed))).toEqual(new Set([isPlayed]));
  });

  test('resolves a series to its unfinished episode', async () => {
    const { mediaServer, getSeriesId, getVideoId } = connectMediaServer(type);

    expect(await mediaServer.getPlayableItem({ itemId: getSeriesId('ringfall') })).toMatchObject({
      itemId: getVideoId('ringfall', 9),
    });
  });

  test('resolves a film to itself', async () => {
    const { mediaServer, getVideoId } = connectMediaServer(type);
    const itemId = getVideoId(FILM_SLUG);

    expect(await mediaServer.getPlayableItem({ itemId })).toMatchObject({ itemId, titleItemId: itemId });
  });

  test('finds the next episode', async () => {
    const { mediaServer, getSeriesId, getVideoId } = connectMediaServer(type);

    const episode = await mediaServer.getNextEpisode({
      itemId: getVideoId('whorl', 0),
      titleItemId: getSeriesId('whorl'),
    });

    expect(episode?.itemId).toBe(getVideoId('whorl', 1));
  });

  test('finds no episode after the last one', async () => {
    const { mediaServer, getSeriesId, getVideoId } = connectMediaServer(type);

    expect(
      await mediaServer.getNextEpisode({ itemId: getVideoId('whorl', -1), titleItemId: getSeriesId('whorl') }),
    ).toBeNull();
  });

  test('lists the intro and the credits of an episode', async () => {
    const { mediaServer, state, getVideoId } = connectMediaServer(type);
    const durationSec = getTitleBySlug(state, 'whorl').runtimeMinutes * 60;

    expect(await mediaServer.listMarkers({ itemId: getVideoId('whorl') })).toEqual([
      { kind: 'intro', startSec: 30, endSec: 90 },
      { kind: 'credits', startSec: durationSec - 60, endSec: durationSec },
    ]);
  });

  test('lists no markers for an item that has none', async () => {
    const { mediaServer, getVideoId } = connectMediaServer(type);

    expect(await mediaServer.listMarkers({ itemId: getVideoId(FILM_SLUG) })).toEqual([]);
  });
});
