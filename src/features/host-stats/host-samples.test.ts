import type { HostSample } from '@media-control/services/model/host-monitor';

import { appendSamples, prependHistory, type SampledHost } from './host-samples';

function createSamples(...timesSec: number[]): HostSample[] {
  return timesSec.map((timeSec) => ({ sampledAtMs: timeSec * 1000 }));
}

function createHost(...timesSec: number[]): SampledHost {
  return {
    id: 'atlas',
    name: 'atlas',
    sample: { sampledAtMs: Math.max(...timesSec) * 1000 },
    samples: createSamples(...timesSec),
  };
}

test.each([
  { title: 'appends a sample', previousSec: [0, 3], nextSec: 6, expectedSec: [0, 3, 6] },
  { title: 'drops samples older than five minutes', previousSec: [0, 300], nextSec: 303, expectedSec: [300, 303] },
  { title: 'starts afresh after a pause in polling', previousSec: [0, 3], nextSec: 60, expectedSec: [60] },
  { title: 'drops later samples when the clock moves backwards', previousSec: [0, 9], nextSec: 6, expectedSec: [0, 6] },
])('$title', ({ previousSec, nextSec, expectedSec }) => {
  expect(appendSamples([createHost(...previousSec)], [createHost(nextSec)])).toEqual([createHost(...expectedSec)]);
});

test('uses the history only before the first polled sample', () => {
  expect(prependHistory(createHost(10, 13), createSamples(4, 8, 12))).toEqual(createSamples(4, 8, 10, 13));
});
