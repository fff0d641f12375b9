import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { type RunningFakeServices, startFakeServices } from '../fake-services/start-fake-services';
import { runQuery } from './run-query';

let fakeServices: RunningFakeServices;

beforeEach(async () => {
  fakeServices = await startFakeServices();
});
afterEach(() => fakeServices.stop());

async function queryQbittorrent(...methodArguments: string[]) {
  const { url, credentials } = fakeServices.services.qbittorrent;
  const { output, exitCode } = await runQuery(['qbittorrent', url, ...methodArguments], JSON.stringify(credentials));
  return { json: JSON.parse(output) as unknown, exitCode };
}

test('prints the result of testConnection', async () => {
  expect(await queryQbittorrent('testConnection')).toEqual({ json: { version: '5.1.0' }, exitCode: 0 });
});

test("prints the result of a capability's method", async () => {
  const { json } = await queryQbittorrent('downloadClient.listDownloads');

  expect(json).toHaveLength(fakeServices.state.torrents.length);
});

test('passes JSON to the method', async () => {
  const [torrent] = fakeServices.state.torrents;

  await queryQbittorrent('downloadClient.pauseDownload', JSON.stringify({ downloadId: torrent?.hash }));

  expect(torrent?.isStopped).toBe(true);
});

test('prints null for a method without a result', async () => {
  expect(await queryQbittorrent('downloadClient.pauseDownload', '{"downloadId":"a1"}')).toEqual({
    json: null,
    exitCode: 0,
  });
});

test.each(['listDownloads', 'libraryManager.listTitles', 'downloadClient.toString'])(
  'lists the valid methods for the METHOD %s',
  async (methodName) => {
    expect(await queryQbittorrent(methodName)).toEqual({
      json: {
        error: { kind: 'usage', message: expect.stringContaining('testConnection, downloadClient.listDownloads') },
      },
      exitCode: 1,
    });
  },
);

test('the command prints a failure to standard output and exits with 1', async () => {
  const commandArguments = ['radarr', fakeServices.services.radarr.url, 'testConnection'];

  const command = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', require.resolve('./main'), ...commandArguments],
    {
      env: { ...process.env, SERVICE_CREDENTIALS: '{"apiKey":"wrong"}' },
    },
  );

  await expect(command).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/^\{"error":\{"kind":"unauthorised"/),
  });
}, 60_000);
