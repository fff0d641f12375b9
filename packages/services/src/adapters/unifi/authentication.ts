import { z } from '@media-control/tree-shaken/zod';

import { readCookieHeader } from '../../http/cookies';
import type { HttpHeaders } from '../../http/http-transport';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import type { Installation } from './identity';

const LOGIN_PATHS: Record<Installation, string> = { unifiOs: '/api/auth/login', standalone: '/api/login' };
const TWO_FACTOR_STATUS = 499;

const sessionHeadersSchema = z.record(z.string(), z.string());

function refineLoginError(error: ServiceError, { status, text }: HttpResponse): ServiceError {
  if (status === TWO_FACTOR_STATUS || text.includes('api.err.Ubic2faTokenRequired')) {
    return new ServiceError('unauthorised', error.message, { status, reason: 'twoFactorUnsupported' });
  }
  if (text.includes('AUTHENTICATION_FAILED_LIMIT_REACHED')) {
    return new ServiceError('forbidden', error.message, { status, reason: 'addressBanned' });
  }
  return text.includes('api.err.Invalid') ? new ServiceError('unauthorised', error.message, { status }) : error;
}

/** Returns the session in the form that `parseSessionHeaders` reads. */
export async function logIn(
  { http, credentials: { username, password } }: AdapterContext,
  installation: Installation,
): Promise<string> {
  const response = await http.sendRequest({
    method: 'POST',
    path: LOGIN_PATHS[installation],
    json: { username, password },
    refineError: refineLoginError,
  });
  return JSON.stringify({
    cookie: readCookieHeader(response),
    'x-csrf-token': response.headers.get('x-csrf-token') ?? undefined,
  });
}

export function parseSessionHeaders(session: string): HttpHeaders {
  return sessionHeadersSchema.parse(JSON.parse(session));
}
