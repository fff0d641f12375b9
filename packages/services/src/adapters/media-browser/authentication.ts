import { maxBy } from 'es-toolkit/array/maxBy';

import type { HttpClient } from '../../http/http-client';
import { ServiceError } from '../../http/service-error';
import { CLIENT_NAME, type Device } from '../../model/device';
import type { AdapterContext } from '../../model/service-definition';
import type { Dialect } from './dialect';
import { authenticationResultSchema, type User, userSchema } from './schemas';

export interface MediaBrowserSession {
  token: string;
  /** The token's own user, unless the token is an API key. */
  defaultViewerId: string;
}

/** Returns the parameters that follow the scheme in an authorization header. */
export function formatAuthorizationParameters(device: Device, token?: string): string {
  const fields = { Client: CLIENT_NAME, Device: device.name, DeviceId: device.id, Version: device.appVersion };
  const pairs = Object.entries(token === undefined ? fields : { ...fields, Token: token });
  return pairs.map(([name, value]) => `${name}="${encodeURIComponent(value)}"`).join(', ');
}

export async function listEnabledUsers(dialect: Dialect, http: HttpClient, ownUserId?: string): Promise<User[]> {
  const users = await dialect.listUsers(http, ownUserId);
  return users.filter((user) => !user.Policy?.IsDisabled);
}

/** An API key belongs to no user, so the most recently active one is its default viewer. */
export function selectDefaultViewer(users: User[]): User {
  const user = maxBy(users, ({ LastActivityDate = 0 }) => LastActivityDate);
  if (!user) {
    throw new ServiceError('invalidResponse', 'The server lists no enabled user');
  }
  return user;
}

export async function logIn(
  dialect: Dialect,
  { http, credentials, device }: AdapterContext,
): Promise<MediaBrowserSession> {
  const { apiKey, token, username, password = '' } = credentials;
  if (apiKey !== undefined) {
    const users = await listEnabledUsers(dialect, dialect.createTokenClient(http, device, apiKey));
    return { token: apiKey, defaultViewerId: selectDefaultViewer(users).Id };
  }
  // Only Jellyfin's Quick Connect yields a token credential.
  if (token !== undefined) {
    const user = await dialect.createTokenClient(http, device, token).requestJson(userSchema, { path: '/Users/Me' });
    return { token, defaultViewerId: user.Id };
  }
  const result = await dialect.createDeviceClient(http, device).requestJson(authenticationResultSchema, {
    method: 'POST',
    path: '/Users/AuthenticateByName',
    json: { Username: username, Pw: password },
  });
  return { token: result.AccessToken, defaultViewerId: result.User.Id };
}
