import type { QueryParameters } from '../../http/query-string';
import type { AdapterContext } from '../../model/service-definition';
import { parseJson } from '../../parsing/parse-json';
import { createAuthenticatedSender } from './authentication';
import { API_VERSION_PATH, parseVersion } from './identity';
import { type MainData, mainDataSchema } from './schemas';

// API 2.11 (qBittorrent 5.0) renamed pause and resume to stop and start.
const STOP_START_API_MINOR_VERSION = 11;

export interface QbittorrentApi {
  getVersion(): Promise<string>;
  /** Returns the changes since the response `responseId`, or everything when the session does not know that id. */
  getMainData(responseId: number): Promise<MainData>;
  stopTorrent(infoHash: string): Promise<void>;
  startTorrent(infoHash: string): Promise<void>;
  deleteTorrent(infoHash: string, shouldDeleteFiles: boolean): Promise<void>;
}

export function createQbittorrentApi(context: AdapterContext): QbittorrentApi {
  const sendRequest = createAuthenticatedSender(context);

  // Not cached, because the server can be upgraded while the adapter is in use.
  async function hasStopAndStart(): Promise<boolean> {
    const apiVersion = parseVersion(await sendRequest({ path: API_VERSION_PATH }));
    const [major = 0, minor = 0] = apiVersion.split('.').map(Number);
    return major > 2 || minor >= STOP_START_API_MINOR_VERSION;
  }

  async function sendTorrentAction(action: string, form: QueryParameters): Promise<void> {
    await sendRequest({ method: 'POST', path: `/api/v2/torrents/${action}`, form });
  }

  return {
    getVersion: async () => parseVersion(await sendRequest({ path: '/api/v2/app/version' })),
    getMainData: async (responseId) =>
      parseJson(mainDataSchema, await sendRequest({ path: '/api/v2/sync/maindata', query: { rid: responseId } })),
    stopTorrent: async (infoHash) =>
      sendTorrentAction((await hasStopAndStart()) ? 'stop' : 'pause', { hashes: infoHash }),
    startTorrent: async (infoHash) =>
      sendTorrentAction((await hasStopAndStart()) ? 'start' : 'resume', { hashes: infoHash }),
    deleteTorrent: (infoHash, shouldDeleteFiles) =>
      sendTorrentAction('delete', { hashes: infoHash, deleteFiles: shouldDeleteFiles }),
  };
}
