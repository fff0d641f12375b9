import { BrowserClient, defaultStackParser, makeFetchTransport, Scope } from '@media-control/tree-shaken/sentry';

import type { CrashReporter } from './crash-reporter';
import { SCREEN_BREADCRUMB_CATEGORY, scrubEvent } from './scrub-event';

const FLUSH_TIMEOUT_MS = 2_000;

interface SentryReporterOptions {
  dsn: string;
  appVersion: string;
  operatingSystem: { name: string; version: string };
  errorUtils: typeof ErrorUtils;
}

/**
 * `BrowserClient` needs only `fetch`. Sentry's React Native package is not used, because the events of its native SDKs
 * bypass `beforeSend`.
 */
export function createSentryReporter({
  dsn,
  appVersion,
  operatingSystem,
  errorUtils,
}: SentryReporterOptions): CrashReporter {
  // Checked before each capture, because the SDK reports a failure of its own without calling `beforeSend`.
  let isEnabled = false;
  const client = new BrowserClient({
    dsn,
    release: appVersion,
    transport: makeFetchTransport,
    stackParser: defaultStackParser,
    integrations: [],
    sendClientReports: false,
    beforeSend: scrubEvent,
  });
  const scope = new Scope().setContext('os', operatingSystem);
  scope.setClient(client);
  client.init();

  const previousHandler = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) => {
    if (!isEnabled) {
      previousHandler(error, isFatal);
      return;
    }
    scope.captureException(error, {
      mechanism: { type: 'onerror', handled: !isFatal },
      captureContext: { level: isFatal ? 'fatal' : 'error' },
    });
    // React Native's handler terminates the app after a fatal error, so the event is sent first.
    void client.flush(FLUSH_TIMEOUT_MS).then(() => previousHandler(error, isFatal));
  });

  return {
    setEnabled(shouldEnable) {
      isEnabled = shouldEnable;
    },
    reportError(error) {
      if (isEnabled) {
        scope.captureException(error);
      }
    },
    recordScreen(routePattern) {
      if (isEnabled) {
        scope.addBreadcrumb({ category: SCREEN_BREADCRUMB_CATEGORY, message: routePattern });
      }
    },
  };
}
