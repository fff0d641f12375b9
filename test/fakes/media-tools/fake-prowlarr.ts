import { createServarrV1App, CREDENTIALS } from './servarr-v1-app';

const FAILING_INDEXER_ID = 2;
const INDEXERS = [
  { id: 1, name: 'Harbour', enable: true, protocol: 'torrent', implementation: 'Cardigann' },
  { id: FAILING_INDEXER_ID, name: 'Lantern', enable: true, protocol: 'usenet', implementation: 'Newznab' },
  { id: 3, name: 'Attic', enable: false, protocol: 'torrent', implementation: 'Cardigann' },
];
const RELEASE = {
  guid: 'https://harbour.test/1',
  indexerId: 1,
  indexer: 'Harbour',
  title: 'Rootcellar.2019.1080p.BluRay',
  protocol: 'torrent',
  size: 8e9,
  seeders: 42,
  publishDate: '2027-01-02T10:00:00Z',
  downloadUrl: `http://prowlarr.test/1/download?apikey=${CREDENTIALS.apiKey}&link=abc`,
};

export function createFakeProwlarr(releaseFields: object = {}) {
  const release = { ...RELEASE, ...releaseFields };
  const grabbedTitles: string[] = [];
  const app = createServarrV1App('Prowlarr');

  app.get('/api/v1/indexer', (context) => context.json(INDEXERS));
  app.get('/api/v1/indexer/:id', (context) => {
    const indexer = INDEXERS.find(({ id }) => String(id) === context.req.param('id'));
    return indexer ? context.json(indexer) : context.notFound();
  });
  app.get('/api/v1/indexerstatus', (context) =>
    context.json([{ indexerId: FAILING_INDEXER_ID, disabledTill: '2027-01-09T18:00:00Z' }]),
  );
  app.get('/api/v1/indexerstats', (context) =>
    context.json({
      indexers: [
        { indexerId: 1, averageResponseTime: 320, numberOfQueries: 5, numberOfRssQueries: 90, numberOfGrabs: 2 },
      ],
    }),
  );
  app.post('/api/v1/indexer/test', async (context) => {
    const { id, implementation } = await context.req.json<{ id?: number; implementation?: string }>();
    const isPassed = implementation !== undefined && id !== FAILING_INDEXER_ID;
    return isPassed ? context.json({}) : context.json([{ propertyName: '', errorMessage: 'Unable to connect' }], 400);
  });
  app.get('/api/v1/search', (context) =>
    context.json([release].filter(({ title }) => title.includes(context.req.query('query') ?? ''))),
  );
  app.post('/api/v1/search', async (context) => {
    const { guid, indexerId } = await context.req.json<{ guid: string; indexerId: number }>();
    if (guid !== release.guid || indexerId !== release.indexerId) {
      return context.json({ message: 'The release is not in the cache' }, 404);
    }
    grabbedTitles.push(release.title);
    return context.json({ guid, indexerId });
  });
  return { type: 'prowlarr' as const, app, credentials: CREDENTIALS, grabbedTitles };
}
