import type { HttpClient } from '../../http/http-client';
import { ServiceError } from '../../http/service-error';
import type { ServiceIdentity } from '../../model/service-definition';
import type { ServarrApi } from './api';
import { refineServarrError } from './errors';
import { pingSchema, systemStatusSchema } from './schemas';

/** The first path segments that every Servarr application has. */
export const SERVARR_PATH_SEGMENTS = ['api', 'ping', 'login', 'settings', 'system'];

/** The reply names neither the product nor the installation, so every Servarr application passes. */
export async function probeServarrIdentity(http: HttpClient): Promise<ServiceIdentity> {
  await http.requestJson(pingSchema, { path: '/ping', refineError: refineServarrError });
  return {};
}

export async function testServarrConnection(api: ServarrApi, expectedAppName: string): Promise<{ version?: string }> {
  const { appName, version } = await api.requestJson(systemStatusSchema, { path: '/system/status' });
  if (appName !== expectedAppName) {
    throw new ServiceError('invalidResponse', `appName must be ${expectedAppName}; got ${appName}`);
  }
  return { version };
}
