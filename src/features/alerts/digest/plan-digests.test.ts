import { restoreTimeZone, setTimeZone } from '@test/time-zone';

import { planDigests } from './plan-digests';

// Daylight saving time starts on the second day.
const OPTIONS = {
  days: [
    { date: '2027-03-27', releaseNames: ['Ringfall'] },
    { date: '2027-03-27', releaseNames: ['Ringfall'] },
    { date: '2027-03-27', releaseNames: ['Rootcellar'] },
    { date: '2027-03-28', releaseNames: ['Whorl'] },
  ],
  digestTime: '09:00',
  firedIds: [],
  nowMs: Date.parse('2027-03-27T06:00Z'),
};

beforeEach(() => setTimeZone('Europe/Berlin'));
afterEach(restoreTimeZone);

test("names each day's releases once", () => {
  expect(planDigests(OPTIONS).map(({ releaseNames }) => releaseNames)).toEqual([['Ringfall', 'Rootcellar'], ['Whorl']]);
});

test('fires at the local time on both sides of a clock change', () => {
  expect(planDigests(OPTIONS).map(({ occurredAtMs }) => occurredAtMs)).toEqual([
    Date.parse('2027-03-27T08:00Z'),
    Date.parse('2027-03-28T07:00Z'),
  ]);
});

test.each([
  ['whose time has passed', { digestTime: '06:00' }],
  ['that has had its digest', { firedIds: ['digest:2027-03-27'] }],
])('skips a day %s', (_title, overrides) => {
  expect(planDigests({ ...OPTIONS, ...overrides }).map(({ id }) => id)).toEqual(['digest:2027-03-28']);
});
