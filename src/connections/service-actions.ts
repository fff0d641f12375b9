import { isEqual } from 'es-toolkit';

import { deleteCachedQueries } from '@/database/repositories/cached-query-repository';
import { deleteServiceEntries } from '@/database/repositories/index-entry-repository';
import { deleteService, updateService, upsertService } from '@/database/repositories/service-repository';
import type { Route, Service } from '@/database/schema/services';

import { isCompanion } from './companion-service';
import { canAddService } from './entitlement';
import { activateProfile, getOrCreateOwnProfile, reloadActiveProfile } from './profile-actions';
import { getServiceQueryKey } from './queries/query-cache';
import type { Runtime } from './runtime';
import { deleteServiceSecrets, readServiceSecrets, type ServiceSecrets, writeServiceSecrets } from './service-secrets';
import { invalidateIndexQueries } from './title-index/index-cache';
import { unpairCompanion } from './unpair-companion';

/** A service as the form has tested it. */
export interface ServiceDraft extends Pick<Service, 'type' | 'name' | 'addresses' | 'authKind' | 'instanceId'> {
  secrets: ServiceSecrets;
  /** Whether the local address passed the test, which shows that the current network is a home network. */
  isLocalAddressVerified: boolean;
  /** The routes that refused the credential during the test. */
  refusedRoutes?: Route[];
}

/** Whether `draft` signs in to the same server as `service`, with the same credential. */
async function isSameAccount({ platform }: Runtime, service: Service, draft: ServiceDraft): Promise<boolean> {
  const secrets = await readServiceSecrets(platform.secretStore, service.secretRef);
  return service.instanceId === draft.instanceId && isEqual(secrets?.credentials, draft.secrets.credentials);
}

/** Another account has other watch states, and another server gives the same item ids to other titles. */
export async function clearServiceCache(runtime: Runtime, serviceId: string): Promise<void> {
  await deleteCachedQueries(runtime.database, serviceId);
  await deleteServiceEntries(runtime.database, serviceId);
  await invalidateIndexQueries(runtime);
  void runtime.queryClient.resetQueries({ queryKey: getServiceQueryKey(serviceId) });
}

/** Adds a service to the user's own profile, or replaces `editedService`. In sample mode, sample mode stays active. */
export async function saveService(
  runtime: Runtime,
  draft: ServiceDraft,
  editedService?: Service,
): Promise<'saved' | 'limitReached'> {
  const { platform, database, networkTrust, store } = runtime;
  if (!editedService && !isCompanion(draft) && !canAddService(store.getState())) {
    return 'limitReached';
  }

  const { secrets, isLocalAddressVerified, refusedRoutes = [], ...fields } = draft;
  const keepsAccount = editedService !== undefined && (await isSameAccount(runtime, editedService, draft));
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
    viewerId: keepsAccount ? editedService.viewerId : null,
    refusedRoutes,
    createdAtMs: editedService?.createdAtMs ?? Date.now(),
  });
  if (isLocalAddressVerified) {
    await networkTrust.trustCurrentNetwork(profileId);
  }

  await activateProfile(runtime, store.getState().settings.activeProfileId ?? profileId);
  if (keepsAccount) {
    void runtime.queryClient.invalidateQueries({ queryKey: getServiceQueryKey(editedService.id) });
  } else if (editedService) {
    await clearServiceCache(runtime, editedService.id);
  }
  if (editedService) {
    await deleteServiceSecrets(platform.secretStore, editedService.secretRef);
  }
  return 'saved';
}

/** Removes a service from this device, with its secrets and cache. */
export async function removeService(runtime: Runtime, service: Service): Promise<void> {
  if (isCompanion(service)) {
    await unpairCompanion(runtime, service);
  }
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
