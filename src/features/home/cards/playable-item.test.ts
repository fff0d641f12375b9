import { createTestI18n } from '@test/create-test-i18n';
import { createPlayableItem } from '@test/factories/media-server';

import { formatPlayableDetails, getWatchProgress } from './playable-item';

const i18n = createTestI18n();
const episode = { seasonNumber: 2, episodeNumber: 3, name: 'Nightside' };
const LONG_NAME = 'The Long Way Round the Rings';

test.each([
  ['a started film', { durationSec: 6_000, positionSec: 1_680 }, '1\u00A0h 12\u00A0min left'],
  [
    'a started episode',
    { episode, durationSec: 3_000, positionSec: 1_740 },
    'S2\u00A0E3 · Nightside · 21\u00A0min left',
  ],
  ['a long episode name', { episode: { ...episode, name: LONG_NAME }, durationSec: 3_000 }, 'S2\u00A0E3 · 50\u00A0min'],
  ['an episode without numbers or a duration', { episode: { name: LONG_NAME } }, LONG_NAME],
])('formats the details of %s', (_description, overrides, expectedDetails) => {
  expect(formatPlayableDetails(createPlayableItem(overrides), i18n)).toBe(expectedDetails);
});

test.each([
  [{ positionSec: 25, durationSec: 100 }, 0.25],
  [{ positionSec: 120, durationSec: 100 }, 1],
  [{ positionSec: 0, durationSec: 100 }, undefined],
  [{ positionSec: 25, durationSec: 0 }, undefined],
])('the progress of %j is %s', (overrides, expectedProgress) => {
  expect(getWatchProgress(createPlayableItem(overrides))).toBe(expectedProgress);
});
