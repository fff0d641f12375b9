import type { z } from '@media-control/tree-shaken/zod';

import type { HttpClient } from '../../http/http-client';
import { type ClassifyFault, createJsonRpcClient, type JsonRpcClient, parseJsonRpcResult } from '../../http/json-rpc';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';

const RPC_PATH = '/jsonrpc';

// The add-only and the restricted user get this fault for a method that they may not call.
const ACCESS_DENIED_CODE = 401;

interface NzbgetRpcClient extends JsonRpcClient {
  /**
   * Calls a read-only method with GET. NZBGet leaves the body of a POST that it answers with 401 unread,
   * which fails the next request on that connection.
   */
  readMethod<Result>(resultSchema: z.ZodType<Result>, method: string): Promise<Result>;
}

const classifyFault: ClassifyFault = ({ code }) => ({ kind: code === ACCESS_DENIED_CODE ? 'forbidden' : 'rejected' });

/** NZBGet's own refusal is a Basic challenge without a body, which on other services would mean a proxy. */
function isOwnChallenge({ status, headers, text }: HttpResponse): boolean {
  const challenge = headers.get('www-authenticate');
  // With the option FormAuth, NZBGet can leave out the challenge.
  return status === 401 && text === '' && (challenge === null || challenge.includes('realm="NZBGet"'));
}

export function createRpcClient(http: HttpClient): NzbgetRpcClient {
  function refineError(error: ServiceError, response: HttpResponse): ServiceError {
    const { path, status } = response;
    if (isOwnChallenge(response)) {
      const reason = http.isAuthorizationHeaderInUse ? 'authorizationHeaderInUse' : undefined;
      return new ServiceError('unauthorised', `${path} requires another credential`, { status, reason });
    }
    return error.kind === 'unauthorised'
      ? new ServiceError('proxyLogin', `${path} answered ${status}, but not as NZBGet does`, { status })
      : error;
  }

  const rpcHttp = http.withDefaults({ refineError });

  return {
    ...createJsonRpcClient(rpcHttp, { path: RPC_PATH, classifyFault }),
    async readMethod(resultSchema, method) {
      const response = await rpcHttp.sendRequest({ path: `${RPC_PATH}/${method}` });
      return parseJsonRpcResult(resultSchema, response, { method, classifyFault });
    },
  };
}
