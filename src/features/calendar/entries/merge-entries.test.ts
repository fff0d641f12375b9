import { uniq } from 'es-toolkit/array/uniq';
import * as fc from 'fast-check';

import { createEpisodeEntry, createMovieEntry } from '@test/factories/calendar';
import { createLibraryTitle } from '@test/factories/media-server';
import { restoreTimeZone, setTimeZone } from '@test/time-zone';

import { getEntryDate, getEntryKey, mergeCalendarEntries } from './merge-entries';

afterEach(restoreTimeZone);

describe('getEntryDate', () => {
  test('lists an episode of Sunday evening in New York on Monday in Stockholm', () => {
    setTimeZone('Europe/Stockholm');

    expect(getEntryDate(createEpisodeEntry({ airsAtMs: Date.parse('2027-01-10T21:00-05:00') }))).toBe('2027-01-11');
  });

  test.each(['America/Los_Angeles', 'Europe/London', 'Asia/Kolkata', 'Pacific/Auckland'])(
    'keeps the date of a film in %s',
    (timeZone) => {
      setTimeZone(timeZone);

      expect(getEntryDate(createMovieEntry({ date: '2027-01-15' }))).toBe('2027-01-15');
    },
  );

  test.each([
    ['America/Los_Angeles', '2027-03-14T07:30Z', '2027-03-13'],
    ['America/Los_Angeles', '2027-03-15T07:30Z', '2027-03-15'],
    ['Pacific/Auckland', '2027-04-03T11:30Z', '2027-04-04'],
    ['Pacific/Auckland', '2027-04-04T11:30Z', '2027-04-04'],
  ])('across the daylight-saving change in %s, lists an episode of %s on %s', (timeZone, airTime, expectedDate) => {
    setTimeZone(timeZone);

    expect(getEntryDate(createEpisodeEntry({ airsAtMs: Date.parse(airTime) }))).toBe(expectedDate);
  });
});

describe('mergeCalendarEntries', () => {
  // Few distinct values, so that most generated lists contain duplicates.
  const smallId = fc.integer({ min: 1, max: 3 });
  const serviceId = fc.constantFrom('hd', '4k');
  const movieEntry = fc.record({
    title: fc.record({ serviceId, tmdbId: smallId }).map(createLibraryTitle),
    kind: fc.constantFrom('cinema', 'digital', 'disc'),
    date: fc.constantFrom('2027-01-09', '2027-01-10'),
    hasFile: fc.boolean(),
  });
  const episodeEntry = fc.record({
    title: fc.record({ serviceId, mediaType: fc.constant('tv'), tvdbId: smallId }).map(createLibraryTitle),
    episode: fc.record({ seasonNumber: smallId, episodeNumber: smallId, name: fc.string() }),
    airsAtMs: fc.integer({ min: Date.parse('2027-01-08'), max: Date.parse('2027-01-12') }),
    hasFile: fc.boolean(),
  });
  const entryLists = fc.array(
    fc.array(fc.oneof(movieEntry.map(createMovieEntry), episodeEntry.map(createEpisodeEntry))),
  );

  test('lists every release exactly once', async () => {
    await fc.assert(
      fc.property(entryLists, (lists) => {
        expect(mergeCalendarEntries(lists).map(getEntryKey).sort()).toEqual(uniq(lists.flat().map(getEntryKey)).sort());
      }),
    );
  });

  test('orders the releases by date', async () => {
    await fc.assert(
      fc.property(entryLists, (lists) => {
        const dates = mergeCalendarEntries(lists).map(getEntryDate);

        expect(dates).toEqual([...dates].sort());
      }),
    );
  });

  test('reports a file exactly when some instance has one', async () => {
    await fc.assert(
      fc.property(entryLists, (lists) => {
        const copiesWithFile = lists.flat().filter(({ hasFile }) => hasFile);
        const releasesWithFile = mergeCalendarEntries(lists).filter(({ hasFile }) => hasFile);

        expect(new Set(releasesWithFile.map(getEntryKey))).toEqual(new Set(copiesWithFile.map(getEntryKey)));
      }),
    );
  });

  test('joins a film that two instances hold under different ids', () => {
    const hdEntry = createMovieEntry({ title: createLibraryTitle({ serviceId: 'hd', itemId: '1', tmdbId: 7 }) });
    const uhdEntry = createMovieEntry({ title: createLibraryTitle({ serviceId: '4k', itemId: '2', tmdbId: 7 }) });

    expect(mergeCalendarEntries([[hdEntry], [uhdEntry]])).toEqual([hdEntry]);
  });

  test('keeps a film’s digital and disc release of one day apart', () => {
    const entries = [createMovieEntry({ kind: 'digital' }), createMovieEntry({ kind: 'disc' })];

    expect(mergeCalendarEntries([entries])).toEqual(entries);
  });

  test('lists a day’s films, then its episodes by time and number', () => {
    const expectedEntries = [
      createMovieEntry(),
      createEpisodeEntry({ airsAtMs: new Date(2027, 0, 9, 6).getTime() }),
      createEpisodeEntry({ episode: { seasonNumber: 1, episodeNumber: 2, name: '' } }),
      createEpisodeEntry({ episode: { seasonNumber: 1, episodeNumber: 10, name: '' } }),
    ];

    expect(mergeCalendarEntries([[...expectedEntries].reverse()])).toEqual(expectedEntries);
  });
});
