import { delay } from 'es-toolkit/promise/delay';

import { hasErrorKind, ServiceError } from './service-error';

const POLL_INTERVAL_MS = 1_000;
/** A retry can include a login, and TrueNAS allows only 20 of those a minute. */
const RETRY_DELAY_MS = 5_000;
export const TASK_TIMEOUT_MS = 15 * 60_000;

/**
 * Calls `fetchTask` until `hasEnded` accepts its result, and returns that result.
 * The task continues on the server while the device is out of reach, so a lost connection does not end the polling.
 */
export async function pollTask<Task>(fetchTask: () => Promise<Task>, hasEnded: (task: Task) => boolean): Promise<Task> {
  const deadlineMs = Date.now() + TASK_TIMEOUT_MS;
  let isLastAttempt = false;
  while (!isLastAttempt) {
    // The app may have been suspended past the deadline, so the last attempt starts after it.
    isLastAttempt = Date.now() >= deadlineMs;
    try {
      const task = await fetchTask();
      if (hasEnded(task)) {
        return task;
      }
      await delay(POLL_INTERVAL_MS);
    } catch (error) {
      if (!hasErrorKind(error, 'unreachable', 'timeout')) {
        throw error;
      }
      await delay(RETRY_DELAY_MS);
    }
  }
  throw new ServiceError('timeout', `The task did not end within ${TASK_TIMEOUT_MS} ms`);
}
