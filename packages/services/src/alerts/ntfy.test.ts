import { noop } from 'es-toolkit/function/noop';

import type { HttpTransport } from '../http/http-transport';
import { createNtfyTransport, SERVICE_MESSAGE_TAG } from './ntfy';
import { subscribeToAlerts } from './subscribe-to-alerts';

const MESSAGE = { id: 'm1', time: 5, event: 'message', topic: 'media' };

function connectNtfy(transport: HttpTransport) {
  return createNtfyTransport(transport, { url: 'http://ntfy.test', topic: 'media' }, { title: '', body: '' });
}

function serveMessage(fields: object): HttpTransport {
  return async () => new Response(`{"id":"k1","event":"keepalive"}\n${JSON.stringify({ ...MESSAGE, ...fields })}\n`);
}

afterEach(() => jest.useRealTimers());

test.each([
  ['plain text', { title: 'Backup', message: 'Done' }, { event: 'message', title: 'Backup', body: 'Done' }],
  [
    'an alert in JSON',
    { message: '{"event":"import","title":"Whorl","serviceId":"s1"}' },
    { event: 'import', title: 'Whorl', serviceId: 's1', occurredAtMs: 5000 },
  ],
  ["a connected service's message", { message: 'Imported', tags: [SERVICE_MESSAGE_TAG] }, undefined],
])('maps %s', async (_title, fields, alert) => {
  expect(await connectNtfy(serveMessage(fields)).listAlerts({})).toMatchObject([{ cursor: 'm1', alert }]);
});

test('resumes after the last message, and drops one that the server replays', async () => {
  jest.useFakeTimers();
  const transport = jest.fn(serveMessage({ message: 'Done' }));
  const onDeliveries = jest.fn();
  const abortController = new AbortController();

  void subscribeToAlerts(connectNtfy(transport), {
    signal: abortController.signal,
    onOpen: noop,
    onError: noop,
    onDeliveries,
  });
  await jest.advanceTimersByTimeAsync(5_000);
  abortController.abort();

  expect(transport).toHaveBeenLastCalledWith(expect.objectContaining({ url: 'http://ntfy.test/media/json?since=m1' }));
  expect(onDeliveries).toHaveBeenCalledTimes(1);
});

test('ends a stream that has stopped sending keepalive events', async () => {
  jest.useFakeTimers();
  const transport: HttpTransport = async ({ signal }) =>
    new Response(
      new ReadableStream({ start: (controller) => signal.addEventListener('abort', () => controller.error()) }),
    );
  const { signal } = new AbortController();

  const failure = connectNtfy(transport)
    .streamAlerts({ signal, onOpen: noop, onDeliveries: noop })
    .catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await failure).toMatchObject({ kind: 'timeout' });
});
