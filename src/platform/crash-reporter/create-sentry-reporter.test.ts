import { setImmediate } from 'node:timers/promises';

import { createSentryReporter } from './create-sentry-reporter';

function createReporter() {
  const sentry = { init: jest.fn(), close: jest.fn(), captureException: jest.fn(), addBreadcrumb: jest.fn() };
  const importSentry = jest.fn(async () => sentry);
  const reporter = createSentryReporter({
    dsn: 'http://key@127.0.0.1/1',
    appVersion: '1.2.0',
    operatingSystem: { name: 'ios', version: '26.1' },
    importSentry,
  });
  return { sentry, importSentry, reporter };
}

test('does not load the SDK while reports are off', async () => {
  const { reporter, importSentry } = createReporter();

  reporter.setEnabled(false);
  reporter.reportError(new Error('Rendering failed'));
  await setImmediate();

  expect(importSentry).not.toHaveBeenCalled();
});

test('does not start the native SDK', async () => {
  const { reporter, sentry } = createReporter();

  reporter.setEnabled(true);
  await setImmediate();

  expect(sentry.init).toHaveBeenCalledWith(expect.objectContaining({ enableNative: false }));
});

test('closes the SDK when reports are turned off', async () => {
  const { reporter, sentry } = createReporter();
  reporter.setEnabled(true);

  reporter.setEnabled(false);
  await setImmediate();

  expect(sentry.close).toHaveBeenCalled();
});
