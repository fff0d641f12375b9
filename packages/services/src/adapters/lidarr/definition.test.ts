import { connectFakeServer } from '@test/adapters/connect-fake-server';
import { createFakeLidarr } from '@test/fakes/media-tools/fake-lidarr';

import { lidarrDefinition } from './definition';

function connectLidarr(lidarr = createFakeLidarr()) {
  return connectFakeServer(lidarrDefinition, lidarr).adapter;
}

test('reports the version', async () => {
  expect(await connectLidarr().testConnection()).toEqual({ version: '3.2.0' });
});

test('reports a wrong key', async () => {
  const { adapter } = connectFakeServer(lidarrDefinition, createFakeLidarr(), { credentials: { apiKey: 'wrong' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('lists the artists', async () => {
  expect(await connectLidarr().musicManager?.listArtists()).toMatchObject([
    { name: 'Harbour Lights', fileCount: 3, portrait: { path: '/api/v1/mediacover/artist/4/poster-500.jpg' } },
  ]);
});

describe('adding an artist', () => {
  const artist = { musicBrainzId: 'f0e1', name: 'Harbour Fog', genres: [] };
  const addition = { artist, rootFolderPath: '/music', qualityProfileId: 1, monitoredAlbums: 'latest' as const };

  test('finds an artist outside the library, with a public portrait', async () => {
    expect(await connectLidarr().musicManager?.lookUpArtists({ query: 'fog' })).toMatchObject([
      { name: 'Harbour Fog', disambiguation: 'Cornish trio', portrait: { kind: 'public' } },
    ]);
  });

  test('offers the profiles and the root folders', async () => {
    expect(await connectLidarr().musicManager?.getAddChoices()).toMatchObject({
      qualityProfiles: [{ name: 'Any' }, { name: 'Lossless' }],
      rootFolders: [{ path: '/music', defaultQualityProfileId: 2 }],
    });
  });

  test("completes the options with the root folder's defaults", async () => {
    const lidarr = createFakeLidarr();

    await connectLidarr(lidarr).musicManager?.addArtist(addition);

    expect(lidarr.addedArtists).toMatchObject([
      { qualityProfileId: 1, metadataProfileId: 3, tags: [9], addOptions: { monitor: 'latest' } },
    ]);
  });

  test('reports a duplicate', async () => {
    const { musicManager } = connectLidarr();
    await musicManager?.addArtist(addition);

    await expect(musicManager?.addArtist(addition)).rejects.toMatchObject({ details: { reason: 'alreadyAdded' } });
  });

  test('reports a root folder that was removed', async () => {
    const result = connectLidarr().musicManager?.addArtist({ ...addition, rootFolderPath: '/removed' });

    await expect(result).rejects.toMatchObject({ details: { reason: 'notFound' } });
  });
});

test("lists an artist's albums", async () => {
  expect(await connectLidarr().musicManager?.listAlbums({ artistId: '4' })).toMatchObject([
    { name: 'Slack Water', trackCount: 10, cover: { path: '/api/v1/mediacover/album/7/cover-500.png' } },
  ]);
});

test('includes both ends of a date range', async () => {
  const range = { startDate: '2027-01-15', endDate: '2027-01-15' };

  expect(await connectLidarr().musicManager?.listScheduledAlbums(range)).toMatchObject([
    { artistName: 'Harbour Lights', releaseDate: '2027-01-15' },
  ]);
});

test('stops monitoring an artist', async () => {
  const { musicManager } = connectLidarr();

  await musicManager?.setMonitored({ item: { kind: 'artist', id: '4' }, isMonitored: false });

  expect(await musicManager?.listArtists()).toMatchObject([{ isMonitored: false }]);
});

test('stops monitoring an album', async () => {
  const { musicManager } = connectLidarr();

  await musicManager?.setMonitored({ item: { kind: 'album', id: '7' }, isMonitored: false });

  expect(await musicManager?.listAlbums({ artistId: '4' })).toMatchObject([{ isMonitored: false }]);
});

test.each([
  ['artist', '4', { name: 'ArtistSearch', artistId: 4 }],
  ['album', '7', { name: 'AlbumSearch', albumIds: [7] }],
] as const)('starts a search for an %s', async (kind, id, expectedCommand) => {
  const lidarr = createFakeLidarr();

  await connectLidarr(lidarr).musicManager?.startAutomaticSearch({ kind, id });

  expect(lidarr.commands).toEqual([expectedCommand]);
});

test("lists a download with its album and its client's id", async () => {
  expect(await connectLidarr().downloadTracker?.listQueueItems()).toMatchObject([
    { downloadId: 'a'.repeat(40), progress: 0.75, album: { name: 'Slack Water', artistName: 'Harbour Lights' } },
  ]);
});

test.each([
  ['downloadFailed', 'failed'],
  ['downloadFailedPending', 'failed'],
  ['importFailed', 'importBlocked'],
  ['importPending', 'importing'],
])('maps the state %s to %s', async (trackedDownloadState, state) => {
  const lidarr = createFakeLidarr({ queueRecord: { status: 'completed', trackedDownloadState } });

  expect(await connectLidarr(lidarr).downloadTracker?.listQueueItems()).toMatchObject([{ state }]);
});

test('removes a queue item', async () => {
  const { downloadTracker } = connectLidarr();

  await downloadTracker?.removeQueueItem({ queueItemId: '31' });

  expect(await downloadTracker?.listQueueItems()).toEqual([]);
});
