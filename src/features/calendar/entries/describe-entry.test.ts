import { createTestI18n } from '@test/create-test-i18n';
import { createEpisodeEntry, createMovieEntry } from '@test/factories/calendar';

import { formatUpcomingDetails, isEntryMissing } from './describe-entry';

const i18n = createTestI18n();
const NOW_MS = new Date(2027, 0, 9, 23, 30).getTime();

test.each([
  ['Today · Digital', createMovieEntry({ kind: 'digital', date: '2027-01-09' })],
  ['Tomorrow · S2\u00A0E6', createEpisodeEntry({ airsAtMs: new Date(2027, 0, 10, 0, 30).getTime() })],
  ['11 Jan · Cinema', createMovieEntry({ kind: 'cinema', date: '2027-01-11' })],
])('formats "%s"', (expectedDetails, entry) => {
  expect(formatUpcomingDetails(entry, NOW_MS, i18n)).toBe(expectedDetails);
});

test.each([
  [true, { kind: 'digital', date: '2027-01-08' }],
  [false, { kind: 'digital', date: '2027-01-08', hasFile: true }],
  [false, { kind: 'digital', date: '2027-01-09' }],
  [false, { kind: 'cinema', date: '2027-01-08' }],
] as const)('on 9 January, isEntryMissing is %s for %j', (isExpectedMissing, overrides) => {
  expect(isEntryMissing(createMovieEntry(overrides), '2027-01-09')).toBe(isExpectedMissing);
});
