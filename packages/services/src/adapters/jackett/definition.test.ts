import { connectFakeServer } from '@test/adapters/connect-fake-server';
import { createFakeJackett } from '@test/fakes/media-tools/fake-jackett';

import { jackettDefinition } from './definition';

function connectManager(jackett = createFakeJackett()) {
  return connectFakeServer(jackettDefinition, jackett).adapter.indexerManager;
}

test('is recognised by its health check', async () => {
  const { http } = connectFakeServer(jackettDefinition, createFakeJackett());

  expect(await jackettDefinition.probeIdentity(http)).toEqual({});
});

test('reports a wrong key, which arrives with status 200', async () => {
  const { adapter } = connectFakeServer(jackettDefinition, createFakeJackett(), { credentials: { apiKey: 'wrong' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('lists an indexer that no client has used as untested', async () => {
  expect(await connectManager()?.listIndexers()).toMatchObject([
    { id: 'harbour', name: 'Harbour & Co', status: 'untested' },
    { id: 'lantern', name: 'Lantern', status: 'untested' },
  ]);
});

test("takes the health of each indexer from other clients' queries", async () => {
  const manager = connectManager(createFakeJackett({ usedIndexerIds: ['harbour', 'lantern'] }));

  expect(await manager?.listIndexers()).toMatchObject([{ status: 'healthy' }, { status: 'failing' }]);
});

test('reads the health without a query to a tracker', async () => {
  const jackett = createFakeJackett({ usedIndexerIds: ['harbour', 'lantern'] });

  await connectManager(jackett)?.listIndexers();

  expect(jackett.trackerQueries).toEqual([]);
});

test('takes the health of each indexer from a search', async () => {
  const manager = connectManager();

  await manager?.searchReleases({ query: 'Rootcellar' });

  expect(await manager?.listIndexers()).toMatchObject([{ status: 'healthy' }, { status: 'failing' }]);
});

test.each([
  ['harbour', { isPassed: true }],
  ['lantern', { isPassed: false, message: 'Login failed' }],
  ['removed', { isPassed: false }],
])('tests the indexer %s', async (indexerId, expected) => {
  expect(await connectManager()?.testIndexer({ indexerId })).toEqual(expected);
});

test('searches the indexers', async () => {
  expect(await connectManager()?.searchReleases({ query: 'Rootcellar' })).toMatchObject([
    { name: 'Rootcellar.2019.1080p.BluRay', seederCount: 42, isGrabbable: false },
  ]);
});

test('prefers a magnet link to a URL that contains the key', async () => {
  const manager = connectManager(createFakeJackett({ result: { MagnetUri: 'magnet:?xt=urn:btih:abc' } }));

  expect(await manager?.searchReleases({ query: 'Rootcellar' })).toMatchObject([{ link: 'magnet:?xt=urn:btih:abc' }]);
});
