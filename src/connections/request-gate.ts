import { ServiceError } from '@media-control/services/http/service-error';

import type { ForegroundMonitor } from '@/platform/foreground-monitor/foreground-monitor';

/** Long enough for the few requests of one write. A write that follows a server's task pauses afterwards. */
export const WRITE_GRACE_PERIOD_MS = 10_000;

/** Keeps work that began in the foreground, such as paging, a retry or a poll, from making requests in the background. */
export interface RequestGate {
  /**
   * Resolves if a request is allowed. Otherwise it stays pending, which pauses its caller, and rejects once requests are
   * allowed again: by then the request may be obsolete, or its address may belong to an untrusted host.
   */
  guardRequest: () => Promise<void>;
  /** Allows requests in the background until the returned function is called. */
  allowBackgroundRequests: () => () => void;
  rejectWithheldRequests: () => void;
}

export function createRequestGate(foregroundMonitor: ForegroundMonitor): RequestGate {
  const permits = new Set<symbol>();
  const pendingRejections: ((error: ServiceError) => void)[] = [];

  function rejectWithheldRequests(): void {
    for (const reject of pendingRejections.splice(0)) {
      reject(new ServiceError('unreachable', 'The request was withheld in the background'));
    }
  }

  return {
    rejectWithheldRequests,
    guardRequest: () =>
      foregroundMonitor.isInForeground() || permits.size > 0
        ? Promise.resolve()
        : new Promise((_resolve, reject) => pendingRejections.push(reject)),
    allowBackgroundRequests() {
      const permit = Symbol('permit');
      permits.add(permit);
      rejectWithheldRequests();
      return () => void permits.delete(permit);
    },
  };
}

/** Lets `write` finish when the user leaves the app just after starting it. */
export async function runWithGracePeriod<Result>(gate: RequestGate, write: () => Promise<Result>): Promise<Result> {
  const releasePermit = gate.allowBackgroundRequests();
  const timer = setTimeout(releasePermit, WRITE_GRACE_PERIOD_MS);
  try {
    return await write();
  } finally {
    clearTimeout(timer);
    releasePermit();
  }
}
