import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectJellyfin, createEpisodeItem, createMovieItem, overrideItems } from '@test/adapters/jellyfin';

async function readResumeItem(item: unknown) {
  const { mediaServer } = connectJellyfin({ overrides: overrideItems('/UserItems/Resume', [item]) });
  const [playableItem] = await mediaServer.listResumeItems();
  return playableItem;
}

function readSessions(sessions: unknown[]) {
  return connectJellyfin({ overrides: overrideResponse('/Sessions', sessions) }).mediaServer.listSessions();
}

function readTitles(items: unknown[]) {
  return connectJellyfin({ overrides: overrideItems('/Items', items) }).mediaServer.listTitles();
}

function readMovieDetail(fields: Record<string, unknown>) {
  const { mediaServer } = connectJellyfin({ overrides: overrideResponse('/Items/movie', createMovieItem(fields)) });
  return mediaServer.getTitle({ itemId: 'movie' });
}

describe('titles', () => {
  test('keeps a row with missing, null and malformed fields', async () => {
    const item = createMovieItem({ Genres: null, UserData: null, DateCreated: 'unknown', ProviderIds: { Tmdb: '' } });

    expect(await readTitles([item])).toEqual([
      { serviceId: 'service-1', itemId: 'movie', mediaType: 'movie', name: 'A Film', genres: [], isPlayed: false },
    ]);
  });

  test.each([null, createMovieItem({ Id: null }), createMovieItem({ Type: 'FutureType' })])(
    'leaves out the row %j',
    async (item) => {
      expect(await readTitles([item, createMovieItem({ Id: 'usable' })])).toMatchObject([{ itemId: 'usable' }]);
    },
  );

  test('reads the ids and the unplayed count of a series', async () => {
    const item = {
      Id: 's',
      Type: 'Series',
      Name: 'S',
      ProviderIds: { Tvdb: '81' },
      UserData: { UnplayedItemCount: 4 },
    };

    expect(await readTitles([item])).toMatchObject([{ mediaType: 'tv', tvdbId: 81, unplayedEpisodeCount: 4 }]);
  });

  test('reads the resume position of a film', async () => {
    expect(await readMovieDetail({ UserData: { PlaybackPositionTicks: 900_000_000 } })).toMatchObject({
      positionSec: 90,
    });
  });

  test.each([
    [3840, 1606, '2160p'],
    [1920, 804, '1080p'],
    [1440, 1080, '1080p'],
    [1280, 536, '720p'],
    [720, 576, 'SD'],
  ])('names a video of %i×%i %s', async (Width, Height, quality) => {
    const title = await readMovieDetail({ MediaSources: [{ MediaStreams: [{ Type: 'Video', Width, Height }] }] });

    expect(title.files).toMatchObject([{ quality }]);
  });
});

describe('playable items', () => {
  const seriesPoster = { SeriesPrimaryImageTag: 'a' };
  const seriesBackdrop = { ...seriesPoster, ParentBackdropItemId: 'series', ParentBackdropImageTags: ['b'] };
  const seriesThumb = { ...seriesBackdrop, ParentThumbItemId: 'series', ParentThumbImageTag: 'c' };

  test.each([
    ['episode/Images/Primary', createEpisodeItem({ ...seriesThumb, ImageTags: { Primary: 'd' } })],
    ['series/Images/Thumb', createEpisodeItem(seriesThumb)],
    ['series/Images/Backdrop', createEpisodeItem(seriesBackdrop)],
    ['series/Images/Primary', createEpisodeItem(seriesPoster)],
    ['movie/Images/Thumb', createMovieItem({ ImageTags: { Primary: 'a', Thumb: 'c' }, BackdropImageTags: ['b'] })],
    ['movie/Images/Backdrop', createMovieItem({ ImageTags: { Primary: 'a' }, BackdropImageTags: ['b'] })],
    ['movie/Images/Primary', createMovieItem({ ImageTags: { Primary: 'a' } })],
  ])('uses %s as the thumbnail when there is no better image', async (expectedPath, item) => {
    expect(await readResumeItem(item)).toMatchObject({ thumbnail: { path: expect.stringContaining(expectedPath) } });
  });

  test('converts ticks to seconds', async () => {
    const item = createMovieItem({ RunTimeTicks: 36_000_000_000, UserData: { PlaybackPositionTicks: 905_000_000 } });

    expect(await readResumeItem(item)).toMatchObject({ durationSec: 3600, positionSec: 90 });
  });

  test('keeps a special that has no episode number', async () => {
    const item = await readResumeItem(createEpisodeItem({ ParentIndexNumber: 0 }));

    expect(item?.episode).toEqual({ name: 'Pilot', seasonNumber: 0 });
  });
});

describe('sessions', () => {
  const playingSession = { Id: 'playing', NowPlayingItem: createMovieItem() };

  test('leaves out idle sessions and music', async () => {
    const musicSession = { Id: 'music', NowPlayingItem: { Id: 'song', Type: 'Audio', Name: 'A Song' } };

    expect(await readSessions([{ Id: 'idle' }, musicSession, playingSession])).toMatchObject([{ id: 'playing' }]);
  });

  test('takes the position from the play state', async () => {
    const session = { ...playingSession, PlayState: { PositionTicks: 600_000_000, IsPaused: true } };

    expect(await readSessions([session])).toMatchObject([{ isPaused: true, item: { positionSec: 60 } }]);
  });

  test.each([
    ['DirectStream', undefined, 'directStream'],
    ['Transcode', true, 'directStream'],
    ['Transcode', false, 'transcode'],
    ['FutureMethod', undefined, 'directPlay'],
  ])('maps PlayMethod %s with IsVideoDirect %s to %s', async (PlayMethod, IsVideoDirect, playMethod) => {
    const session = { ...playingSession, PlayState: { PlayMethod }, TranscodingInfo: { IsVideoDirect } };

    expect(await readSessions([session])).toMatchObject([{ playMethod }]);
  });
});
