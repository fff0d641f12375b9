import { z } from '@media-control/tree-shaken/zod';
import { attempt } from 'es-toolkit/util/attempt';

import { parseJson } from '../parsing/parse-json';
import type { HttpClient } from './http-client';
import type { HttpResponse } from './response-failure';
import { ServiceError, type ServiceErrorKind, type ServiceErrorReason } from './service-error';

export const faultSchema = z.object({ code: z.number(), message: z.string() });
const faultReplySchema = z.object({ error: faultSchema });

type JsonRpcFault = z.infer<typeof faultSchema>;

export type ClassifyFault = (fault: JsonRpcFault) => { kind: ServiceErrorKind; reason?: ServiceErrorReason };

export interface JsonRpcEndpoint {
  path: string;
  classifyFault: ClassifyFault;
}

/** Parameters are positional. A fault rejects with the `ServiceError` that the endpoint classifies it as. */
export interface JsonRpcClient {
  callMethod<Result>(resultSchema: z.ZodType<Result>, method: string, params?: unknown[]): Promise<Result>;
  /** Like `callMethod`, for a caller that also needs the response's headers. */
  sendCall<Result>(
    resultSchema: z.ZodType<Result>,
    method: string,
    params?: unknown[],
  ): Promise<{ result: Result; response: HttpResponse }>;
}

/** A server may send a fault with an HTTP error status. Any other body with such a status is an HTTP failure. */
function isFaultWithErrorStatus(response: HttpResponse): boolean {
  if (response.status < 400) {
    return false;
  }
  const [parseError] = attempt(() => parseJson(faultReplySchema, response));
  return parseError === null;
}

/** Returns the result in the response to `method`, or throws its fault as a `ServiceError`. */
export function parseJsonRpcResult<Result>(
  resultSchema: z.ZodType<Result>,
  response: HttpResponse,
  { method, classifyFault }: { method: string; classifyFault: ClassifyFault },
): Result {
  const reply = parseJson(z.union([faultReplySchema, z.object({ result: resultSchema })]), response);
  if ('error' in reply) {
    const { kind, reason } = classifyFault(reply.error);
    // The fault's text is left out, because it can quote a link that has a tracker's passkey.
    throw new ServiceError(kind, `${method} failed with code ${reply.error.code}`, { status: response.status, reason });
  }
  return reply.result;
}

/** Also suits the servers that predate JSON-RPC 2.0, which ignore the `jsonrpc` member. */
export function createJsonRpcClient(http: HttpClient, { path, classifyFault }: JsonRpcEndpoint): JsonRpcClient {
  const sendCall: JsonRpcClient['sendCall'] = async (resultSchema, method, params = []) => {
    const response = await http.sendRequest({
      method: 'POST',
      path,
      // NZBGet reads every value after "params" as a parameter, so that member comes last.
      json: { jsonrpc: '2.0', id: 1, method, params },
      isExpectedResponse: isFaultWithErrorStatus,
    });
    return { result: parseJsonRpcResult(resultSchema, response, { method, classifyFault }), response };
  };

  return {
    sendCall,
    callMethod: async (resultSchema, method, params) => (await sendCall(resultSchema, method, params)).result,
  };
}
