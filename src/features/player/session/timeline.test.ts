import { createPlayableItem } from '@test/factories/media-server';

import { INITIAL_ITEM_STATE } from './playback-state';
import { getCountdownEndSec, getResumePositionSec } from './timeline';

const EPISODE = { ...INITIAL_ITEM_STATE, durationSec: 1_000, nextItem: createPlayableItem() };

test.each([
  { sourceDurationSec: 3_600, expectedSec: 1_800 },
  { sourceDurationSec: undefined, expectedSec: 1_800 },
  { sourceDurationSec: 60, expectedSec: 30 },
])('resumes a source of $sourceDurationSec s at $expectedSec s', ({ sourceDurationSec, expectedSec }) => {
  const item = createPlayableItem({ positionSec: 1_800, durationSec: 3_600 });

  expect(getResumePositionSec(item, sourceDurationSec)).toBe(expectedSec);
});

test('counts down to the end of an episode without markers', () => {
  expect(getCountdownEndSec({ ...EPISODE, positionSec: 993 })).toBe(1_000);
});

test('does not count down in credits that a scene follows', () => {
  const markers = [{ kind: 'credits', startSec: 850, endSec: 940 } as const];

  expect(getCountdownEndSec({ ...EPISODE, markers, positionSec: 860 })).toBeUndefined();
});

test('does not count down in the last episode', () => {
  expect(getCountdownEndSec({ ...EPISODE, nextItem: undefined, positionSec: 993 })).toBeUndefined();
});
