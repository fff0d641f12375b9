import { delay } from 'es-toolkit/promise/delay';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

const MIN_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Calls `runStream` again whenever it ends or fails, until `signal` aborts. A stream that lasted resets the delay. */
export async function reconnectWithBackoff(
  runStream: () => Promise<void>,
  signal: AbortSignal,
  onError: (error: unknown) => void,
): Promise<void> {
  let delayMs = MIN_DELAY_MS;
  while (!signal.aborted) {
    const startMs = Date.now();
    await runStream().catch(onError);
    if (Date.now() - startMs > MAX_DELAY_MS) {
      delayMs = MIN_DELAY_MS;
    }
    await attemptAsync(() => delay(delayMs, { signal }));
    delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
  }
}
