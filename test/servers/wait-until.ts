import { setTimeout as delay } from 'node:timers/promises';
import { inspect } from 'node:util';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 40_000;

/** Polls `readValue` and returns the first value that `isExpected` accepts. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  isExpected: (value: Value) => boolean = Boolean,
): Promise<Value> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  let value = await readValue();
  while (!isExpected(value)) {
    if (Date.now() > deadlineMs) {
      throw new Error(`The condition was not met within ${TIMEOUT_MS} ms; the last value was ${inspect(value)}`);
    }
    await delay(POLL_INTERVAL_MS);
    value = await readValue();
  }
  return value;
}
