import { connectFakeServer } from '@test/adapters/connect-fake-server';
import { createFakeProwlarr } from '@test/fakes/media-tools/fake-prowlarr';

import { prowlarrDefinition } from './definition';

function connectManager(prowlarr = createFakeProwlarr()) {
  return connectFakeServer(prowlarrDefinition, prowlarr).adapter.indexerManager;
}

test('reports the version', async () => {
  const { adapter } = connectFakeServer(prowlarrDefinition, createFakeProwlarr());

  expect(await adapter.testConnection()).toEqual({ version: '3.2.0' });
});

test('reports a wrong key', async () => {
  const { adapter } = connectFakeServer(prowlarrDefinition, createFakeProwlarr(), { credentials: { apiKey: 'wrong' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('lists the indexers with their health and usage', async () => {
  expect(await connectManager()?.listIndexers()).toMatchObject([
    { name: 'Harbour', status: 'healthy', usage: { queryCount: 95, grabCount: 2, responseTimeMs: 320 } },
    { name: 'Lantern', status: 'failing', protocol: 'usenet' },
    { name: 'Attic', status: 'disabled' },
  ]);
});

test.each([
  ['1', { isPassed: true }],
  ['2', { isPassed: false, message: 'Unable to connect' }],
])('tests indexer %s', async (indexerId, expected) => {
  expect(await connectManager()?.testIndexer({ indexerId })).toEqual(expected);
});

test('searches the indexers', async () => {
  expect(await connectManager()?.searchReleases({ query: 'Rootcellar' })).toMatchObject([
    { name: 'Rootcellar.2019.1080p.BluRay', indexerName: 'Harbour', seederCount: 42, sizeBytes: 8e9 },
  ]);
});

test('prefers a magnet link to a URL that contains the key', async () => {
  const manager = connectManager(createFakeProwlarr({ guid: 'magnet:?xt=urn:btih:abc' }));

  expect(await manager?.searchReleases({ query: 'Rootcellar' })).toMatchObject([{ link: 'magnet:?xt=urn:btih:abc' }]);
});

test('grabs a release', async () => {
  const prowlarr = createFakeProwlarr();

  await connectManager(prowlarr)?.grabRelease?.({ guid: 'https://harbour.test/1', indexerId: '1' });

  expect(prowlarr.grabbedTitles).toEqual(['Rootcellar.2019.1080p.BluRay']);
});

test('reports a release that has left the cache', async () => {
  await expect(connectManager()?.grabRelease?.({ guid: 'old', indexerId: '1' })).rejects.toMatchObject({
    details: { reason: 'releaseExpired' },
  });
});
