import { aria2Definition } from '@media-control/services/adapters/aria2/definition';
import { delugeDefinition } from '@media-control/services/adapters/deluge/definition';
import { qbittorrentDefinition } from '@media-control/services/adapters/qbittorrent/definition';
import { transmissionDefinition } from '@media-control/services/adapters/transmission/definition';
import type { Credentials, ServiceDefinition } from '@media-control/services/model/service-definition';

import { startAria2 } from './start-aria2';
import { startDeluge } from './start-deluge';
import { startQbittorrent } from './start-qbittorrent';
import { startTransmission } from './start-transmission';
import type { TorrentServer } from './torrent-server';

export interface TorrentClient {
  definition: ServiceDefinition;
  startServer: () => Promise<TorrentServer<Credentials>>;
}

/** The clients that also run the slow suites: proxies, restarts and faults. */
export const REFERENCE_TORRENT_CLIENTS = [
  { definition: qbittorrentDefinition, startServer: startQbittorrent },
  { definition: transmissionDefinition, startServer: startTransmission },
];

export const TORRENT_CLIENTS: TorrentClient[] = [
  ...REFERENCE_TORRENT_CLIENTS,
  { definition: delugeDefinition, startServer: startDeluge },
  { definition: aria2Definition, startServer: startAria2 },
];
