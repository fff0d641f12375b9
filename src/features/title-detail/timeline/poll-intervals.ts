import type { CapabilityName } from '@media-control/services/model/capabilities';

import type { ProgressStatus } from './title-progress';

const ACTIVE_INTERVAL_MS = 3_000;
/** For a service whose answer is unlikely to change soon. */
const IDLE_INTERVAL_MS = 10_000;

export type PollIntervalsMs = Partial<Record<CapabilityName, number>>;

/** Only the services that can move the title on from `status` are polled. */
export function getPollIntervalsMs(status: ProgressStatus | undefined): PollIntervalsMs {
  switch (status) {
    case 'awaitingApproval':
      return { requestManager: IDLE_INTERVAL_MS };
    case 'approved':
      return { requestManager: IDLE_INTERVAL_MS, libraryManager: ACTIVE_INTERVAL_MS, mediaServer: IDLE_INTERVAL_MS };
    case 'searching':
    case 'queueUnknown':
    case 'importing':
      return { libraryManager: ACTIVE_INTERVAL_MS };
    case 'queued':
      return { libraryManager: ACTIVE_INTERVAL_MS, downloadClient: ACTIVE_INTERVAL_MS };
    case 'downloading':
    case 'checking':
      return { libraryManager: IDLE_INTERVAL_MS, downloadClient: ACTIVE_INTERVAL_MS };
    case 'paused':
    case 'stalled':
    case 'downloadFailed':
    case 'importBlocked':
      return { libraryManager: IDLE_INTERVAL_MS, downloadClient: IDLE_INTERVAL_MS };
    case 'scanning':
      return { mediaServer: ACTIVE_INTERVAL_MS };
    case 'declined':
    case 'requestFailed':
    case 'unreleased':
    case 'ready':
    case undefined:
      return {};
  }
}
