import * as fc from 'fast-check';

import { formatTimeSpan } from '@dev/fake-services/http/date-formats';

import { parseTimeSpanSec } from './time-span';

test.each([
  ['00:00:00', 0],
  ['01:02:03', 3723],
  ['2.03:00:00', 183_600],
  ['00:00:09.9876543', 9],
])('parses %s as %d s', (text, expectedSec) => {
  expect(parseTimeSpanSec(text)).toBe(expectedSec);
});

test.each([undefined, '', '12:30', '-00:00:05', 'soon'])('returns undefined for %p', (text) => {
  expect(parseTimeSpanSec(text)).toBeUndefined();
});

test('parses any formatted duration back to its value', async () => {
  await fc.assert(
    fc.property(fc.nat(100_000_000), (durationSec) => {
      expect(parseTimeSpanSec(formatTimeSpan(durationSec * 1000))).toBe(durationSec);
    }),
  );
});
