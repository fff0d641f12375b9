import { type BasicCredentials, formatBasicAuthorization } from './basic-auth';
import type { HttpClient } from './http-client';
import { ServiceError } from './service-error';

/** For a service that uses HTTP Basic itself, so that its challenge means a refused credential and not a proxy. */
export function createBasicAuthClient(
  http: HttpClient,
  { username = '', password = '' }: Partial<BasicCredentials>,
): HttpClient {
  const hasCredential = password !== '';
  const reason = hasCredential && http.isAuthorizationHeaderInUse ? 'authorizationHeaderInUse' : undefined;

  return http.withDefaults({
    headers: hasCredential ? { authorization: formatBasicAuthorization({ username, password }) } : {},
    refineError: (error, { status }) =>
      status === 401 ? new ServiceError('unauthorised', error.message, { status, reason }) : error,
  });
}
