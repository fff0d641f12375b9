import { maxBy } from 'es-toolkit';

import type { HttpClient } from '../../http/http-client';
import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { authenticationResultSchema, type User, userListSchema } from './schemas';

const CLIENT_NAME = 'Media Control';

export interface JellyfinSession {
  token: string;
  defaultViewerId: string;
}

function formatAuthorization(device: AdapterContext['device'], token?: string): string {
  const fields = { Client: CLIENT_NAME, Device: device.name, DeviceId: device.id, Version: device.appVersion };
  const pairs = Object.entries(token === undefined ? fields : { ...fields, Token: token });
  return `MediaBrowser ${pairs.map(([name, value]) => `${name}="${encodeURIComponent(value)}"`).join(', ')}`;
}

export function createTokenClient({ http, device }: AdapterContext, token: string): HttpClient {
  return http.isAuthorizationHeaderInUse
    ? http.withDefaults({ query: { ApiKey: token } })
    : http.withDefaults({ headers: { authorization: formatAuthorization(device, token) } });
}

export async function listEnabledUsers(http: HttpClient): Promise<User[]> {
  const users = await http.requestJson(userListSchema, { path: '/Users' });
  return users.filter((user) => !user.Policy?.IsDisabled);
}

/** An API key belongs to no user, so the most recently active one is its default viewer. */
export function selectDefaultViewer(users: User[]): User {
  const user = maxBy(users, ({ LastActivityDate = 0 }) => LastActivityDate);
  if (!user) {
    throw new ServiceError('invalidResponse', '/Users lists no enabled user');
  }
  return user;
}

async function logInWithApiKey(context: AdapterContext, apiKey: string): Promise<JellyfinSession> {
  const users = await listEnabledUsers(createTokenClient(context, apiKey));
  return { token: apiKey, defaultViewerId: selectDefaultViewer(users).Id };
}

async function logInWithPassword({ http, credentials, device }: AdapterContext): Promise<JellyfinSession> {
  // A login needs the device fields, and Jellyfin 12 reads them from no other header.
  if (http.isAuthorizationHeaderInUse) {
    throw new ServiceError('rejected', 'A password login needs the Authorization header, which a proxy uses', {
      reason: 'authorizationHeaderInUse',
    });
  }
  const result = await http.requestJson(authenticationResultSchema, {
    method: 'POST',
    path: '/Users/AuthenticateByName',
    headers: { authorization: formatAuthorization(device) },
    json: { Username: credentials.username, Pw: credentials.password ?? '' },
  });
  return { token: result.AccessToken, defaultViewerId: result.User.Id };
}

export function logIn(context: AdapterContext): Promise<JellyfinSession> {
  const { apiKey } = context.credentials;
  return apiKey === undefined ? logInWithPassword(context) : logInWithApiKey(context, apiKey);
}
