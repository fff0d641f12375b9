import { createHttpClient } from '@media-control/services/http/http-client';

import { blockVendorHosts } from './block-vendor-hosts';

function sendRequest(baseUrl: string) {
  const transport = blockVendorHosts(async () => new Response('ok'));
  return createHttpClient({ transport, baseUrl }).sendRequest({ path: '/' });
}

test.each(['https://plex.tv', 'https://clients.plex.tv'])('blocks %s', async (origin) => {
  await expect(sendRequest(origin)).rejects.toMatchObject({ kind: 'unreachable' });
});

test('forwards a request to any other host', async () => {
  expect(await sendRequest('http://plex.test')).toMatchObject({ text: 'ok' });
});
