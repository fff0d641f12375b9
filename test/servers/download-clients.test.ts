import type { DownloadClient } from '@media-control/services/model/download-client';
import { mapValues } from 'es-toolkit/object/mapValues';

import { createNodeAdapter, createNodeHttpClient } from '@dev/node/node-adapter';
import { getDownloadClient } from '@test/get-download-client';

import { DOWNLOAD_CLIENTS, type DownloadServer } from './download-servers';
import { waitForDownload, waitForState } from './wait-for-download';

describe.each(DOWNLOAD_CLIENTS)('$definition.displayName', ({ definition, startServer }) => {
  let server: DownloadServer;
  let client: DownloadClient;

  async function addRunningDownload() {
    const download = await server.addUnfinishedDownload();
    await waitForState(client, download.id, 'downloading');
    return download;
  }

  beforeAll(async () => {
    server = await startServer();
    client = getDownloadClient(createNodeAdapter(definition, server));
  });
  afterEach(() => client.resumeAllDownloads());
  afterAll(() => server.stop());

  test('is recognised without its credential', async () => {
    expect(await definition.probeIdentity(createNodeHttpClient(server))).toEqual({});
  });

  test('reports its version', async () => {
    const adapter = createNodeAdapter(definition, server);

    expect(await adapter.testConnection()).toEqual({ version: expect.stringMatching(/^\d+\.\d+\S*$/) });
  });

  test('refuses a wrong credential', async () => {
    const credentials = mapValues(server.credentials, () => 'wrong');
    const adapter = createNodeAdapter(definition, { url: server.url, credentials });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
    await expect(getDownloadClient(adapter).listDownloads()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test("lists a download under a library manager's id", async () => {
    const { id, name } = await server.addUnfinishedDownload();

    expect(await waitForState(client, id, 'downloading')).toMatchObject({ title: name });
  });

  test('pauses only the chosen download', async () => {
    const [otherDownload, { id }] = [await addRunningDownload(), await addRunningDownload()];

    await client.pauseDownload({ downloadId: id });

    await waitForState(client, id, 'paused');
    expect(await server.findDownload(id)).toMatchObject({ isPaused: true });
    expect(await server.findDownload(otherDownload.id)).toMatchObject({ isPaused: false });
  });

  test('pauses all downloads', async () => {
    const { id } = await addRunningDownload();

    await client.pauseAllDownloads();

    await waitForState(client, id, 'paused');
    expect(await server.findDownload(id)).toMatchObject({ isPaused: true });
  });

  test('resumes only the chosen download', async () => {
    const [{ id }, otherDownload] = [await addRunningDownload(), await addRunningDownload()];
    await client.pauseAllDownloads();
    await waitForState(client, id, 'paused');
    await waitForState(client, otherDownload.id, 'paused');

    await client.resumeDownload({ downloadId: id });

    await waitForState(client, id, 'downloading');
    expect(await server.findDownload(id)).toMatchObject({ isPaused: false });
    expect(await server.findDownload(otherDownload.id)).toMatchObject({ isPaused: true });
  });

  test('resumes all downloads, also one that was paused by itself', async () => {
    const { id } = await addRunningDownload();
    await client.pauseDownload({ downloadId: id });
    await waitForState(client, id, 'paused');
    await client.pauseAllDownloads();

    await client.resumeAllDownloads();

    await waitForState(client, id, 'downloading');
    expect(await server.findDownload(id)).toMatchObject({ isPaused: false });
  });

  test('removes a download', async () => {
    const { id } = await addRunningDownload();

    await client.removeDownload({ downloadId: id });

    await waitForDownload(client, id, (download) => download === undefined);
    expect(await server.findDownload(id)).toBeUndefined();
  });

  test('sets a speed limit', async () => {
    await client.setSpeedLimit({ speedLimitBps: 2e6 });

    // Some clients store whole KiB.
    expect((await client.getStatus()).speedLimitBps).toBeCloseTo(2e6, -4);
  });

  test('removes a speed limit', async () => {
    await client.setSpeedLimit({ speedLimitBps: 2e6 });

    await client.setSpeedLimit({});

    expect((await client.getStatus()).speedLimitBps).toBeUndefined();
  });
});
