import type { NtfyTarget } from '@media-control/companion-protocol/alert-relay';
import type { HttpTransport } from '@media-control/services/http/http-transport';
import { ServiceError } from '@media-control/services/http/service-error';

import { assertHomeNetwork, requiresHomeNetwork } from '@/connections/routing/network-trust';
import { readDeviceValue, writeDeviceValue } from '@/database/repositories/device-value-repository';

import type { AlertContext } from './alert-context';

/**
 * Withholds the token from a private plain-HTTP address on an untrusted network. After a refusal it withholds the
 * token until the preferences are saved again, because ntfy blocks an address that keeps sending a wrong one.
 */
export function createNtfyHttpTransport(
  { runtime, preferences }: AlertContext,
  { url, token }: NtfyTarget,
): HttpTransport {
  const { database, networkTrust, platform } = runtime;
  const { profileId, updatedAtMs } = preferences;
  if (token === undefined) {
    return platform.httpTransport;
  }

  return async (request) => {
    const refusals = await readDeviceValue(database, 'ntfyRefusals');
    if (refusals?.[profileId] === updatedAtMs) {
      throw new ServiceError('unauthorised', 'The ntfy server has refused the stored token');
    }
    if (requiresHomeNetwork(url)) {
      await assertHomeNetwork(networkTrust, [profileId]);
    }

    const response = await platform.httpTransport(request);
    if (response.status === 401) {
      await writeDeviceValue(database, 'ntfyRefusals', { ...refusals, [profileId]: updatedAtMs });
    }
    return response;
  };
}
