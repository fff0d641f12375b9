import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createSentryReporter } from './create-sentry-reporter';

const IOS_BUNDLE_PATH = '/private/var/containers/Bundle/Application/6F1C/MediaControl.app/main.jsbundle';

let server: Server;
let envelopes: string[];

beforeEach(async () => {
  envelopes = [];
  server = createServer((request, response) => {
    void text(request).then((envelope) => {
      envelopes.push(envelope);
      response.end('{}');
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => server.close().closeAllConnections());

function createReporter() {
  const { promise: terminationPromise, resolve: terminateApp } = Promise.withResolvers<unknown>();
  let globalHandler: (error: unknown, isFatal?: boolean) => void = terminateApp;
  const reporter = createSentryReporter({
    dsn: `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`,
    appVersion: '1.2.0',
    operatingSystem: { name: 'ios', version: '26.1' },
    errorUtils: {
      getGlobalHandler: () => globalHandler,
      setGlobalHandler: (handler) => {
        globalHandler = handler;
      },
    },
  });
  reporter.setEnabled(true);

  /** Resolves with the error that React Native's own handler receives. */
  function throwFatalError(error: Error) {
    globalHandler(error, true);
    return terminationPromise;
  }
  return { reporter, throwFatalError };
}

/** An envelope has three lines: its header, the item's header and the event. */
function parseEvents() {
  return envelopes.map((envelope): unknown => JSON.parse(envelope.split('\n')[2] ?? ''));
}

test('sends a fatal error before the app terminates', async () => {
  const { throwFatalError } = createReporter();

  await throwFatalError(new TypeError('undefined is not a function'));

  expect(parseEvents()).toMatchObject([
    { level: 'fatal', release: '1.2.0', exception: { values: [{ type: 'TypeError', mechanism: { handled: false } }] } },
  ]);
});

test('sends the recent screens', async () => {
  const { reporter, throwFatalError } = createReporter();
  reporter.recordScreen('/row/[rowId]');

  await throwFatalError(new Error());

  expect(parseEvents()).toMatchObject([{ breadcrumbs: [{ message: '/row/[rowId]' }] }]);
});

test.each([
  [IOS_BUNDLE_PATH, 'app:///main.jsbundle'],
  ['index.android.bundle', 'app:///index.android.bundle'],
])('sends a Hermes frame in %s as %s', async (bundlePath, expectedFilename) => {
  const { throwFatalError } = createReporter();
  const stack = `Error\n    at HomeScreen (address at ${bundlePath}:1:4199)`;

  await throwFatalError(Object.assign(new Error(), { stack }));

  const expectedFrame = { filename: expectedFilename, function: 'HomeScreen', lineno: 1, colno: 4200 };
  expect(parseEvents()).toMatchObject([{ exception: { values: [{ stacktrace: { frames: [expectedFrame] } }] } }]);
});

test('sends no line of the error message', async () => {
  const { throwFatalError } = createReporter();

  await throwFatalError(new Error('Importing Ringfall failed\n    at Ringfall (/media/series:1:1)'));

  expect(envelopes).toEqual([expect.not.stringContaining('Ringfall')]);
});

test('tells Sentry not to store the IP address', async () => {
  const { throwFatalError } = createReporter();

  await throwFatalError(new Error());

  expect(parseEvents()).toMatchObject([{ sdk: { settings: { infer_ip: 'never' } } }]);
});

test('sends nothing after reports are turned off', async () => {
  const { reporter, throwFatalError } = createReporter();
  reporter.setEnabled(false);

  await throwFatalError(new Error());

  expect(envelopes).toEqual([]);
});

test('does not send an error that was reported while reports were off', async () => {
  const { reporter, throwFatalError } = createReporter();
  reporter.setEnabled(false);
  reporter.reportError(new Error());
  reporter.setEnabled(true);

  await throwFatalError(new Error());

  expect(parseEvents()).toMatchObject([{ level: 'fatal' }]);
});

test('passes the error to React Native without a delay when reports are off', async () => {
  const { reporter, throwFatalError } = createReporter();
  const error = new Error();
  reporter.setEnabled(false);

  expect(await Promise.race([throwFatalError(error), Promise.resolve('pending')])).toBe(error);
});

test('passes the error to React Native when Sentry is unreachable', async () => {
  const { throwFatalError } = createReporter();
  const error = new Error();
  server.close();

  expect(await throwFatalError(error)).toBe(error);
});
