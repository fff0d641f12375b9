import { z } from 'zod';

import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { parseJson } from '../../parsing/parse-json';
import { createAuthenticatedSender, type RpcExchange } from './authentication';
import { rpcResultSchema, sessionSchema, TORRENT_FIELDS, type TorrentList, torrentListSchema } from './schemas';

const sessionResponseSchema = z.object({ arguments: sessionSchema });
const torrentResponseSchema = z.object({ arguments: torrentListSchema });

export interface TransmissionApi {
  getVersion(): Promise<string | undefined>;
  /** Without `ids`, returns every torrent. */
  getTorrents(ids?: 'recently-active'): Promise<TorrentList & Pick<RpcExchange, 'sessionId'>>;
  stopTorrent(infoHash: string): Promise<void>;
  startTorrent(infoHash: string): Promise<void>;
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

  return {
    async getVersion() {
      const { response } = await callMethod('session-get', { fields: ['version'] });
      // The build's revision follows the number: "4.0.6 (38c164933e)".
      return parseJson(sessionResponseSchema, response).arguments.version?.split(' ')[0];
    },
    async getTorrents(ids) {
      const { response, sessionId } = await callMethod('torrent-get', { ids, fields: TORRENT_FIELDS, format: 'table' });
      return { ...parseJson(torrentResponseSchema, response).arguments, sessionId };
    },
    async stopTorrent(infoHash) {
      await callMethod('torrent-stop', { ids: [infoHash] });
    },
    async startTorrent(infoHash) {
      await callMethod('torrent-start', { ids: [infoHash] });
    },
    async removeTorrent(infoHash, shouldDeleteFiles) {
      await callMethod('torrent-remove', { ids: [infoHash], 'delete-local-data': shouldDeleteFiles });
    },
  };
}
