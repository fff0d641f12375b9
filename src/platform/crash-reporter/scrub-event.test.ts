import { ServiceError } from '@media-control/services/http/service-error';
import { createStackParser, type ErrorEvent, exceptionFromError, nodeStackLineParser } from '@sentry/core';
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
  const parseStack = createStackParser(nodeStackLineParser());

  return {
    type: undefined,
    exception: { values: [exceptionFromError(parseStack, error.cause), exceptionFromError(parseStack, error)] },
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

test('keeps the error type and the frames of the bundle', () => {
  const frame = { filename: 'app:///main.jsbundle', function: 'HomeScreen', lineno: 1, colno: 4200 };
  const frames = [{ ...frame, vars: { title: TITLE } }, { filename: REQUEST_URL }];

  const event = scrubEvent(
    { type: undefined, exception: { values: [{ type: 'TypeError', stacktrace: { frames } }] } },
    {},
  );

  expect(event.exception?.values).toEqual([{ type: 'TypeError', stacktrace: { frames: [frame] } }]);
});

test('drops a frame that was parsed from the error message', () => {
  const value = `Import failed\n    at ${TITLE} (/media/series:1:1)`;
  const frames = [{ filename: 'app:///main.jsbundle', function: TITLE, lineno: 1, colno: 1 }];

  const event = scrubEvent({ type: undefined, exception: { values: [{ value, stacktrace: { frames } }] } }, {});

  expect(event.exception?.values).toEqual([{ stacktrace: { frames: [] } }]);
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
