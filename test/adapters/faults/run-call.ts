import { setImmediate, setTimeout as delayInRealTime } from 'node:timers/promises';

import { ServiceError, type ServiceErrorKind } from '@media-control/services/http/service-error';

import type { FaultInjector } from './fault-injector';

const CLOCK_STEP_MS = 5;

export interface CallResult {
  /** `aborted` is a stream that lasted until the suite ended it, and `pending` a call that never settled. */
  outcome: ServiceErrorKind | 'success' | 'aborted' | 'pending' | 'otherError';
  message?: string;
  durationMs: number;
}

/** A fake server can wait for the thread pool or for a timer, so the fake clock follows the real one while it works. */
async function waitUntilIdle(injector: FaultInjector): Promise<void> {
  await setImmediate();
  while (injector.pendingResponseCount > 0) {
    jest.advanceTimersByTime(CLOCK_STEP_MS);
    await delayInRealTime(CLOCK_STEP_MS);
  }
}

/** Advances the fake timers until the call settles, or aborts it after `timeoutMs`. */
export async function runCall(
  startCall: (signal: AbortSignal) => unknown,
  injector: FaultInjector,
  timeoutMs: number,
): Promise<CallResult> {
  const startMs = Date.now();
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  let result: Omit<CallResult, 'durationMs'> = { outcome: 'pending' };

  async function recordResult(): Promise<void> {
    try {
      await startCall(abortController.signal);
      result = { outcome: abortController.signal.aborted ? 'aborted' : 'success' };
    } catch (error) {
      result = { outcome: error instanceof ServiceError ? error.kind : 'otherError', message: String(error) };
    }
  }

  void recordResult();
  await waitUntilIdle(injector);
  while (result.outcome === 'pending' && !abortController.signal.aborted) {
    jest.advanceTimersToNextTimer();
    await waitUntilIdle(injector);
  }
  clearTimeout(timer);
  return { ...result, durationMs: Date.now() - startMs };
}
