import { connectManager, connectStubManager } from '@test/adapters/servarr';
import { restoreTimeZone, setTimeZone } from '@test/time-zone';

const SUNDAY_EVENING_IN_NEW_YORK_MS = Date.parse('2027-01-10T21:00:00-05:00');

/** Episode 7 of The Quiet Band airs at `SUNDAY_EVENING_IN_NEW_YORK_MS`. */
async function listSeriesEntries(date: string) {
  const entries = await connectManager('sonarr').manager.listCalendarEntries({ startDate: date, endDate: date });
  return entries.filter(({ title }) => title.name === 'The Quiet Band');
}

afterEach(restoreTimeZone);

test('maps an episode and its series', async () => {
  setTimeZone('America/New_York');

  expect(await listSeriesEntries('2027-01-10')).toEqual([
    {
      id: expect.stringMatching(/^service-1:episode:\d+$/),
      kind: 'episode',
      title: expect.objectContaining({ serviceId: 'service-1', mediaType: 'tv', tvdbId: 400_033 }),
      episode: { seasonNumber: 1, episodeNumber: 7, name: expect.stringMatching(/\w/) },
      airsAtMs: SUNDAY_EVENING_IN_NEW_YORK_MS,
      hasFile: false,
    },
  ]);
});

describe.each([
  { timeZone: 'America/Los_Angeles', localDate: '2027-01-10', adjacentDate: '2027-01-11' },
  { timeZone: 'Europe/Stockholm', localDate: '2027-01-11', adjacentDate: '2027-01-10' },
  { timeZone: 'Pacific/Auckland', localDate: '2027-01-11', adjacentDate: '2027-01-10' },
])(
  'an episode that airs on Sunday evening in New York, seen from $timeZone',
  ({ timeZone, localDate, adjacentDate }) => {
    beforeEach(() => setTimeZone(timeZone));

    test(`is listed on ${localDate}`, async () => {
      expect(await listSeriesEntries(localDate)).toMatchObject([{ airsAtMs: SUNDAY_EVENING_IN_NEW_YORK_MS }]);
    });

    test(`is not listed on ${adjacentDate}`, async () => {
      expect(await listSeriesEntries(adjacentDate)).toEqual([]);
    });
  },
);

test.each([
  ['America/Los_Angeles', '2027-03-14', { start: '2027-03-14T08:00:00.000Z', end: '2027-03-15T06:59:59.999Z' }],
  ['Pacific/Auckland', '2027-04-04', { start: '2027-04-03T11:00:00.000Z', end: '2027-04-04T11:59:59.999Z' }],
])('requests the whole day of a daylight-saving change in %s', async (timeZone, date, expectedBounds) => {
  setTimeZone(timeZone);
  const { manager, requests } = connectManager('sonarr');

  await manager.listCalendarEntries({ startDate: date, endDate: date });

  expect(requests.map(({ url }) => Object.fromEntries(new URL(url).searchParams))).toMatchObject([expectedBounds]);
});

test('leaves out an episode without an air time', async () => {
  const episode = { seasonNumber: 1, episodeNumber: 1, series: { id: 1, title: 'Whorl' } };
  const { manager } = connectStubManager('sonarr', '/calendar', [
    { ...episode, id: 1, airDateUtc: null },
    { ...episode, id: 2, airDateUtc: '2027-01-11T02:00:00Z' },
  ]);

  const entries = await manager.listCalendarEntries({ startDate: '2027-01-01', endDate: '2027-01-31' });

  expect(entries).toMatchObject([{ id: 'service-1:episode:2' }]);
});
