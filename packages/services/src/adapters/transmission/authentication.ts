import { formatBasicAuthorization } from '../../http/basic-auth';
import type { HttpHeaders } from '../../http/http-transport';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { createRpcEndpoint, readRequiredSessionId, SESSION_ID_HEADER } from './endpoint';

export interface RpcExchange {
  response: HttpResponse;
  /** The session id that the daemon accepted. It changes on every restart, and once an hour. */
  sessionId: string;
}

export function createAuthenticatedSender({
  http,
  credentials,
  sessionStore,
}: AdapterContext): (json: unknown) => Promise<RpcExchange> {
  const { username = '', password = '' } = credentials;
  const hasCredential = username !== '' || password !== '';
  const headers: HttpHeaders = hasCredential ? { authorization: formatBasicAuthorization({ username, password }) } : {};
  const postRpcRequest = createRpcEndpoint(http.withDefaults({ headers }));
  let credentialError: ServiceError | undefined;

  // A refused credential is never sent again, because Transmission locks everybody out after 100 refusals.
  async function sendWithSessionId(json: unknown, sessionId = ''): Promise<RpcExchange> {
    if (credentialError) {
      throw credentialError;
    }
    try {
      return { response: await postRpcRequest({ json, headers: { [SESSION_ID_HEADER]: sessionId } }), sessionId };
    } catch (error) {
      if (error instanceof ServiceError && error.kind === 'unauthorised') {
        const reason = hasCredential && http.isAuthorizationHeaderInUse ? 'authorizationHeaderInUse' : undefined;
        credentialError = new ServiceError(error.kind, error.message, { ...error.details, reason });
      }
      throw credentialError ?? error;
    }
  }

  return async (json) => {
    const firstExchange = await sendWithSessionId(json, sessionStore.readSession());
    const requiredSessionId = readRequiredSessionId(firstExchange.response);
    if (requiredSessionId === undefined) {
      return firstExchange;
    }

    // The daemon does not act on a request that it answers with 409, so a write is safe to send again.
    sessionStore.writeSession(requiredSessionId);
    const secondExchange = await sendWithSessionId(json, requiredSessionId);
    const { path, status } = secondExchange.response;
    if (status === 409) {
      throw new ServiceError('rejected', `${path} refused the session id that it asked for`, { status });
    }
    return secondExchange;
  };
}
