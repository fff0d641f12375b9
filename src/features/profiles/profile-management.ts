import { intersection } from 'es-toolkit/array/intersection';

import { isCompanion } from '@/connections/companion-service';
import { activateProfile, reloadActiveProfile } from '@/connections/profile-actions';
import { MEMBER_PROFILE_ID } from '@/connections/role';
import type { Runtime } from '@/connections/runtime';
import { SAMPLE_PROFILE_ID } from '@/connections/sample-profile';
import { runSecretTransaction } from '@/connections/secret-entries';
import { unpairCompanion } from '@/connections/unpair-companion';
import {
  deleteProfile,
  insertProfile,
  listProfiles,
  updateProfileName,
} from '@/database/repositories/profile-repository';
import { listServices } from '@/database/repositories/service-repository';
import type { Profile } from '@/database/schema/profiles';
import type { Service } from '@/database/schema/services';

export interface OwnProfile extends Profile {
  services: Service[];
}

export async function listOwnProfiles({ database }: Runtime): Promise<OwnProfile[]> {
  const services = await listServices(database);
  return (await listProfiles(database))
    .filter(({ id, isSample }) => !isSample && id !== MEMBER_PROFILE_ID)
    .map((profile) => ({ ...profile, services: services.filter(({ profileId }) => profileId === profile.id) }));
}

/** Resolves to the id of the new profile. */
export async function createProfile({ database, platform }: Runtime, name: string): Promise<string> {
  const id = platform.generateUuid();
  await insertProfile(database, { id, name, isSample: false, createdAtMs: Date.now() });
  return id;
}

export async function renameProfile(runtime: Runtime, { id, name }: { id: string; name: string }): Promise<void> {
  await updateProfileName(runtime.database, id, name);
  await reloadActiveProfile(runtime);
}

/** Also ends sample mode. */
export async function switchProfile(runtime: Runtime, profileId: string): Promise<void> {
  await activateProfile(runtime, profileId);
  await deleteProfile(runtime.database, SAMPLE_PROFILE_ID);
}

/** Deletes a profile with its secrets and cache. If it was active, the oldest other profile or Onboarding follows. */
export async function removeProfile(runtime: Runtime, profileId: string): Promise<void> {
  const { platform, queryClient, store } = runtime;
  const profiles = await listOwnProfiles(runtime);
  const services = profiles.find(({ id }) => id === profileId)?.services ?? [];

  // The connections close first, or a companion would report its revoked token on screen.
  if (store.getState().activeProfile?.id === profileId) {
    await activateProfile(runtime, profiles.find(({ id }) => id !== profileId)?.id ?? null);
  }
  await Promise.all(services.filter(isCompanion).map((service) => unpairCompanion(runtime, service)));
  await runSecretTransaction(runtime, ({ transaction }) => deleteProfile(transaction, profileId));
  await reloadActiveProfile(runtime);

  const deletedIds = [profileId, ...services.map(({ id }) => id)];
  queryClient.removeQueries({ predicate: ({ queryKey }) => intersection(queryKey.flat(), deletedIds).length > 0 });
  await platform.clearImageCache();
}
