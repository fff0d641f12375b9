import { readCookieHeader } from '../../http/cookies';
import type { HttpClient } from '../../http/http-client';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import { createSessionRunner } from '../../http/session';
import type { AdapterContext } from '../../model/service-definition';

export type AdguardApi = Pick<HttpClient, 'sendRequest' | 'requestJson'>;

function refineLoginError(error: ServiceError, { status }: HttpResponse): ServiceError {
  if (status === 429) {
    return new ServiceError('forbidden', error.message, { status, reason: 'addressBanned' });
  }
  // A wrong password is 403 in current versions, and 400 in the API description.
  return status === 400 ? new ServiceError('unauthorised', error.message, { status }) : error;
}

async function logIn({ http, credentials: { username, password } }: AdapterContext): Promise<string> {
  const response = await http.sendRequest({
    method: 'POST',
    path: '/control/login',
    json: { name: username, password },
    refineError: refineLoginError,
  });
  return readCookieHeader(response);
}

/**
 * Five wrong passwords ban the address. With HTTP Basic each parallel request would count as one, and a ban would be
 * indistinguishable from a wrong password, so this client uses a session cookie.
 */
export function createAdguardApi(context: AdapterContext): AdguardApi {
  const { http, credentials, sessionStore } = context;
  if (credentials.username === undefined) {
    return http;
  }

  const runWithSession = createSessionRunner(sessionStore, () => logIn(context));
  const getSessionClient = (cookie: string): HttpClient => http.withDefaults({ headers: { cookie } });
  return {
    sendRequest: (request) => runWithSession((cookie) => getSessionClient(cookie).sendRequest(request)),
    requestJson: (schema, request) => runWithSession((cookie) => getSessionClient(cookie).requestJson(schema, request)),
  };
}
