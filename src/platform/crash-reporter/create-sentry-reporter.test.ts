import { setImmediate } from 'node:timers/promises';

import { createSentryReporter } from './create-sentry-reporter';

function createReporter() {
  const sentry = { init: jest.fn(), close: jest.fn(), captureException: jest.fn(), addBreadcrumb: jest.fn() };
  const importSentry = jest.fn(async () => sentry);
  return { sentry, importSentry, reporter: createSentryReporter('http://key@127.0.0.1/1', importSentry) };
}

test('does not load the SDK while reports are off', async () => {
  const { reporter, importSentry } = createReporter();

  reporter.setEnabled(false);
  reporter.reportError(new Error('Rendering failed'));
  await setImmediate();

  expect(importSentry).not.toHaveBeenCalled();
});

test('starts the SDK without native breadcrumbs or native events', async () => {
  const { reporter, sentry } = createReporter();

  reporter.setEnabled(true);
  await setImmediate();

  expect(sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ enableNetworkBreadcrumbs: false, enableNativeCrashHandling: false }),
  );
});

test('closes the SDK when reports are turned off', async () => {
  const { reporter, sentry } = createReporter();
  reporter.setEnabled(true);

  reporter.setEnabled(false);
  await setImmediate();

  expect(sentry.close).toHaveBeenCalled();
});
