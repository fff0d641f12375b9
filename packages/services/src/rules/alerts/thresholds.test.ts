import { THRESHOLDS } from '@test/factories/alerts';

import { evaluateThresholds, listReadings } from './thresholds';

/** Feeds successive CPU values to the rule, and returns those that alerted. */
function listAlertingValues(values: number[]) {
  let exceededKeys: string[] = [];
  return values.filter((value) => {
    const reading = { readingKey: 'cpu:atlas', metric: 'cpu', title: 'atlas', value } as const;
    const result = evaluateThresholds([reading], THRESHOLDS, exceededKeys);
    exceededKeys = result.exceededKeys;
    return result.crossedReadings.length > 0;
  });
}

test.each([
  ['alerts at the limit', [89, 90], [90]],
  ['alerts once while the value stays high', [95, 96, 97], [95]],
  ['alerts once while the value hovers around the limit', [91, 89, 92], [91]],
  ['re-arms after a recovery', [95, 40, 93], [95, 93]],
])('%s', (_title, values, expectedValues) => {
  expect(listAlertingValues(values)).toEqual(expectedValues);
});

test('does not take a missing reading for a recovery', () => {
  expect(evaluateThresholds([], THRESHOLDS, ['cpu:atlas']).exceededKeys).toEqual(['cpu:atlas']);
});

test('reads CPU and temperature from hosts, and disk use from pools', () => {
  const host = { id: 'a', name: 'atlas', sample: { sampledAtMs: 0, cpuFraction: 0.5, temperatureCelsius: 61 } };
  const pool = { id: 't', name: 'tank', health: 'healthy', usage: { usedBytes: 93, totalBytes: 100 } } as const;

  expect(listReadings([host], [pool])).toMatchObject([
    { metric: 'cpu', value: 50 },
    { metric: 'temperature', value: 61 },
    { metric: 'disk', title: 'tank', value: 93 },
  ]);
});
