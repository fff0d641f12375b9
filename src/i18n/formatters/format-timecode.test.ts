import { formatTimecode } from './format-timecode';

test.each([
  [-1, '0:00'],
  [59.9, '0:59'],
  [245, '4:05'],
  [3_845, '1:04:05'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatTimecode(durationSec)).toBe(expected);
});
