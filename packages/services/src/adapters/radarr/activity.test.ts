import { invariant } from 'es-toolkit/util/invariant';

import { connectManager } from '@test/adapters/servarr';

const FILM_PART = { kind: 'title', itemId: '1' } as const;

describe('listQueueItems', () => {
  test('maps a download and its film', async () => {
    const { manager, state } = connectManager('radarr');
    const releaseName = 'Redline.Midnight.1986.1080p.WEB-DL.DDP5.1.H.264-LUMEN';

    expect(await manager.listQueueItems()).toContainEqual({
      id: expect.any(String),
      serviceId: 'service-1',
      downloadId: state.torrents.find(({ name }) => name === releaseName)?.hash,
      downloadClientName: 'qBittorrent',
      releaseName,
      title: expect.objectContaining({ name: 'Redline Midnight', tmdbId: 900_014 }),
      episodes: [],
      quality: 'WEBDL-1080p',
      sizeBytes: 6_572_000_000,
      progress: 0.42,
      etaSec: 1466,
      state: 'downloading',
      addedAtMs: Date.parse('2027-01-09T11:40:00Z'),
      problemMessages: [],
    });
  });

  test('reports a blocked import with its reason', async () => {
    const items = await connectManager('radarr').manager.listQueueItems();

    expect(items.find(({ title }) => title?.name === 'The Skerry Light')).toMatchObject({
      state: 'importBlocked',
      problemMessages: [expect.stringContaining('via grab history')],
    });
  });
});

test('listHistory returns the events of one film, newest first', async () => {
  const events = await connectManager('radarr').manager.listHistory({ itemId: '1' });

  expect(events).toMatchObject([
    { kind: 'imported', occurredAtMs: Date.parse('2027-01-08T12:21:00Z') },
    {
      kind: 'grabbed',
      occurredAtMs: Date.parse('2027-01-08T12:01:00Z'),
      quality: 'WEBDL-1080p',
      indexerName: 'Example Indexer',
      downloadClientName: 'qBittorrent',
      downloadId: expect.stringMatching(/^[\da-f]{40}$/),
    },
  ]);
});

test('startAutomaticSearch searches for the film', async () => {
  const { manager, state } = connectManager('radarr');
  await manager.setQualityProfile({ itemId: '1', qualityProfileId: 5 });

  await manager.startAutomaticSearch(FILM_PART);

  expect(state.searches.map(({ release }) => release.title.name)).toEqual(['The Aphelion Hour']);
});

test('listReleases maps a release with its rejections', async () => {
  const [release] = await connectManager('radarr').manager.listReleases(FILM_PART);

  expect(release).toEqual({
    guid: expect.any(String),
    indexerId: 1,
    indexerName: 'Example Indexer',
    name: 'The.Aphelion.Hour.2024.1080p.WEB-DL.DDP5.1.H.264-LUMEN',
    protocol: 'torrent',
    quality: 'WEBDL-1080p',
    languages: ['English'],
    sizeBytes: 9_176_000_000,
    seederCount: 84,
    publishedAtMs: expect.any(Number),
    customFormatScore: 0,
    rejections: ['Existing file meets cutoff: WEBDL-1080p'],
  });
});

test('grabRelease puts a listed release in the queue', async () => {
  const { manager } = connectManager('radarr');
  const [release] = await manager.listReleases(FILM_PART);
  invariant(release, 'The search returned no release');

  await manager.grabRelease(release);

  expect(await manager.listQueueItems()).toContainEqual(expect.objectContaining({ releaseName: release.name }));
});
