import type { QueryParameters } from '../../http/query-string';
import type { NewDownload } from '../../model/download-client';
import type { AdapterContext } from '../../model/service-definition';
import { parseJson } from '../../parsing/parse-json';
import { createAuthenticatedSender } from './authentication';
import { API_VERSION_PATH, parseVersion } from './identity';
import { categoriesSchema, type LogEntry, logSchema, type MainData, mainDataSchema } from './schemas';

// API 2.11 (qBittorrent 5.0) renamed pause and resume to stop and start.
const STOP_START_API_MINOR_VERSION = 11;

export interface QbittorrentApi {
  getVersion(): Promise<string>;
  /** Returns the changes since the response `responseId`, or everything when the session does not know that id. */
  getMainData(responseId: number): Promise<MainData>;
  /** Returns the log's warnings and critical messages after the entry `lastKnownId`, oldest first. */
  listWarnings(lastKnownId?: number): Promise<LogEntry[]>;
  listCategories(): Promise<string[]>;
  /** Changes the normal or the alternative limit, whichever is in effect. 0 removes it. */
  setDownloadLimit(limitBps: number): Promise<void>;
  /** Returns whether the server accepted the link. */
  addTorrent(download: NewDownload): Promise<boolean>;
  stopTorrents(infoHashes: string[]): Promise<void>;
  startTorrents(infoHashes: string[]): Promise<void>;
  setCategory(infoHash: string, category: string): Promise<void>;
  reannounceTorrent(infoHash: string): Promise<void>;
  recheckTorrent(infoHash: string): Promise<void>;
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
    async listWarnings(lastKnownId = -1) {
      const query = { normal: false, info: false, last_known_id: lastKnownId };
      return parseJson(logSchema, await sendRequest({ path: '/api/v2/log/main', query }));
    },
    listCategories: async () =>
      Object.keys(parseJson(categoriesSchema, await sendRequest({ path: '/api/v2/torrents/categories' }))),
    async setDownloadLimit(limitBps) {
      await sendRequest({ method: 'POST', path: '/api/v2/transfer/setDownloadLimit', form: { limit: limitBps } });
    },
    async addTorrent({ link, category }) {
      // A refusal is 200 "Fails." up to version 5.1, and 409 from 5.2.
      const response = await sendRequest({
        method: 'POST',
        path: '/api/v2/torrents/add',
        form: { urls: link, category },
        requiresResponseBody: true,
        isExpectedResponse: ({ status }) => status === 409,
      });
      return response.status !== 409 && response.text !== 'Fails.';
    },
    async stopTorrents(infoHashes) {
      if (infoHashes.length > 0) {
        await sendTorrentAction((await hasStopAndStart()) ? 'stop' : 'pause', { hashes: infoHashes.join('|') });
      }
    },
    async startTorrents(infoHashes) {
      if (infoHashes.length > 0) {
        await sendTorrentAction((await hasStopAndStart()) ? 'start' : 'resume', { hashes: infoHashes.join('|') });
      }
    },
    setCategory: (infoHash, category) => sendTorrentAction('setCategory', { hashes: infoHash, category }),
    reannounceTorrent: (infoHash) => sendTorrentAction('reannounce', { hashes: infoHash }),
    recheckTorrent: (infoHash) => sendTorrentAction('recheck', { hashes: infoHash }),
    deleteTorrent: (infoHash, shouldDeleteFiles) =>
      sendTorrentAction('delete', { hashes: infoHash, deleteFiles: shouldDeleteFiles }),
  };
}
