import type { HttpTransport } from '@media-control/services/http/http-transport';

import { followRedirects } from './follow-redirects';

const POSTER = { uri: 'https://media.example/poster', headers: { 'x-api-key': 'secret' } };

async function requestPoster(locationsByUrl: Record<string, string>) {
  const transport = jest.fn<ReturnType<HttpTransport>, Parameters<HttpTransport>>(async ({ url }) => {
    const location = locationsByUrl[url];
    return location === undefined ? new Response('image') : new Response(null, { status: 302, headers: { location } });
  });
  await followRedirects(transport, POSTER, new AbortController().signal);
  const lastRequest = transport.mock.lastCall?.[0];
  return { uri: lastRequest?.url, headers: lastRequest?.headers };
}

test('sends the headers to a resource that is not redirected', async () => {
  const lastRequest = await requestPoster({});

  expect(lastRequest).toEqual(POSTER);
});

test('keeps the headers on a redirect within the origin', async () => {
  const lastRequest = await requestPoster({ [POSTER.uri]: '/cache/poster' });

  expect(lastRequest).toEqual({ uri: 'https://media.example/cache/poster', headers: POSTER.headers });
});

test.each([
  ['host', 'https://cdn.example/poster'],
  ['port', 'https://media.example:8443/poster'],
  ['scheme', 'http://media.example/poster'],
])('sends no header to another %s', async (_difference, location) => {
  const lastRequest = await requestPoster({ [POSTER.uri]: location });

  expect(lastRequest).toEqual({ uri: location, headers: {} });
});

test('does not restore the headers when another origin redirects back', async () => {
  const lastRequest = await requestPoster({
    [POSTER.uri]: 'https://cdn.example/poster',
    'https://cdn.example/poster': 'https://media.example/shutdown',
  });

  expect(lastRequest).toEqual({ uri: 'https://media.example/shutdown', headers: {} });
});

test('rejects a redirect loop', async () => {
  await expect(requestPoster({ [POSTER.uri]: POSTER.uri })).rejects.toThrow('redirected more than 5 times');
});
