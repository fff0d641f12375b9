import { ServiceError } from '@media-control/services/http/service-error';
import { isPrivateUrl } from '@media-control/services/http/service-url';

import { getOrCreateOwnProfile } from '@/connections/profile-actions';
import { requiresTrustedNetwork } from '@/connections/routing/network-trust';
import type { Runtime } from '@/connections/runtime';
import { confirmHomeNetwork } from '@/connections/service-actions';
import { listProfiles } from '@/database/repositories/profile-repository';

import type { SyncBackend } from '../engine/sync-configuration';

function requiresHomeNetwork(backend: SyncBackend): boolean {
  return backend.type === 'webdav' && isPrivateUrl(backend.address.url) && requiresTrustedNetwork(backend.address.url);
}

/** On someone else's network, a private plain-HTTP address may be a stranger's, so it gets no WebDAV password. */
export async function assertTrustedNetwork({ database, networkTrust }: Runtime, backend: SyncBackend): Promise<void> {
  if (!requiresHomeNetwork(backend)) {
    return;
  }
  const profiles = await listProfiles(database);
  const trustResults = await Promise.all(profiles.map(({ id }) => networkTrust.isCurrentNetworkTrusted(id)));
  if (!trustResults.includes(true)) {
    throw new ServiceError('unreachable', 'The current network is not a home network', {
      reason: 'unconfirmedNetwork',
    });
  }
}

/** Saves the current network as a home network, if `backend` depends on one. */
export async function trustCurrentNetwork(runtime: Runtime, backend: SyncBackend): Promise<void> {
  if (requiresHomeNetwork(backend)) {
    await confirmHomeNetwork(runtime, (await getOrCreateOwnProfile(runtime)).id);
  }
}
