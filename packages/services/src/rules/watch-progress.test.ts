import { getWatchProgress } from './watch-progress';

test.each([
  [49, { positionSec: 0, isPlayed: false }],
  [50, { positionSec: 50, isPlayed: false }],
  [900, { positionSec: 900, isPlayed: false }],
  [901, { positionSec: 0, isPlayed: true }],
])('stores second %i of 1000 as %j', (positionSec, expected) => {
  expect(getWatchProgress({ positionSec, durationSec: 1000 })).toEqual(expected);
});

test('keeps the position when the duration is unknown', () => {
  expect(getWatchProgress({ positionSec: 3 })).toEqual({ positionSec: 3, isPlayed: false });
});
