import { getOrCreateOwnProfile } from '@/connections/profile-actions';
import { assertHomeNetwork, requiresHomeNetwork } from '@/connections/routing/network-trust';
import type { Runtime } from '@/connections/runtime';
import { confirmHomeNetwork } from '@/connections/service-actions';
import { listProfiles } from '@/database/repositories/profile-repository';

import type { SyncBackend } from '../engine/sync-configuration';
import { isSyncedProfileId } from '../records/profile-record';

function dependsOnHomeNetwork(backend: SyncBackend): boolean {
  return backend.type === 'webdav' && requiresHomeNetwork(backend.address.url);
}

/** On an untrusted network, a private plain-HTTP address may belong to another host, so it gets no WebDAV password. */
export async function assertTrustedNetwork({ database, networkTrust }: Runtime, backend: SyncBackend): Promise<void> {
  if (dependsOnHomeNetwork(backend)) {
    const profileIds = (await listProfiles(database)).map(({ id }) => id);
    await assertHomeNetwork(networkTrust, profileIds.filter(isSyncedProfileId));
  }
}

/** Saves the current network as a home network, if `backend` depends on one. */
export async function trustCurrentNetwork(runtime: Runtime, backend: SyncBackend): Promise<void> {
  if (dependsOnHomeNetwork(backend)) {
    await confirmHomeNetwork(runtime, (await getOrCreateOwnProfile(runtime)).id);
  }
}
