import { isDownloadStalled } from '@media-control/services/rules/download-stall';
import { sumBy } from 'es-toolkit/math/sumBy';

import {
  createSampleStack,
  findDownload,
  findQueueItem,
  getDownload,
  getItemIds,
  getQueueItem,
  SAMPLE_START_MS,
} from '@test/sample-stack';

test('starts with one download that stalled at 40% three hours ago', async () => {
  const downloads = await createSampleStack().qbittorrent.listDownloads();

  expect(downloads.filter((download) => isDownloadStalled(download, SAMPLE_START_MS))).toMatchObject([
    { progress: 0.4, speedBps: 0, lastProgressAtMs: SAMPLE_START_MS - 3 * 3_600_000 },
  ]);
});

test('is still transferring an initial download after 15 minutes', async () => {
  const { qbittorrent, advanceClock } = createSampleStack();

  advanceClock({ minutes: 15 });

  expect(await getDownload(qbittorrent, 'The.Long.Burn')).toMatchObject({
    state: 'downloading',
    progress: expect.closeTo(0.9),
  });
});

test('varies the speed between reads', async () => {
  const { qbittorrent, advanceClock } = createSampleStack();
  const { speedBps } = await getDownload(qbittorrent, 'The.Long.Burn');

  advanceClock({ seconds: 2 });

  expect(await getDownload(qbittorrent, 'The.Long.Burn')).not.toMatchObject({ speedBps });
});

test('returns the same object for an unchanged download', async () => {
  const { qbittorrent, advanceClock } = createSampleStack();
  const pausedDownload = await getDownload(qbittorrent, 'Five.After.Midnight');

  advanceClock({ seconds: 2 });

  expect(await getDownload(qbittorrent, 'Five.After.Midnight')).toBe(pausedDownload);
});

test('never imports the blocked season pack', async () => {
  const { sonarr, advanceClock } = createSampleStack();

  advanceClock({ minutes: 600 });

  expect(await getQueueItem(sonarr, 'whorl')).toMatchObject({
    state: 'importBlocked',
    problemMessages: [expect.stringContaining('title mismatch')],
  });
});

test.each([
  { minutes: 20, state: 'queued' },
  { minutes: 30, state: 'downloading' },
])('has the queued download $state after $minutes minutes', async ({ minutes, state }) => {
  const { transmission, advanceClock } = createSampleStack();

  advanceClock({ minutes });

  expect(await getDownload(transmission, 'Mildly.Urgent.S03')).toMatchObject({ state });
});

test('makes no progress on a paused download', async () => {
  const { qbittorrent, advanceClock } = createSampleStack();
  const { id, progress } = await getDownload(qbittorrent, 'The.Long.Burn');

  await qbittorrent.pauseDownload({ downloadId: id });
  advanceClock({ minutes: 60 });

  expect(await getDownload(qbittorrent, 'The.Long.Burn')).toMatchObject({ state: 'paused', progress, speedBps: 0 });
});

test('stops seeding a finished download when it is paused', async () => {
  const { qbittorrent } = createSampleStack();
  const { id } = await getDownload(qbittorrent, 'Nine.Miles');

  await qbittorrent.pauseDownload({ downloadId: id });

  expect(await getDownload(qbittorrent, 'Nine.Miles')).toMatchObject({ state: 'completed' });
});

test('imports a resumed download', async () => {
  const { qbittorrent, jellyfin, advanceClock } = createSampleStack();
  const { id } = await getDownload(qbittorrent, 'Five.After.Midnight');

  await qbittorrent.resumeDownload({ downloadId: id });
  advanceClock({ minutes: 3 });

  expect(getItemIds(await jellyfin.listTitles())).toContain('five-after-midnight');
});

test('removes a download from its client and from its manager', async () => {
  const { qbittorrent, radarr } = createSampleStack();
  const { id } = await getDownload(qbittorrent, 'The.Long.Burn');

  await qbittorrent.removeDownload({ downloadId: id });

  expect(await findDownload(qbittorrent, 'The.Long.Burn')).toBeUndefined();
  expect(await findQueueItem(radarr, 'the-long-burn')).toBeUndefined();
});

test("rejects the id of another client's download", async () => {
  const { qbittorrent, transmission } = createSampleStack();
  const { id } = await getDownload(qbittorrent, 'The.Long.Burn');

  await expect(transmission.pauseDownload({ downloadId: id })).rejects.toMatchObject({
    details: { reason: 'notFound' },
  });
});

test('completes a download that was added by a link', async () => {
  const { qbittorrent, advanceClock } = createSampleStack();
  await qbittorrent.addDownload({ link: 'https://example.org/files/debian.iso.torrent', category: 'films' });

  advanceClock({ minutes: 1 });

  expect(await getDownload(qbittorrent, 'debian.iso')).toMatchObject({ state: 'seeding', category: 'films' });
});

test('keeps the total speed within the limit', async () => {
  const { qbittorrent } = createSampleStack();

  await qbittorrent.setSpeedLimit({ speedLimitBps: 1e6 });

  expect(sumBy(await qbittorrent.listDownloads(), ({ speedBps }) => speedBps)).toBeLessThanOrEqual(1e6);
});

test('pauses every unfinished download and no seed', async () => {
  const { qbittorrent } = createSampleStack();

  await qbittorrent.pauseAllDownloads();

  const states = (await qbittorrent.listDownloads()).map(({ state }) => state);
  expect(new Set(states)).toEqual(new Set(['paused', 'seeding', 'completed', 'failed']));
});

test('a recheck finds the missing files of a seed', async () => {
  const { qbittorrent } = createSampleStack();
  const { id, failure } = await getDownload(qbittorrent, 'Deux.Parapluies');

  await qbittorrent.recheckDownload?.({ downloadId: id });

  expect(failure?.cause).toBe('missingFiles');
  expect(await getDownload(qbittorrent, 'Deux.Parapluies')).toMatchObject({ state: 'seeding' });
});
