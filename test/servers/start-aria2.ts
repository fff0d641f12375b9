import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import getPort from 'get-port';
import { z } from 'zod';

import { callJsonRpc } from './call-json-rpc';
import { createServerDirectory, startServerProcess } from './server-process';
import { type TorrentFixture, writePresentContent } from './torrent-fixture';
import { hasStarted, type ServerTorrent, type TorrentServer } from './torrent-server';
import { waitUntil } from './wait-until';

const RPC_SECRET = 'se:cret&+%';

const FIXED_ARGUMENTS = [
  '--no-conf',
  '--bt-enable-lpd=false',
  '--check-integrity',
  '--disable-ipv6',
  '--enable-dht=false',
  '--enable-peer-exchange=false',
  '--enable-rpc',
  '--file-allocation=none',
  '--interface=127.0.0.1',
  '--max-concurrent-downloads=100',
  `--rpc-secret=${RPC_SECRET}`,
  '--seed-ratio=0',
];

const taskListSchema = z.array(
  z.object({
    infoHash: z.string().optional(),
    status: z.string(),
    completedLength: z.coerce.number(),
    totalLength: z.coerce.number(),
    verifiedLength: z.string().optional(),
    verifyIntegrityPending: z.string().optional(),
  }),
);

/** Requires the `aria2c` command. */
export async function startAria2(): Promise<TorrentServer<{ token: string }>> {
  const directory = await createServerDirectory('aria2');
  const downloadDirectory = join(directory, 'downloads');
  const port = await getPort();
  await mkdir(downloadDirectory);

  const serverProcess = await startServerProcess({
    command: 'aria2c',
    commandArguments: [
      ...FIXED_ARGUMENTS,
      `--dir=${downloadDirectory}`,
      `--listen-port=${await getPort()}`,
      `--rpc-listen-port=${port}`,
    ],
    port,
    directory,
  });
  const url = `http://127.0.0.1:${port}`;

  async function callMethod(method: string, ...params: unknown[]): Promise<unknown> {
    return (await callJsonRpc(`${url}/jsonrpc`, method, [`token:${RPC_SECRET}`, ...params])).result;
  }

  async function findTorrent(infoHash: string): Promise<ServerTorrent | undefined> {
    const lists = [await callMethod('aria2.tellActive'), await callMethod('aria2.tellWaiting', 0, 100)];
    const task = lists
      .flatMap((list) => taskListSchema.parse(list))
      .find((candidate) => candidate.infoHash === infoHash);
    return (
      task && {
        progress: task.completedLength / task.totalLength,
        isPaused: task.status === 'paused',
        isChecking: task.verifiedLength !== undefined || task.verifyIntegrityPending !== undefined,
      }
    );
  }

  async function addTorrent(fixture: TorrentFixture): Promise<void> {
    await writePresentContent(fixture, downloadDirectory);
    await callMethod('aria2.addTorrent', fixture.metainfo.toString('base64'));
    await waitUntil(
      () => findTorrent(fixture.infoHash),
      (torrent) => hasStarted(fixture, torrent),
    );
  }

  return { ...serverProcess, url, credentials: { token: RPC_SECRET }, downloadDirectory, addTorrent, findTorrent };
}
