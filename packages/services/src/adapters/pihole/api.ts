import { noop } from 'es-toolkit/function/noop';

import type { HttpClient } from '../../http/http-client';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import { createSessionRunner } from '../../http/session';
import type { AdapterContext } from '../../model/service-definition';
import { loginSchema, versionSchema } from './schemas';

export interface PiholeApi extends Pick<HttpClient, 'requestJson'> {
  getVersion(): Promise<string | undefined>;
}

function refineLoginError(error: ServiceError, { status, text }: HttpResponse): ServiceError {
  if (status === 429 && text.includes('api_seats_exceeded')) {
    return new ServiceError('rateLimited', error.message, { status, reason: 'sessionLimitReached' });
  }
  if (status === 400 && text.includes('2FA')) {
    return new ServiceError('unauthorised', error.message, { status, reason: 'twoFactorUnsupported' });
  }
  return error;
}

export function createPiholeApi({ http, credentials: { password = '' }, sessionStore }: AdapterContext): PiholeApi {
  const runWithSession = createSessionRunner(sessionStore, logIn);

  /** Returns an empty session id when the server has no password. */
  async function logIn(): Promise<string> {
    const { session } = await http.requestJson(loginSchema, {
      method: 'POST',
      path: '/api/auth',
      json: { password },
      refineError: refineLoginError,
    });
    return session.sid ?? '';
  }

  function getSessionClient(sessionId: string): HttpClient {
    return sessionId === '' ? http : http.withDefaults({ headers: { 'x-ftl-sid': sessionId } });
  }

  async function runWithTemporarySession<Result>(sendRequest: (sessionId: string) => Promise<Result>): Promise<Result> {
    const sessionId = await logIn();
    try {
      return await sendRequest(sessionId);
    } finally {
      // After a failed logout the session expires by itself.
      await getSessionClient(sessionId).sendRequest({ method: 'DELETE', path: '/api/auth' }).catch(noop);
    }
  }

  return {
    requestJson: (schema, request) =>
      runWithSession((sessionId) => getSessionClient(sessionId).requestJson(schema, request)),

    async getVersion() {
      // Pi-hole has 16 sessions for all its clients, so a connection test must not leave a new one open.
      const runRequest = sessionStore.readSession() === undefined ? runWithTemporarySession : runWithSession;
      const { version } = await runRequest((sessionId) =>
        getSessionClient(sessionId).requestJson(versionSchema, { path: '/api/info/version' }),
      );
      return version.core?.local.version;
    },
  };
}
