import { range } from 'es-toolkit/math/range';
import { attempt } from 'es-toolkit/util/attempt';

import { createFailureLimiter, FAILURE_WINDOW_MS, MAX_FAILURE_COUNT } from './failure-limiter';

function createExhaustedLimiter() {
  const limiter = createFailureLimiter();
  range(MAX_FAILURE_COUNT).forEach(() => limiter.recordFailure('192.0.2.1', 0));
  return limiter;
}

test('reports when the window of a limited address ends', () => {
  const [error] = attempt(() => createExhaustedLimiter().assertBelowLimit('192.0.2.1', FAILURE_WINDOW_MS - 15_000));

  expect(error).toMatchObject({ code: 'rateLimited', headers: { 'retry-after': '15' } });
});

test('accepts the address again after the window', () => {
  expect(() => createExhaustedLimiter().assertBelowLimit('192.0.2.1', FAILURE_WINDOW_MS)).not.toThrow();
});

test('does not limit another address', () => {
  expect(() => createExhaustedLimiter().assertBelowLimit('192.0.2.2', 0)).not.toThrow();
});
