import { createServarrV1App, CREDENTIALS } from './servarr-v1-app';

const QUALITY_PROFILES = [
  { id: 1, name: 'Any' },
  { id: 2, name: 'Lossless' },
];
const ROOT_FOLDER = {
  id: 1,
  path: '/music',
  freeSpace: 4e11,
  defaultQualityProfileId: 2,
  defaultMetadataProfileId: 3,
  defaultTags: [9],
};
const LOOKUP_ARTIST = {
  foreignArtistId: '6f2c1a52-0d0b-4c55-9a41-7b1e5d3c8f02',
  artistName: 'Harbour Fog',
  disambiguation: 'Cornish trio',
  genres: ['Folk'],
  remotePoster: 'https://images.test/harbour-fog.jpg',
};

export interface FakeLidarrOptions {
  releaseDate?: string;
  queueRecord?: object;
}

export function createFakeLidarr({ releaseDate = '2027-01-15', queueRecord }: FakeLidarrOptions = {}) {
  const artist = {
    id: 4,
    foreignArtistId: '1b7e9c40-3f6a-4d18-8c27-5a9d2e4f6b01',
    artistName: 'Harbour Lights',
    genres: ['Folk'],
    monitored: true,
    images: [{ coverType: 'poster', extension: '.jpg', url: '/MediaCover/4/poster.jpg' }],
    statistics: { albumCount: 1, trackCount: 10, totalTrackCount: 10, trackFileCount: 3, sizeOnDisk: 9e7 },
  };
  const album = {
    id: 7,
    artistId: artist.id,
    title: 'Slack Water',
    releaseDate: `${releaseDate}T00:00:00Z`,
    monitored: true,
    images: [{ coverType: 'cover', extension: '.png', url: '/MediaCover/Albums/7/cover.png' }],
    statistics: { trackCount: 10, totalTrackCount: 10, trackFileCount: 3, sizeOnDisk: 9e7 },
  };
  const record = {
    id: 31,
    title: 'Harbour.Lights-Slack.Water-FLAC',
    size: 4e8,
    sizeleft: 1e8,
    status: 'downloading',
    trackedDownloadStatus: 'ok',
    trackedDownloadState: 'downloading',
    downloadId: 'A'.repeat(40),
    ...queueRecord,
  };
  const commands: unknown[] = [];
  const addedArtists: { id: number; foreignArtistId: string }[] = [];
  let queue = [record];
  const app = createServarrV1App('Lidarr');

  app.on('GET', ['/api/v1/health', '/api/v1/diskspace', '/api/v1/downloadclient'], (context) => context.json([]));
  app.get('/api/v1/qualityprofile', (context) => context.json(QUALITY_PROFILES));
  app.get('/api/v1/rootfolder', (context) => context.json([ROOT_FOLDER]));
  app.get('/api/v1/artist', (context) => context.json([artist, ...addedArtists]));
  app.get('/api/v1/artist/lookup', (context) => {
    const term = context.req.query('term')?.toLowerCase() ?? '';
    return context.json([artist, LOOKUP_ARTIST].filter(({ artistName }) => artistName.toLowerCase().includes(term)));
  });
  app.post('/api/v1/artist', async (context) => {
    const body = await context.req.json<{ foreignArtistId: string }>();
    if ([artist, ...addedArtists].some(({ foreignArtistId }) => foreignArtistId === body.foreignArtistId)) {
      return context.json(
        [{ propertyName: 'ForeignArtistId', errorMessage: 'This artist has already been added.' }],
        400,
      );
    }
    const addedArtist = { ...body, id: artist.id + addedArtists.length + 1 };
    addedArtists.push(addedArtist);
    return context.json(addedArtist, 201);
  });
  app.get('/api/v1/album', (context) =>
    context.json(context.req.query('artistId') === String(artist.id) ? [{ ...album, artist }] : []),
  );
  app.get('/api/v1/calendar', (context) => {
    const { start = '', end = '', includeArtist } = context.req.query();
    const isInRange = start <= album.releaseDate && album.releaseDate <= end;
    return context.json(isInRange ? [{ ...album, ...(includeArtist === 'true' && { artist }) }] : []);
  });
  app.get('/api/v1/queue', (context) => {
    const { includeArtist, includeAlbum } = context.req.query();
    const embedded = { ...(includeArtist === 'true' && { artist }), ...(includeAlbum === 'true' && { album }) };
    return context.json({ totalRecords: queue.length, records: queue.map((row) => ({ ...row, ...embedded })) });
  });
  app.get('/api/v1/history/since', (context) => {
    const embedded = context.req.query('includeAlbum') === 'true' && { album };
    const event = { sourceTitle: record.title, downloadId: 'B'.repeat(40), date: album.releaseDate, ...embedded };
    return context.json([
      { ...event, id: 1, eventType: 'trackFileImported' },
      { ...event, id: 2, eventType: 'downloadImported' },
    ]);
  });
  app.delete('/api/v1/queue/:id', (context) => {
    queue = queue.filter(({ id }) => String(id) !== context.req.param('id'));
    return context.body(null);
  });
  app.put('/api/v1/artist/editor', async (context) => {
    const { artistIds, monitored } = await context.req.json<{ artistIds: number[]; monitored: boolean }>();
    artist.monitored = artistIds.includes(artist.id) ? monitored : artist.monitored;
    return context.json([artist], 202);
  });
  app.put('/api/v1/album/monitor', async (context) => {
    const { albumIds, monitored } = await context.req.json<{ albumIds: number[]; monitored: boolean }>();
    album.monitored = albumIds.includes(album.id) ? monitored : album.monitored;
    return context.json([album], 202);
  });
  app.post('/api/v1/command', async (context) => {
    commands.push(await context.req.json());
    return context.json({ id: commands.length, status: 'queued' }, 201);
  });
  return { type: 'lidarr' as const, app, credentials: CREDENTIALS, commands, addedArtists };
}
