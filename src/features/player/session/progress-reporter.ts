import type { PlaybackSource, ProgressReport } from '@media-control/services/model/playback';
import { noop } from 'es-toolkit';

import { sendProgressReport } from '@/connections/watch-progress';

import type { SessionContext } from './playback-state';

const REPORT_INTERVAL_MS = 10_000;

export interface ProgressReporter {
  reportStart(): void;
  /** Reports the position now, and again after each interval. Does nothing unless the stream is ready. */
  reportPosition(): void;
  /** Android suspends timers in the background, so position events drive the interval too. */
  reportPositionIfDue(): void;
  reportStop(source: PlaybackSource): void;
  /** Resolves when every report so far has been sent or stored. */
  waitForReports(): Promise<void>;
}

export function createProgressReporter({ runtime, service, store }: SessionContext): ProgressReporter {
  let queue = Promise.resolve();
  let latestReport: ProgressReport | undefined;
  let reportedAtMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Reports are sent in order, so that a slow one cannot overwrite a later position.
  function enqueueReport(event: ProgressReport['event'], source: PlaybackSource): void {
    const report = { event, source, positionSec: store.getState().positionSec };
    const isRequired = event === 'start' || event === 'stop';
    latestReport = report;
    reportedAtMs = Date.now();
    queue = queue
      .then(() => (isRequired || report === latestReport ? sendProgressReport(runtime, service, report) : undefined))
      .catch(noop);

    clearTimeout(timer);
    timer = event === 'stop' ? undefined : setTimeout(reportPosition, REPORT_INTERVAL_MS);
  }

  function reportIfReady(event: ProgressReport['event']): void {
    const { phase, source } = store.getState();
    if (phase === 'ready' && source) {
      enqueueReport(event, source);
    }
  }

  function reportPosition(): void {
    reportIfReady(store.getState().isPaused ? 'pause' : 'progress');
  }

  return {
    reportStart: () => reportIfReady('start'),
    reportPosition,
    reportPositionIfDue() {
      if (Date.now() - reportedAtMs >= REPORT_INTERVAL_MS) {
        reportPosition();
      }
    },
    reportStop: (source) => enqueueReport('stop', source),
    waitForReports: () => queue,
  };
}
