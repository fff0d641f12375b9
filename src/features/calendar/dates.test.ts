import { restoreTimeZone, setTimeZone } from '@test/time-zone';

import { getMonthRange, listWeeks } from './dates';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

afterEach(restoreTimeZone);

test.each([
  ['2027-01-31', 1, { startDate: '2027-02-01', endDate: '2027-02-28' }],
  ['2028-02-10', 0, { startDate: '2028-02-01', endDate: '2028-02-29' }],
  ['2027-01-01', -1, { startDate: '2026-12-01', endDate: '2026-12-31' }],
])('finds the month of %s at offset %d', (date, monthOffset, expectedRange) => {
  expect(getMonthRange(date, monthOffset)).toEqual(expectedRange);
});

test.each([
  [SUNDAY, '2026-12-27'],
  [MONDAY, '2026-12-28'],
  [SATURDAY, '2026-12-26'],
] as const)('January 2027 with first weekday %d starts on %s', (weekStartsOn, expectedDate) => {
  expect(listWeeks(getMonthRange('2027-01-09'), weekStartsOn).flat()[0]).toBe(expectedDate);
});

test.each([
  ['America/Los_Angeles', '2027-03-14'],
  ['America/Los_Angeles', '2027-11-07'],
  // This day has no midnight.
  ['America/Santiago', '2027-09-05'],
  ['Europe/Stockholm', '2027-10-31'],
  ['Pacific/Auckland', '2027-04-04'],
  ['Pacific/Auckland', '2027-09-26'],
])('in %s the daylight-saving change on %s neither skips nor repeats a day', (timeZone, date) => {
  setTimeZone('UTC');
  const expectedWeeks = listWeeks(getMonthRange(date), SUNDAY);

  setTimeZone(timeZone);

  expect(listWeeks(getMonthRange(date), SUNDAY)).toEqual(expectedWeeks);
});
