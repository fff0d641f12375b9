import { ApiError } from './api-error';

export const MAX_FAILURE_COUNT = 10;
export const FAILURE_WINDOW_MS = 60_000;
const MAX_ADDRESS_COUNT = 10_000;

interface FailureWindow {
  failureCount: number;
  endsAtMs: number;
}

export interface FailureLimiter {
  /** Throws `rateLimited` when `clientAddress` has `MAX_FAILURE_COUNT` failures in its current window. */
  assertBelowLimit(clientAddress: string, nowMs: number): void;
  recordFailure(clientAddress: string, nowMs: number): void;
}

export function createFailureLimiter(): FailureLimiter {
  const windowsByAddress = new Map<string, FailureWindow>();

  function getWindow(clientAddress: string, nowMs: number): FailureWindow {
    const storedWindow = windowsByAddress.get(clientAddress);
    return storedWindow && storedWindow.endsAtMs > nowMs
      ? storedWindow
      : { failureCount: 0, endsAtMs: nowMs + FAILURE_WINDOW_MS };
  }

  return {
    assertBelowLimit(clientAddress, nowMs) {
      const { failureCount, endsAtMs } = getWindow(clientAddress, nowMs);
      if (failureCount >= MAX_FAILURE_COUNT) {
        throw new ApiError('rateLimited', `${failureCount} attempts from this address failed`, {
          'retry-after': String(Math.ceil((endsAtMs - nowMs) / 1_000)),
        });
      }
    },
    recordFailure(clientAddress, nowMs) {
      const { failureCount, endsAtMs } = getWindow(clientAddress, nowMs);
      windowsByAddress.set(clientAddress, { failureCount: failureCount + 1, endsAtMs });
      const [oldestAddress] = windowsByAddress.keys();
      if (windowsByAddress.size > MAX_ADDRESS_COUNT && oldestAddress !== undefined) {
        windowsByAddress.delete(oldestAddress);
      }
    },
  };
}
