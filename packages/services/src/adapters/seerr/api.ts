import type { z } from '@media-control/tree-shaken/zod';

import { readCookieHeader } from '../../http/cookies';
import type { HttpClient } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import type { HttpHeaders } from '../../http/http-transport';
import type { HttpResponse } from '../../http/response-failure';
import { hasErrorKind, ServiceError } from '../../http/service-error';
import { createSessionRunner } from '../../http/session';
import type { AdapterContext } from '../../model/service-definition';
import { createCsrfSender } from './csrf';
import {
  type CurrentUser,
  currentUserSchema,
  type PublicSettings,
  publicSettingsSchema,
  versionSchema,
} from './schemas';

const CURRENT_USER_PATH = '/api/v1/auth/me';
const VERSION_TIMEOUT_MS = 2000;

type SeerrHttpRequest = Omit<HttpRequest, 'headers'>;

export interface SeerrApi {
  requestJson<Output>(schema: z.ZodType<Output>, request: SeerrHttpRequest): Promise<Output>;
  sendWrite(request: SeerrHttpRequest): Promise<HttpResponse>;
  fetchCurrentUser(): Promise<CurrentUser>;
  /** Reuses the latest `fetchCurrentUser`, which every connection check calls. */
  getCurrentUser(): Promise<CurrentUser>;
}

export function fetchPublicSettings(client: HttpClient | SeerrApi): Promise<PublicSettings> {
  return client.requestJson(publicSettingsSchema, { path: '/api/v1/settings/public' });
}

/** Returns undefined on failure: the route asks GitHub for updates first, so it can hang on a LAN without internet. */
export function fetchVersion(http: HttpClient): Promise<string | undefined> {
  return http.requestJson(versionSchema, { path: '/api/v1/status', timeoutMs: VERSION_TIMEOUT_MS }).then(
    ({ version }) => version,
    () => undefined,
  );
}

export function createSeerrApi({ http, credentials, sessionStore }: AdapterContext): SeerrApi {
  const sendWithCsrfToken = createCsrfSender(http);
  const runWithSession = createSessionRunner(sessionStore, logIn);
  let latestUser: Promise<CurrentUser> | undefined;

  async function logIn(): Promise<string> {
    const json = { email: credentials.username, password: credentials.password };
    const response = await sendWithCsrfToken({ method: 'POST', path: '/api/v1/auth/local', json });
    const cookieHeader = readCookieHeader(response);
    if (!cookieHeader.includes('connect.sid=')) {
      throw new ServiceError('invalidResponse', `${response.path} set no connect.sid cookie`);
    }
    return cookieHeader;
  }

  function runAuthenticated<Result>(operation: (headers: HttpHeaders) => Promise<Result>): Promise<Result> {
    return credentials.apiKey === undefined
      ? runWithSession((cookie) => operation({ cookie }))
      : operation({ 'x-api-key': credentials.apiKey });
  }

  async function sendWrite(request: SeerrHttpRequest, headers: HttpHeaders): Promise<HttpResponse> {
    try {
      return await sendWithCsrfToken({ ...request, headers });
    } catch (error) {
      if (!hasErrorKind(error, 'unauthorised')) {
        throw error;
      }
      // A missing permission and a wrong credential get the same 403. Only a wrong credential fails on /auth/me too.
      await http.sendRequest({ path: CURRENT_USER_PATH, headers });
      throw new ServiceError('forbidden', `The user lacks the permission for ${request.path}`);
    }
  }

  async function fetchCurrentUser(): Promise<CurrentUser> {
    latestUser = runAuthenticated((headers) =>
      http.requestJson(currentUserSchema, { path: CURRENT_USER_PATH, headers }),
    );
    try {
      return await latestUser;
    } catch (error) {
      latestUser = undefined;
      throw error;
    }
  }

  return {
    fetchCurrentUser,
    getCurrentUser: () => latestUser ?? fetchCurrentUser(),
    requestJson: (schema, request) => runAuthenticated((headers) => http.requestJson(schema, { ...request, headers })),
    sendWrite: (request) => runAuthenticated((headers) => sendWrite(request, headers)),
  };
}
