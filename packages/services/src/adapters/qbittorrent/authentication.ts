import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { readCookieHeader } from '../../http/cookies';
import type { HttpClient } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import type { HttpResponse } from '../../http/response-failure';
import { hasErrorKind, ServiceError } from '../../http/service-error';
import { createSessionRunner } from '../../http/session';
import type { AdapterContext } from '../../model/service-definition';
import { mergeCookieHeaders } from './cookie-header';
import { probeIdentity } from './identity';

type SendRequest = (request: HttpRequest) => Promise<HttpResponse>;

/** A wrong credential and a refused Host header can both be 401. Only the latter also fails a probe. */
async function sendCredential(http: HttpClient, request: HttpRequest): Promise<HttpResponse> {
  try {
    return await http.sendRequest(request);
  } catch (error) {
    const isAmbiguous = error instanceof ServiceError && error.kind === 'unauthorised' && error.details.status === 401;
    const [probeError] = isAmbiguous ? await attemptAsync(() => probeIdentity(http)) : [];
    throw hasErrorKind(probeError, 'forbidden') ? probeError : error;
  }
}

function refineLoginError(error: ServiceError, { path, status }: HttpResponse): ServiceError {
  return error.kind === 'unauthorised' && status === 403
    ? new ServiceError('forbidden', `${path} refused a banned address`, { status, reason: 'addressBanned' })
    : error;
}

/** Sends no cookie, because with a valid one qBittorrent accepts any password. */
async function logIn({ http, credentials: { username = '', password = '' } }: AdapterContext): Promise<string> {
  const response = await sendCredential(http, {
    method: 'POST',
    path: '/api/v2/auth/login',
    form: { username, password },
    refineError: refineLoginError,
  });
  // Up to version 5.1 a refused login has status 200.
  if (response.text.trim() === 'Fails.') {
    throw new ServiceError('unauthorised', `${response.path} refused the password`, { status: response.status });
  }
  return readCookieHeader(response);
}

/**
 * Where the login is waived for an address, any response can start a session. Its cookie has to be kept,
 * because the cursor of sync/maindata belongs to the session.
 */
async function sendWithCookie(
  { http, sessionStore }: AdapterContext,
  request: HttpRequest,
  cookie = '',
): Promise<HttpResponse> {
  const response = await http.withDefaults({ headers: cookie === '' ? {} : { cookie } }).sendRequest(request);
  const nextCookie = mergeCookieHeaders(cookie, readCookieHeader(response));
  if (nextCookie !== cookie) {
    sessionStore.writeSession(nextCookie);
  }
  return response;
}

async function sendWithApiKey(http: HttpClient, request: HttpRequest, apiKey: string): Promise<HttpResponse> {
  if (http.isAuthorizationHeaderInUse) {
    const message = 'apiKey needs the Authorization header, which the proxy uses';
    throw new ServiceError('rejected', message, { reason: 'authorizationHeaderInUse' });
  }
  return sendCredential(http, { ...request, headers: { ...request.headers, authorization: `Bearer ${apiKey}` } });
}

export function createAuthenticatedSender(context: AdapterContext): SendRequest {
  const { http, sessionStore } = context;
  const { apiKey, username, password } = context.credentials;

  if (apiKey) {
    return (request) => sendWithApiKey(http, request, apiKey);
  }
  // Without a credential, dropping the expired cookie is all that a new session takes.
  const runWithSession = createSessionRunner(sessionStore, async () => (username || password ? logIn(context) : ''));
  return (request) => runWithSession((cookie) => sendWithCookie(context, request, cookie));
}
