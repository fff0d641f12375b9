import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { nzbgetDefinition } from '@media-control/services/adapters/nzbget/definition';
import type { DownloadClient } from '@media-control/services/model/download-client';

import { createNodeAdapter } from '@dev/node/node-adapter';
import { getDownloadClient } from '@test/get-download-client';

import { causeMissingArticles } from './faults';
import { createNzbFixture, SOURCE_FILE } from './nzb-fixture';
import { createServerGroup } from './server-group';
import { startFileServer } from './start-file-server';
import { type NzbgetServer, startNzbget } from './start-nzbget';
import { waitForDownload, waitForState } from './wait-for-download';
import { waitUntil } from './wait-until';

const { addServer, stopServers } = createServerGroup();
let server: NzbgetServer;
let client: DownloadClient;

async function addPartlyDownloadedJob() {
  const nzb = createNzbFixture();
  await server.addJob(nzb);
  await waitForDownload(client, nzb.downloadId, (download) => Boolean(download?.progress));
  return { ...nzb, directory: join(server.downloadDirectory, nzb.name) };
}

function waitForRemoval(downloadId: string) {
  return waitForDownload(client, downloadId, (download) => download === undefined);
}

beforeAll(async () => {
  server = await addServer(startNzbget());
});
beforeEach(() => {
  client = getDownloadClient(createNodeAdapter(nzbgetDefinition, server));
});
afterAll(stopServers);

test('gives the running job a speed and an ETA', async () => {
  const { downloadId } = await addPartlyDownloadedJob();

  const download = await waitForDownload(client, downloadId, (item) => Boolean(item?.speedBps));

  expect(download).toMatchObject({
    state: 'downloading',
    sizeBytes: SOURCE_FILE.sizeBytes,
    etaSec: expect.any(Number),
  });
});

test('lists a job that waits for another as queued', async () => {
  const { downloadId } = await addPartlyDownloadedJob();

  await addPartlyDownloadedJob();

  expect(await waitForState(client, downloadId, 'queued')).toMatchObject({ speedBps: 0, etaSec: undefined });
});

test('adds a job from a URL, in a category', async () => {
  const { name, xml } = createNzbFixture();
  const { url } = await addServer(startFileServer(`${name}.nzb`, xml));

  await client.addDownload({ link: url, category: 'films' });

  const download = await waitUntil(async () => (await client.listDownloads()).find(({ title }) => title === name));
  expect(download).toMatchObject({ category: 'films' });
});

test('lists its categories', async () => {
  expect(await client.listCategories?.()).toEqual(['films', 'series']);
});

test('moves a job to another category', async () => {
  const { downloadId } = await addPartlyDownloadedJob();

  await client.setCategory?.({ downloadId, category: 'series' });

  expect(await waitForDownload(client, downloadId, Boolean)).toMatchObject({ category: 'series' });
});

test('reports its free space', async () => {
  expect((await client.getStatus()).freeBytes).toBeGreaterThan(1e6);
});

test('keeps the data of a removed unfinished job', async () => {
  const { downloadId, directory } = await addPartlyDownloadedJob();

  await client.removeDownload({ downloadId });

  await waitForRemoval(downloadId);
  expect(readdirSync(directory)).toHaveLength(1);
});

test('deletes the data of a removed unfinished job on request', async () => {
  const { downloadId, directory } = await addPartlyDownloadedJob();

  await client.removeDownload({ downloadId, shouldDeleteFiles: true });

  await waitForRemoval(downloadId);
  expect(existsSync(directory)).toBe(false);
});

test('keeps the files of a completed job, as its filesOnRemoval says', async () => {
  const nzb = createNzbFixture({ articleCount: 2 });
  await server.addJob(nzb);
  const download = await waitForState(client, nzb.downloadId, 'completed');

  await client.removeDownload({ downloadId: nzb.downloadId, shouldDeleteFiles: true });

  await waitForRemoval(nzb.downloadId);
  expect(download?.filesOnRemoval).toBe('kept');
  expect(readdirSync(join(server.downloadDirectory, nzb.name))).toEqual([SOURCE_FILE.name]);
});

test('deletes the files of an aborted job, as its filesOnRemoval says', async () => {
  const downloadId = await causeMissingArticles(server);
  const download = await waitForState(client, downloadId, 'failed');
  const directory = String(download?.path);
  expect(existsSync(directory)).toBe(true);

  await client.removeDownload({ downloadId });

  expect(download?.filesOnRemoval).toBe('deleted');
  expect(existsSync(directory)).toBe(false);
});

test('returns a failed job to the queue on retry', async () => {
  const downloadId = await causeMissingArticles(server);

  await client.retryDownload?.({ downloadId });

  expect(await server.findQueuedJob(downloadId)).toEqual({ isPaused: false });
});
