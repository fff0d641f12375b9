import type { ServiceError } from '@media-control/services/http/service-error';
import type { PlaybackSource, ProgressReport } from '@media-control/services/model/playback';
import { noop } from 'es-toolkit/function/noop';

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

/** Calls `onPlaybackRefused` when the server answers a report by ending the playback, as Plex can. */
export function createProgressReporter(
  { runtime, service, store }: SessionContext,
  onPlaybackRefused: (error: ServiceError) => void,
): ProgressReporter {
  let queue = Promise.resolve();
  let latestReport: ProgressReport | undefined;
  let reportedAtMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function sendReport(report: ProgressReport): Promise<void> {
    const isSuperseded = report !== latestReport && (report.event === 'progress' || report.event === 'pause');
    if (isSuperseded) {
      return;
    }
    const error = await sendProgressReport(runtime, service, report);
    if (error?.details.reason === 'playbackRefused' && latestReport?.event !== 'stop') {
      onPlaybackRefused(error);
    }
  }

  // Reports are sent in order, so that a slow one cannot overwrite a later position.
  function enqueueReport(event: ProgressReport['event'], source: PlaybackSource): void {
    const report = { event, source, positionSec: store.getState().positionSec };
    latestReport = report;
    reportedAtMs = Date.now();
    queue = queue.then(() => sendReport(report)).catch(noop);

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
