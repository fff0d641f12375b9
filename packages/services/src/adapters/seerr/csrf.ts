import { compact } from 'es-toolkit/array/compact';

import { readCookieHeader } from '../../http/cookies';
import type { HttpClient } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import { type ErrorRule, matchesErrorRule } from './errors';

const CSRF_REFUSAL: ErrorRule = { status: 403, messagePattern: /csrf/i, kind: 'forbidden' };

interface CsrfToken {
  /** Includes the `_csrf` cookie, which holds the secret that `value` is checked against. */
  cookieHeader: string;
  value: string;
}

function isCsrfRefusal(response: HttpResponse): boolean {
  return matchesErrorRule(response, CSRF_REFUSAL);
}

async function fetchCsrfToken(http: HttpClient): Promise<CsrfToken | undefined> {
  const cookieHeader = readCookieHeader(await http.sendRequest({ path: '/api/v1/settings/public' }));
  const value = /XSRF-TOKEN=([^;]+)/.exec(cookieHeader)?.[1];
  return value === undefined ? undefined : { cookieHeader, value };
}

function addCsrfToken(request: HttpRequest, token: CsrfToken): HttpRequest {
  const cookie = compact([request.headers?.cookie, token.cookieHeader]).join('; ');
  return { ...request, headers: { ...request.headers, cookie, 'x-xsrf-token': token.value } };
}

/**
 * Returns a function that sends a write. CSRF protection is off by default, so a token is fetched only after the server
 * has refused a write for lack of one. It refuses before it acts, which makes the second attempt safe.
 */
export function createCsrfSender(http: HttpClient): (request: HttpRequest) => Promise<HttpResponse> {
  const client = http.withDefaults({ isExpectedResponse: isCsrfRefusal });
  let token: CsrfToken | undefined;

  function sendWithToken(request: HttpRequest): Promise<HttpResponse> {
    return client.sendRequest(token ? addCsrfToken(request, token) : request);
  }

  return async (request) => {
    let response = await sendWithToken(request);
    if (isCsrfRefusal(response)) {
      token = await fetchCsrfToken(http);
      response = await sendWithToken(request);
    }
    if (isCsrfRefusal(response)) {
      throw new ServiceError(CSRF_REFUSAL.kind, `${request.path} refused a new CSRF token`, {
        status: response.status,
      });
    }
    return response;
  };
}
