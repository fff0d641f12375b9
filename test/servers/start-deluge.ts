import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import getPort from 'get-port';
import { z } from 'zod';

import { callJsonRpc } from './call-json-rpc';
import { createServerDirectory, type ServerProcess, startServerProcess } from './server-process';
import { type TorrentFixture, writePresentContent } from './torrent-fixture';
import { hasStarted, type ServerTorrent, TORRENT_SERVER_CREDENTIALS, type TorrentServer } from './torrent-server';
import { waitUntil } from './wait-until';

const WEB_PASSWORD = TORRENT_SERVER_CREDENTIALS.password;
const PASSWORD_SALT = 'salt';
const DAEMON_ACCOUNT = ['localclient', 'daemon-password'];
const ADMIN_LEVEL = 10;

const FIXED_SETTINGS = {
  dht: false,
  enabled_plugins: ['Label'],
  listen_interface: '127.0.0.1',
  lsd: false,
  max_active_downloading: -1,
  max_active_limit: -1,
  max_active_seeding: -1,
  natpmp: false,
  new_release_check: false,
  send_info: false,
  upnp: false,
  utpex: false,
};

const torrentMapSchema = z.record(z.string(), z.object({ progress: z.number(), state: z.string() }));

async function startDaemon(directory: string, downloadDirectory: string, port: number): Promise<ServerProcess> {
  await writeFile(join(directory, 'auth'), `${DAEMON_ACCOUNT.join(':')}:${ADMIN_LEVEL}\n`);
  await writeFile(
    join(directory, 'core.conf'),
    JSON.stringify({ ...FIXED_SETTINGS, download_location: downloadDirectory }),
  );
  return startServerProcess({
    command: 'deluged',
    commandArguments: ['--do-not-daemonize', `--config=${directory}`, '--ui-interface=127.0.0.1', `--port=${port}`],
    port,
    directory,
  });
}

async function startWebInterface(port: number, daemonPort: number): Promise<ServerProcess> {
  const directory = await createServerDirectory('deluge-web');
  const passwordHash = createHash('sha1')
    .update(PASSWORD_SALT + WEB_PASSWORD)
    .digest('hex');
  const hosts = [['host-1', '127.0.0.1', daemonPort, ...DAEMON_ACCOUNT]];
  await writeFile(join(directory, 'hostlist.conf'), JSON.stringify({ hosts }));
  await writeFile(join(directory, 'web.conf'), JSON.stringify({ pwd_salt: PASSWORD_SALT, pwd_sha1: passwordHash }));
  return startServerProcess({
    command: 'deluge-web',
    commandArguments: ['--do-not-daemonize', `--config=${directory}`, '--interface=127.0.0.1', `--port=${port}`],
    port,
    directory,
  });
}

function createDaemonCaller(rpcUrl: string): (method: string, ...params: unknown[]) => Promise<unknown> {
  let cookie: string | undefined;

  return async (method, ...params) => {
    cookie ??= (await callJsonRpc(rpcUrl, 'auth.login', [WEB_PASSWORD])).headers.get('set-cookie')?.split(';')[0] ?? '';
    if ((await callJsonRpc(rpcUrl, 'web.connected', [], { cookie })).result === false) {
      await callJsonRpc(rpcUrl, 'web.connect', ['host-1'], { cookie });
    }
    return (await callJsonRpc(rpcUrl, method, params, { cookie })).result;
  };
}

/** Requires the `deluged` and `deluge-web` commands. The web interface starts unconnected; `restart` restarts the daemon. */
export async function startDeluge(): Promise<TorrentServer<{ password: string }>> {
  const directory = await createServerDirectory('deluged');
  const downloadDirectory = join(directory, 'downloads');
  const [webPort, daemonPort] = [await getPort(), await getPort()];
  await mkdir(downloadDirectory);

  const [daemon, webInterface] = await Promise.all([
    startDaemon(directory, downloadDirectory, daemonPort),
    startWebInterface(webPort, daemonPort),
  ]);
  const url = `http://127.0.0.1:${webPort}`;
  const callDaemon = createDaemonCaller(`${url}/json`);

  async function findTorrent(infoHash: string): Promise<ServerTorrent | undefined> {
    const torrent = torrentMapSchema.parse(await callDaemon('core.get_torrents_status', {}, ['progress', 'state']))[
      infoHash
    ];
    return (
      torrent && {
        progress: torrent.progress / 100,
        isPaused: torrent.state === 'Paused',
        isChecking: torrent.state === 'Checking',
      }
    );
  }

  async function addTorrent(fixture: TorrentFixture): Promise<void> {
    await writePresentContent(fixture, downloadDirectory);
    await callDaemon('core.add_torrent_file', 'fixture.torrent', fixture.metainfo.toString('base64'), {});
    await waitUntil(
      () => findTorrent(fixture.infoHash),
      (torrent) => hasStarted(fixture, torrent),
    );
  }

  async function stopDeluge(): Promise<void> {
    await Promise.all([daemon.stop(), webInterface.stop()]);
  }

  return {
    url,
    credentials: { password: WEB_PASSWORD },
    downloadDirectory,
    addTorrent,
    findTorrent,
    restart: daemon.restart,
    stop: stopDeluge,
  };
}
