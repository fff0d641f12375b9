import { nzbgetDefinition } from '@media-control/services/adapters/nzbget/definition';
import type { Credentials, ServiceDefinition } from '@media-control/services/model/service-definition';

import { createNzbFixture } from './nzb-fixture';
import { type NzbgetServer, startNzbget } from './start-nzbget';
import { TORRENT_CLIENTS } from './torrent-clients';
import { createTorrentFixture } from './torrent-fixture';
import type { TorrentServer } from './torrent-server';

/** A real download client, whatever its protocol. */
export interface DownloadServer {
  url: string;
  credentials: Credentials;
  /** Adds a download that outlasts a test. `id` is the one that a library manager would know it by. */
  addUnfinishedDownload: () => Promise<{ id: string; name: string }>;
  findDownload: (id: string) => Promise<{ isPaused: boolean } | undefined>;
  stop: () => Promise<void>;
}

function adaptTorrentServer(server: TorrentServer<Credentials>): DownloadServer {
  return {
    ...server,
    findDownload: server.findTorrent,
    addUnfinishedDownload: async () => {
      const torrent = createTorrentFixture();
      await server.addTorrent(torrent);
      return { id: torrent.infoHash, name: torrent.name };
    },
  };
}

function adaptNzbgetServer(server: NzbgetServer): DownloadServer {
  return {
    ...server,
    findDownload: server.findQueuedJob,
    addUnfinishedDownload: async () => {
      const nzb = createNzbFixture();
      await server.addJob(nzb);
      return { id: nzb.downloadId, name: nzb.name };
    },
  };
}

export const DOWNLOAD_CLIENTS: { definition: ServiceDefinition; startServer: () => Promise<DownloadServer> }[] = [
  ...TORRENT_CLIENTS.map(({ definition, startServer }) => ({
    definition,
    startServer: async () => adaptTorrentServer(await startServer()),
  })),
  { definition: nzbgetDefinition, startServer: async () => adaptNzbgetServer(await startNzbget()) },
];
