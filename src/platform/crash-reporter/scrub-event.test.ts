import { ServiceError } from '@media-control/services/http/service-error';
import { defaultStackParser, type ErrorEvent } from '@media-control/tree-shaken/sentry';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { invariant } from 'es-toolkit/util/invariant';

import { scrubEvent } from './scrub-event';

const HOST = '127.0.0.1';
const API_KEY = 'key-4f9a7c';
const TITLE = 'Ringfall';
// Port 2 is privileged and unassigned, so the connection is refused.
const REQUEST_URL = `http://${HOST}:2/api/v3/series/lookup?term=${TITLE}&apikey=${API_KEY}`;

/** Sends a request that fails, and puts its details in each field that an integration of the SDK can fill. */
async function createFailedRequestEvent(): Promise<ErrorEvent> {
  const [error] = await attemptAsync<Response, Error & { cause: Error }>(() => fetch(REQUEST_URL));
  invariant(error, `The request to ${REQUEST_URL} must fail`);
  const values = [error.cause, error].map(({ name, message, stack = '' }) => ({
    type: name,
    value: message,
    stacktrace: { frames: defaultStackParser(stack) },
  }));

  return {
    type: undefined,
    exception: { values },
    request: { url: REQUEST_URL, headers: { 'x-api-key': API_KEY } },
    breadcrumbs: [
      { category: 'fetch', data: { url: REQUEST_URL } },
      { category: 'touch', message: TITLE },
    ],
    extra: { title: TITLE },
    server_name: HOST,
  };
}

test.each([
  ['URL', '/api/v3'],
  ['host', HOST],
  ['key', API_KEY],
  ['title', TITLE],
])('the event of a failed request holds no %s', async (_name, privateText) => {
  const event = await createFailedRequestEvent();

  expect(JSON.stringify(event)).toContain(privateText);
  expect(JSON.stringify(scrubEvent(event, {}))).not.toContain(privateText);
});

test('drops the local variables of a frame', () => {
  const frames = [{ filename: 'main.jsbundle', colno: 0, vars: { title: TITLE } }];

  const event = scrubEvent({ type: undefined, exception: { values: [{ stacktrace: { frames } }] } }, {});

  expect(event.exception?.values).toEqual([
    { stacktrace: { frames: [{ filename: 'app:///main.jsbundle', colno: 1 }] } },
  ]);
});

test('keeps the operating system as the only context', () => {
  const os = { name: 'ios', version: '26.1' };

  const event = scrubEvent({ type: undefined, contexts: { os, device: { name: 'Alex’s phone' } } }, {});

  expect(event.contexts).toEqual({ os });
});

test('tags a service error with its kind', () => {
  const event = scrubEvent({ type: undefined }, { originalException: new ServiceError('timeout', REQUEST_URL) });

  expect(event.tags).toEqual({ serviceErrorKind: 'timeout' });
});
