import { connectTransmission } from '@test/adapters/transmission';

import { parseServiceUrl } from '../../http/service-url';
import { transmissionDefinition } from './definition';

test.each([
  ['http://nas:9091', 'http://nas:9091'],
  ['http://nas:9091/transmission', 'http://nas:9091'],
  ['http://nas:9091/transmission/web/#files', 'http://nas:9091'],
  ['http://nas/apps/transmission/rpc', 'http://nas/apps'],
  ['http://nas/torrents/web/', 'http://nas/torrents'],
])('turns the pasted address %s into %s', (input, expectedUrl) => {
  expect(parseServiceUrl(input, transmissionDefinition)).toEqual({ isValid: true, url: expectedUrl });
});

test.each([
  ['3.00 (bb6b5a062e)', '3.00'],
  ['4.0.6 (38c164933e)', '4.0.6'],
])('reports the version %s as %s', async (version, expectedVersion) => {
  expect(await connectTransmission({ version }).adapter.testConnection()).toEqual({ version: expectedVersion });
});

test.each(['/transmission/rpc', '/rpc'])('finds and remembers %s below a base path', async (rpcPath) => {
  const { adapter, requests } = connectTransmission({ basePath: '/torrents', rpcPath });
  await adapter.testConnection();
  const earlierRequestCount = requests.length;

  await adapter.testConnection();

  expect(requests.slice(earlierRequestCount)).toMatchObject([{ url: `http://service.test/torrents${rpcPath}` }]);
});
