import { downsampleHistory, getBlockedFraction, getPeriod } from './query-figures';

test('a server without queries has blocked none', () => {
  expect(getBlockedFraction({ queryCount: 0, blockedCount: 0 })).toBe(0);
});

test.each([
  [24, { unit: 'hours', length: 24 }],
  [36, { unit: 'hours', length: 36 }],
  [168, { unit: 'days', length: 7 }],
])('expresses %i hours as %j', (periodHours, expectedPeriod) => {
  expect(getPeriod({ periodHours })).toEqual(expectedPeriod);
});

test('sums adjacent buckets to fit the limit', () => {
  const buckets = [0, 10, 20].map((startAtMs) => ({ startAtMs, queryCount: 5, blockedCount: 1 }));

  expect(downsampleHistory({ bucketDurationMs: 10, buckets }, 2)).toEqual({
    bucketDurationMs: 20,
    buckets: [
      { startAtMs: 0, queryCount: 10, blockedCount: 2 },
      { startAtMs: 20, queryCount: 5, blockedCount: 1 },
    ],
  });
});

test('leaves an empty history unchanged', () => {
  expect(downsampleHistory({ bucketDurationMs: 10, buckets: [] }, 2)).toEqual({ bucketDurationMs: 10, buckets: [] });
});
