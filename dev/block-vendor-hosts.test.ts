import { createHttpClient } from '@media-control/services/http/http-client';

import { blockVendorHosts } from './block-vendor-hosts';

function sendRequest(baseUrl: string, options = { isAllowed: false }) {
  const transport = blockVendorHosts(async () => new Response('ok'), options);
  return createHttpClient({ transport, baseUrl }).sendRequest({ path: '/' });
}

test.each(['https://plex.tv', 'https://clients.plex.tv', 'https://api.tailscale.com'])('blocks %s', async (origin) => {
  await expect(sendRequest(origin)).rejects.toMatchObject({ kind: 'unreachable' });
});

test('forwards a request to any other host', async () => {
  expect(await sendRequest('http://plex.test')).toMatchObject({ text: 'ok' });
});

test('forwards a request to a vendor host once that is allowed', async () => {
  expect(await sendRequest('https://plex.tv', { isAllowed: true })).toMatchObject({ text: 'ok' });
});
