import type { BasicCredentials } from '@media-control/services/http/basic-auth';

import type { ServerProcess } from './server-process';
import type { TorrentFixture } from './torrent-fixture';

/** The password has the characters that form encoding and Basic authentication can get wrong. */
export const TORRENT_SERVER_CREDENTIALS: BasicCredentials = { username: 'owner', password: 'pä ss&wörd=+%:密' };

export interface ServerTorrent {
  progress: number;
  isPaused: boolean;
  isChecking: boolean;
}

/** A real torrent client. Its methods use the client's API directly, so that they can check an adapter. */
export interface TorrentServer<ServerCredentials = BasicCredentials> extends ServerProcess {
  url: string;
  credentials: ServerCredentials;
  downloadDirectory: string;
  /** Resolves when the client has checked the data on disk and started the torrent. */
  addTorrent: (torrent: TorrentFixture) => Promise<void>;
  findTorrent: (infoHash: string) => Promise<ServerTorrent | undefined>;
}

export function hasStarted({ content, presentContent }: TorrentFixture, torrent?: ServerTorrent): boolean {
  if (!torrent || torrent.isPaused || torrent.isChecking) {
    return false;
  }
  // Transmission truncates progress to four decimal places.
  return torrent.progress > presentContent.length / content.length - 0.001;
}
