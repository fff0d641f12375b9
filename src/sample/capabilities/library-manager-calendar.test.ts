import { createSampleStack } from '@test/sample-stack';

const TODAY = { startDate: '2027-01-09', endDate: '2027-01-09' };

test("lists today's episodes at their local evening times", async () => {
  expect(await createSampleStack().sonarr.listCalendarEntries(TODAY)).toMatchObject([
    { episode: { name: 'Terminal Velocity' }, airsAtMs: new Date(2027, 0, 9, 20, 0).getTime() },
    { episode: { name: 'Dust' }, airsAtMs: new Date(2027, 0, 9, 22, 30).getTime() },
  ]);
});

test("lists a film's cinema, digital and disc dates separately", async () => {
  const entries = await createSampleStack().radarr.listCalendarEntries({ ...TODAY, endDate: '2027-02-28' });

  expect(entries.filter((entry) => entry.title.name === 'Rootcellar')).toMatchObject([
    { kind: 'cinema', date: '2027-01-11' },
    { kind: 'digital', date: '2027-01-28' },
    { kind: 'disc', date: '2027-02-19' },
  ]);
});

test('omits a series that is not monitored', async () => {
  const { sonarr } = createSampleStack();

  await sonarr.setMonitored({ part: { kind: 'title', itemId: 'whorl' }, isMonitored: false });

  expect(await sonarr.listCalendarEntries(TODAY)).toMatchObject([{ title: { name: 'Ringfall' } }]);
});
