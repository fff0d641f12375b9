import { z } from '@media-control/tree-shaken/zod';

import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { parseJson } from '../../parsing/parse-json';
import { createAuthenticatedSender, type RpcExchange } from './authentication';
import {
  rpcResultSchema,
  type Session,
  sessionSchema,
  TORRENT_FIELDS,
  type TorrentList,
  torrentListSchema,
} from './schemas';

const sessionResponseSchema = z.object({ arguments: sessionSchema });
const torrentResponseSchema = z.object({ arguments: torrentListSchema });
const addResponseSchema = z.object({
  arguments: z.object({ 'torrent-added': z.object({ hashString: z.string() }).optional() }),
});

type TorrentAction = 'start' | 'stop' | 'verify' | 'reannounce';

export interface TransmissionApi {
  getVersion(): Promise<string | undefined>;
  getSession(fields: (keyof Session)[]): Promise<Session>;
  setSession(settings: Session): Promise<void>;
  /** Without `ids`, returns every torrent. */
  getTorrents(ids?: 'recently-active'): Promise<TorrentList & Pick<RpcExchange, 'sessionId'>>;
  /** Returns the new torrent's info hash. */
  addTorrent(link: string): Promise<string>;
  runAction(action: TorrentAction, infoHashes: string[]): Promise<void>;
  getLabels(infoHash: string): Promise<string[]>;
  setLabels(infoHash: string, labels: string[]): Promise<void>;
  removeTorrent(infoHash: string, shouldDeleteFiles: boolean): Promise<void>;
}

/** Uses the original RPC protocol, which every version accepts; JSON-RPC 2.0 needs version 4.1. */
export function createTransmissionApi(context: AdapterContext): TransmissionApi {
  const sendRequest = createAuthenticatedSender(context);

  async function callMethod(method: string, methodArguments: object): Promise<RpcExchange> {
    const exchange = await sendRequest({ method, arguments: methodArguments });
    const { result } = parseJson(rpcResultSchema, exchange.response);
    if (result !== 'success') {
      throw new ServiceError('rejected', `${method} failed: ${result}`);
    }
    return exchange;
  }

  async function getSession(fields: (keyof Session)[]): Promise<Session> {
    const { response } = await callMethod('session-get', { fields });
    return parseJson(sessionResponseSchema, response).arguments;
  }

  return {
    getSession,
    async setSession(settings) {
      await callMethod('session-set', settings);
    },
    async getVersion() {
      const { version } = await getSession(['version']);
      // The build's revision follows the number: "4.0.6 (38c164933e)".
      return version?.split(' ')[0];
    },
    async getTorrents(ids) {
      const { response, sessionId } = await callMethod('torrent-get', { ids, fields: TORRENT_FIELDS, format: 'table' });
      return { ...parseJson(torrentResponseSchema, response).arguments, sessionId };
    },
    async addTorrent(link) {
      const { response } = await callMethod('torrent-add', { filename: link });
      const addedTorrent = parseJson(addResponseSchema, response).arguments['torrent-added'];
      if (!addedTorrent) {
        throw new ServiceError('rejected', 'torrent-add found a duplicate', { reason: 'alreadyAdded' });
      }
      return addedTorrent.hashString;
    },
    async runAction(action, infoHashes) {
      if (infoHashes.length > 0) {
        await callMethod(`torrent-${action}`, { ids: infoHashes });
      }
    },
    async getLabels(infoHash) {
      const { response } = await callMethod('torrent-get', { ids: [infoHash], fields: ['id', 'hashString', 'labels'] });
      return parseJson(torrentResponseSchema, response).arguments.torrents[0]?.labels ?? [];
    },
    async setLabels(infoHash, labels) {
      await callMethod('torrent-set', { ids: [infoHash], labels });
    },
    async removeTorrent(infoHash, shouldDeleteFiles) {
      await callMethod('torrent-remove', { ids: [infoHash], 'delete-local-data': shouldDeleteFiles });
    },
  };
}
