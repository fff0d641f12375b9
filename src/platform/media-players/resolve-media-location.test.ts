import type { HttpTransport } from '@media-control/services/http/http-transport';

import { resolveMediaLocation } from './resolve-media-location';

const STREAM = { uri: 'https://media.example/stream.mp4', headers: { 'x-access': 'secret' } };

function createTransport() {
  return jest.fn<ReturnType<HttpTransport>, Parameters<HttpTransport>>(async () => new Response('video'));
}

test('makes no request for a stream without headers', async () => {
  const transport = createTransport();

  await resolveMediaLocation(transport, { ...STREAM, headers: {} });

  expect(transport).not.toHaveBeenCalled();
});

test('returns the target of a redirect to another origin without the headers', async () => {
  const transport = createTransport().mockResolvedValueOnce(Response.redirect('https://cdn.example/stream.mp4'));

  expect(await resolveMediaLocation(transport, STREAM)).toEqual({ uri: 'https://cdn.example/stream.mp4', headers: {} });
});

test('aborts the request once the response headers have arrived', async () => {
  const transport = createTransport();

  await resolveMediaLocation(transport, STREAM);

  expect(transport.mock.lastCall?.[0].signal.aborted).toBe(true);
});
