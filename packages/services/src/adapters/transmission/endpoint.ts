import type { HttpClient } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';

export const SESSION_ID_HEADER = 'x-transmission-session-id';

const DEFAULT_RPC_PATH = '/transmission/rpc';

// The rpc-url setting, or a proxy's base path, can take the place of "/transmission".
const RELOCATED_RPC_PATH = '/rpc';

type PostRpcRequest = (request: Pick<HttpRequest, 'headers' | 'json'>) => Promise<HttpResponse>;

/** Returns the session id that a 409 response asks for. */
export function readRequiredSessionId({ status, headers }: HttpResponse): string | undefined {
  return status === 409 ? (headers.get(SESSION_ID_HEADER) ?? undefined) : undefined;
}

/** A proxy can use the same realm, but it sends a whole HTML document where Transmission sends a fragment. */
function isOwnChallenge({ status, headers, text }: HttpResponse): boolean {
  return status === 401 && /realm="?Transmission/.test(headers.get('www-authenticate') ?? '') && !/<html/i.test(text);
}

/** Transmission's own refusals are HTML with a Basic challenge, which on other services would mean a proxy. */
function refineError(error: ServiceError, response: HttpResponse): ServiceError {
  const { path, status, text } = response;
  if (isOwnChallenge(response)) {
    return new ServiceError('unauthorised', `${path} requires another credential`, { status });
  }
  if (status === 421 || text.startsWith('<h1>403: ')) {
    const reason = text.includes('unsuccessful login attempts') ? 'addressBanned' : 'hostNotAllowed';
    return new ServiceError('forbidden', `${path} answered ${status}`, { status, reason });
  }
  if (error.kind === 'unauthorised') {
    return new ServiceError('proxyLogin', `${path} answered ${status}, but not as Transmission does`, { status });
  }
  return error;
}

/** Returns a function that posts to the RPC path, which it finds on first use. A 409 with a session id resolves. */
export function createRpcEndpoint(http: HttpClient): PostRpcRequest {
  const rpcHttp = http.withDefaults({
    isExpectedResponse: (response) => readRequiredSessionId(response) !== undefined,
    refineError,
  });
  let rpcPath = DEFAULT_RPC_PATH;

  return async (request) => {
    const path = rpcPath;
    try {
      return await rpcHttp.sendRequest({ ...request, method: 'POST', path });
    } catch (error) {
      const isNotFound = error instanceof ServiceError && error.details.reason === 'notFound';
      if (!isNotFound || path === RELOCATED_RPC_PATH) {
        throw error;
      }
      const response = await rpcHttp.sendRequest({ ...request, method: 'POST', path: RELOCATED_RPC_PATH });
      rpcPath = RELOCATED_RPC_PATH;
      return response;
    }
  };
}
