import type * as Sentry from '@sentry/react-native';
import { noop } from 'es-toolkit/function/noop';
import { limitAsync } from 'es-toolkit/promise/limitAsync';

import type { CrashReporter } from './crash-reporter';
import { SCREEN_BREADCRUMB_CATEGORY, scrubBreadcrumb, scrubEvent } from './scrub-event';

type SentrySdk = Pick<typeof Sentry, 'init' | 'close' | 'captureException' | 'addBreadcrumb'>;
type SentryTask = (sentry: SentrySdk) => unknown;

interface SentryReporterOptions {
  dsn: string;
  appVersion: string;
  operatingSystem: { name: string; version: string };
  importSentry: () => Promise<SentrySdk>;
}

export function createSentryReporter({
  dsn,
  appVersion,
  operatingSystem,
  importSentry,
}: SentryReporterOptions): CrashReporter {
  let isEnabled = false;
  const options: Sentry.ReactNativeOptions = {
    dsn,
    release: appVersion,
    initialScope: { contexts: { os: operatingSystem } },
    // Native events bypass `beforeSend`, and `enableNativeCrashHandling: false` does not stop all of them on Android.
    enableNative: false,
    sendClientReports: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: (event, hint) => (isEnabled ? scrubEvent(event, hint) : null),
  };
  // One task at a time, so that `close` has finished before the next `init`.
  const runTask = limitAsync(async (task: SentryTask) => task(await importSentry()), 1);

  function enqueueTask(task: SentryTask): void {
    runTask(task).catch(noop);
  }

  return {
    setEnabled(shouldEnable) {
      if (shouldEnable !== isEnabled) {
        isEnabled = shouldEnable;
        enqueueTask(shouldEnable ? (sentry) => sentry.init(options) : (sentry) => sentry.close());
      }
    },
    reportError(error) {
      if (isEnabled) {
        enqueueTask((sentry) => sentry.captureException(error));
      }
    },
    recordScreen(routePattern) {
      if (isEnabled) {
        enqueueTask((sentry) => sentry.addBreadcrumb({ category: SCREEN_BREADCRUMB_CATEGORY, message: routePattern }));
      }
    },
  };
}
