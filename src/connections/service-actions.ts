import type { HostKey } from '@media-control/terminal/protocol';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Queryable } from '@/database/database';
import { deleteCachedQueries } from '@/database/repositories/cached-query-repository';
import { pinHostKey } from '@/database/repositories/host-key-repository';
import { deleteServiceEntries } from '@/database/repositories/index-entry-repository';
import { deleteService, updateService, upsertService } from '@/database/repositories/service-repository';
import type { Service } from '@/database/schema/services';

import { isCompanion } from './companion-service';
import { canAddService } from './entitlement';
import { activateProfile, getOrCreateOwnProfile, reloadActiveProfile } from './profile-actions';
import { getServiceQueryKey } from './queries/query-cache';
import type { Runtime } from './runtime';
import { runSecretTransaction } from './secret-entries';
import { readServiceSecrets, type ServiceSecrets } from './service-secrets';
import { invalidateIndexQueries } from './title-index/index-cache';
import { unpairCompanion } from './unpair-companion';

/** A service as the form has tested it. */
export interface ServiceDraft extends Pick<Service, 'type' | 'name' | 'addresses' | 'authKind' | 'instanceId'> {
  secrets: ServiceSecrets;
  /** Whether the local address passed the test, which shows that the current network is a home network. */
  isLocalAddressVerified: boolean;
  /** The refusals that occurred during the test. */
  refusalsByRoute?: Service['refusalsByRoute'];
  /** The SSH host key that the user approved during the test. */
  hostKey?: HostKey;
}

/** Whether `draft` signs in to the same server as `service`, with the same credential. */
async function isSameAccount({ platform }: Runtime, service: Service, draft: ServiceDraft): Promise<boolean> {
  const secrets = await readServiceSecrets(platform.secretStore, service.secretRef);
  return service.instanceId === draft.instanceId && isEqual(secrets?.credentials, draft.secrets.credentials);
}

/** Another account has other watch states, and another server gives the same item ids to other titles. */
export async function deleteCachedRows(database: Queryable, serviceId: string): Promise<void> {
  await deleteCachedQueries(database, serviceId);
  await deleteServiceEntries(database, serviceId);
}

/** Follows the commit of another account: drops the results in memory, and those that the old connection stored since. */
export async function clearServiceCache(runtime: Runtime, serviceId: string): Promise<void> {
  await deleteCachedRows(runtime.database, serviceId);
  await invalidateIndexQueries(runtime);
  void runtime.queryClient.resetQueries({ queryKey: getServiceQueryKey(serviceId) });
}

/** Adds a service to the user's own profile, or replaces `editedService`. In sample mode, sample mode stays active. */
export async function saveService(
  runtime: Runtime,
  draft: ServiceDraft,
  editedService?: Service,
): Promise<'saved' | 'limitReached'> {
  const { platform, networkTrust, store } = runtime;
  if (!editedService && !isCompanion(draft) && !canAddService(store.getState())) {
    return 'limitReached';
  }

  const { secrets, isLocalAddressVerified, refusalsByRoute = {}, hostKey, ...fields } = draft;
  const keepsAccount = editedService !== undefined && (await isSameAccount(runtime, editedService, draft));
  const savedProfileId = await runSecretTransaction(runtime, async ({ transaction, createSecretEntry }) => {
    const profileId = editedService?.profileId ?? (await getOrCreateOwnProfile(runtime, transaction)).id;
    const id = editedService?.id ?? platform.generateUuid();
    await upsertService(transaction, {
      ...fields,
      id,
      profileId,
      secretRef: await createSecretEntry(secrets),
      // Another credential may not be allowed to read the chosen viewer's watch state.
      viewerId: keepsAccount ? editedService.viewerId : null,
      refusalsByRoute,
      createdAtMs: editedService?.createdAtMs ?? Date.now(),
    });
    if (hostKey) {
      await pinHostKey(transaction, id, hostKey);
    }
    if (isLocalAddressVerified) {
      await networkTrust.trustCurrentNetwork(profileId, transaction);
    }
    if (editedService && !keepsAccount) {
      await deleteCachedRows(transaction, editedService.id);
    }
    return profileId;
  });

  await activateProfile(runtime, store.getState().settings.activeProfileId ?? savedProfileId);
  if (keepsAccount) {
    void runtime.queryClient.invalidateQueries({ queryKey: getServiceQueryKey(editedService.id) });
  } else if (editedService) {
    await clearServiceCache(runtime, editedService.id);
  }
  return 'saved';
}

/** Removes a service from this device, with its secrets and cache. */
export async function removeService(runtime: Runtime, service: Service): Promise<void> {
  if (isCompanion(service)) {
    await unpairCompanion(runtime, service);
  }
  await runSecretTransaction(runtime, ({ transaction }) => deleteService(transaction, service.id));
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
