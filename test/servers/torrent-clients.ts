import { qbittorrentDefinition } from '@media-control/services/adapters/qbittorrent/definition';
import { transmissionDefinition } from '@media-control/services/adapters/transmission/definition';

import { startQbittorrent } from './start-qbittorrent';
import { startTransmission } from './start-transmission';

/** The clients that the shared suites run on. */
export const TORRENT_CLIENTS = [
  { definition: qbittorrentDefinition, startServer: startQbittorrent },
  { definition: transmissionDefinition, startServer: startTransmission },
];
