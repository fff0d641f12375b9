import { createI18n } from '@/i18n/create-i18n';
import { createLibraryTitle } from '@test/factories/media-server';

import { formatUpcomingDetails } from './upcoming-entry';

const i18n = createI18n({ locale: 'en', languageTag: 'en-GB' });
const NOW_MS = new Date(2027, 0, 9, 23, 30).getTime();
const episode = { seasonNumber: 2, episodeNumber: 6, name: 'Nightside' };

test.each([
  ['Today · Digital', { kind: 'digital', date: '2027-01-09' }],
  ['Tomorrow · S2 E6', { kind: 'episode', episode, airsAtMs: new Date(2027, 0, 10, 0, 30).getTime() }],
  ['11 Jan · Cinema', { kind: 'cinema', date: '2027-01-11' }],
] as const)('formats "%s"', (expectedDetails, release) => {
  const entry = { id: 'entry', title: createLibraryTitle(), hasFile: false, ...release };

  expect(formatUpcomingDetails(entry, NOW_MS, i18n)).toBe(expectedDetails);
});
