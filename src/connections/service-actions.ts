import { deleteService, updateService, upsertService } from '@/database/repositories/service-repository';
import type { Service } from '@/database/schema/services';

import { canAddService } from './entitlement';
import { activateProfile, getOrCreateOwnProfile, reloadActiveProfile } from './profile-actions';
import { getServiceQueryKey } from './queries/query-cache';
import type { Runtime } from './runtime';
import { deleteServiceSecrets, type ServiceSecrets, writeServiceSecrets } from './service-secrets';

/** A service as the form has tested it. */
export interface ServiceDraft extends Pick<Service, 'type' | 'name' | 'addresses' | 'authKind' | 'instanceId'> {
  secrets: ServiceSecrets;
  /** Whether the local address passed the test, which shows that the current network is a home network. */
  isLocalAddressVerified: boolean;
}

/** Adds a service to the user's own profile, or replaces `editedService`. In sample mode, sample mode stays active. */
export async function saveService(
  runtime: Runtime,
  draft: ServiceDraft,
  editedService?: Service,
): Promise<'saved' | 'limitReached'> {
  const { platform, database, networkTrust, store } = runtime;
  if (!editedService && !canAddService(store.getState())) {
    return 'limitReached';
  }

  const { secrets, isLocalAddressVerified, ...fields } = draft;
  const profileId = editedService?.profileId ?? (await getOrCreateOwnProfile(runtime)).id;
  // With a new secretRef, an interrupted save leaves the old addresses paired with the old secrets.
  const secretRef = platform.generateUuid();
  await writeServiceSecrets(platform.secretStore, secretRef, secrets);
  await upsertService(database, {
    ...fields,
    id: editedService?.id ?? platform.generateUuid(),
    profileId,
    secretRef,
    // Another credential may not be allowed to read the chosen viewer's watch state.
    viewerId: null,
    refusedRoutes: [],
    createdAtMs: editedService?.createdAtMs ?? Date.now(),
  });
  if (isLocalAddressVerified) {
    await networkTrust.trustCurrentNetwork(profileId);
  }

  await activateProfile(runtime, store.getState().settings.activeProfileId ?? profileId);
  if (editedService) {
    void runtime.queryClient.invalidateQueries({ queryKey: getServiceQueryKey(editedService.id) });
    await deleteServiceSecrets(platform.secretStore, editedService.secretRef);
  }
  return 'saved';
}

/** Removes a service from this device, with its secrets and cache. Nothing changes on the server. */
export async function removeService(runtime: Runtime, service: Service): Promise<void> {
  await deleteServiceSecrets(runtime.platform.secretStore, service.secretRef);
  await deleteService(runtime.database, service.id);
  await reloadActiveProfile(runtime);
}

export async function renameService(runtime: Runtime, serviceId: string, name: string): Promise<void> {
  await updateService(runtime.database, serviceId, { name });
  await reloadActiveProfile(runtime);
}

export async function selectViewer(runtime: Runtime, serviceId: string, viewerId: string | null): Promise<void> {
  await updateService(runtime.database, serviceId, { viewerId });
  await reloadActiveProfile(runtime);
}

/** The user's statement that the current network is their own. */
export async function confirmHomeNetwork({ networkTrust, connections }: Runtime, profileId: string): Promise<void> {
  await networkTrust.trustCurrentNetwork(profileId);
  connections.handleNetworkChange();
  connections.checkConnections();
}
