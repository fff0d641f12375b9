import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import getPort from 'get-port';
import { z } from 'zod';

import { createServerDirectory, startServerProcess } from './server-process';
import { type TorrentFixture, writePresentContent } from './torrent-fixture';
import { hasStarted, type ServerTorrent, TORRENT_SERVER_CREDENTIALS, type TorrentServer } from './torrent-server';
import { waitUntil } from './wait-until';

const SESSION_ID_HEADER = 'x-transmission-session-id';
const STOPPED_STATUS = 0;
const CHECKING_STATUSES = [1, 2];

const successSchema = z.object({ result: z.literal('success'), arguments: z.unknown() });
const torrentListSchema = z.object({ torrents: z.array(z.object({ percentDone: z.number(), status: z.number() })) });

const FIXED_SETTINGS = {
  'bind-address-ipv4': '127.0.0.1',
  'bind-address-ipv6': '::1',
  'dht-enabled': false,
  'download-queue-enabled': false,
  'lpd-enabled': false,
  'pex-enabled': false,
  'port-forwarding-enabled': false,
  'rename-partial-files': false,
  'rpc-bind-address': '127.0.0.1',
  'rpc-password': TORRENT_SERVER_CREDENTIALS.password,
  'rpc-username': TORRENT_SERVER_CREDENTIALS.username,
  'utp-enabled': false,
};

async function callMethod(url: string, method: string, methodArguments: object): Promise<unknown> {
  const { username, password } = TORRENT_SERVER_CREDENTIALS;
  const authorization = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
  const rpcUrl = `${url}/transmission/rpc`;
  const sessionResponse = await fetch(rpcUrl, { headers: { authorization } });
  const response = await fetch(rpcUrl, {
    method: 'POST',
    headers: { authorization, [SESSION_ID_HEADER]: sessionResponse.headers.get(SESSION_ID_HEADER) ?? '' },
    body: JSON.stringify({ method, arguments: methodArguments }),
  });
  return successSchema.parse(await response.json(), { reportInput: true }).arguments;
}

/** Requires the `transmission-daemon` command. `settings` overrides entries of its settings.json. */
export async function startTransmission(settings: Record<string, unknown> = {}): Promise<TorrentServer> {
  const directory = await createServerDirectory('transmission');
  const downloadDirectory = join(directory, 'downloads');
  const port = await getPort();
  await mkdir(downloadDirectory);
  await writeFile(
    join(directory, 'settings.json'),
    JSON.stringify({
      ...FIXED_SETTINGS,
      'download-dir': downloadDirectory,
      'peer-port': await getPort(),
      'rpc-authentication-required': true,
      'rpc-port': port,
      ...settings,
    }),
  );

  const serverProcess = await startServerProcess({
    command: 'transmission-daemon',
    commandArguments: ['--foreground', '--config-dir', directory],
    port,
    directory,
  });
  const url = `http://127.0.0.1:${port}`;

  async function findTorrent(infoHash: string): Promise<ServerTorrent | undefined> {
    const result = await callMethod(url, 'torrent-get', { ids: [infoHash], fields: ['percentDone', 'status'] });
    const [torrent] = torrentListSchema.parse(result).torrents;
    return (
      torrent && {
        progress: torrent.percentDone,
        isPaused: torrent.status === STOPPED_STATUS,
        isChecking: CHECKING_STATUSES.includes(torrent.status),
      }
    );
  }

  async function addTorrent(fixture: TorrentFixture): Promise<void> {
    await writePresentContent(fixture, downloadDirectory);
    await callMethod(url, 'torrent-add', { metainfo: fixture.metainfo.toString('base64') });
    await waitUntil(
      () => findTorrent(fixture.infoHash),
      (torrent) => hasStarted(fixture, torrent),
    );
  }

  return { ...serverProcess, url, credentials: TORRENT_SERVER_CREDENTIALS, downloadDirectory, addTorrent, findTorrent };
}
