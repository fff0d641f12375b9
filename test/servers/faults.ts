import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createNzbFixture } from './nzb-fixture';
import type { ServerGroup } from './server-group';
import type { NzbgetServer } from './start-nzbget';
import { startWebSeed } from './start-web-seed';
import { createTorrentFixture } from './torrent-fixture';
import type { TorrentServer } from './torrent-server';
import { waitUntil } from './wait-until';

// Each exported function causes a real fault on a server and returns the id of the affected download.

const runCommand = promisify(execFile);

async function mountSmallDisk(directory: string): Promise<{ stop: () => Promise<void> }> {
  await runCommand('mount', ['--types', 'tmpfs', '--options', 'size=2m', 'tmpfs', directory]);
  return {
    stop: async () => {
      await runCommand('umount', ['--lazy', directory]);
    },
  };
}

export async function causeNoSeeds(server: TorrentServer<unknown>): Promise<string> {
  const torrent = createTorrentFixture({ progress: 0.4 });
  await server.addTorrent(torrent);
  return torrent.infoHash;
}

export async function causeMissingFiles(server: TorrentServer<unknown>): Promise<string> {
  const torrent = createTorrentFixture({ progress: 1 });
  await server.addTorrent(torrent);
  await rm(join(server.downloadDirectory, torrent.name));
  // A client notices the loss only when it starts.
  await server.restart();
  await waitUntil(
    () => server.findTorrent(torrent.infoHash),
    (serverTorrent) => serverTorrent?.isChecking === false,
  );
  return torrent.infoHash;
}

/** Replaces the server's download directory with a 2 MiB disk, and feeds it a larger torrent. */
export async function causeFullDisk(server: TorrentServer<unknown>, { addServer }: ServerGroup): Promise<string> {
  await addServer(mountSmallDisk(server.downloadDirectory));
  const { torrent, removeSpeedLimit } = await addServer(startWebSeed({ progress: 0 }));
  await server.addTorrent(torrent);
  removeSpeedLimit();
  return torrent.infoHash;
}

export async function causeMissingArticles(server: NzbgetServer): Promise<string> {
  const nzb = createNzbFixture({ articleCount: 10, missingArticleCount: 6 });
  await server.addJob(nzb);
  await waitUntil(async () => (await server.findQueuedJob(nzb.downloadId)) === undefined);
  return nzb.downloadId;
}
