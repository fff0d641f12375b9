import { connectManager, connectStubManager } from '@test/adapters/servarr';
import { restoreTimeZone, setTimeZone } from '@test/time-zone';

/** Rootcellar reaches cinemas on 12 January, digital on 2 February and disc on 16 February. */
async function listRootcellarEntries(startDate: string, endDate: string) {
  const entries = await connectManager('radarr').manager.listCalendarEntries({ startDate, endDate });
  return entries.filter(({ title }) => title.name === 'Rootcellar');
}

afterEach(restoreTimeZone);

test('lists one entry for each release date of a film', async () => {
  expect(await listRootcellarEntries('2027-01-01', '2027-02-28')).toMatchObject([
    { id: 'service-1:cinema:13', kind: 'cinema', date: '2027-01-12', hasFile: false },
    { id: 'service-1:digital:13', kind: 'digital', date: '2027-02-02', hasFile: false },
    { id: 'service-1:disc:13', kind: 'disc', date: '2027-02-16', hasFile: false },
  ]);
});

test("leaves out a film's dates outside the range", async () => {
  expect(await listRootcellarEntries('2027-01-13', '2027-02-15')).toMatchObject([{ kind: 'digital' }]);
});

test.each(['America/Los_Angeles', 'Europe/Stockholm', 'Pacific/Auckland'])(
  'lists a release at midnight UTC on that date in %s',
  async (timeZone) => {
    setTimeZone(timeZone);

    expect(await listRootcellarEntries('2027-01-12', '2027-01-12')).toMatchObject([{ date: '2027-01-12' }]);
  },
);

test('keeps the valid date of a film whose other dates are null or malformed', async () => {
  const dates = { inCinemas: null, digitalRelease: '2027-01-20T00:00:00Z', physicalRelease: '2027-01-2x' };
  const { manager } = connectStubManager('radarr', '/calendar', [{ id: 1, title: 'Rootcellar', ...dates }]);

  const entries = await manager.listCalendarEntries({ startDate: '2027-01-01', endDate: '2027-01-31' });

  expect(entries).toMatchObject([{ kind: 'digital', date: '2027-01-20' }]);
});
