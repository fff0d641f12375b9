import type { Queryable } from '@/database/database';
import { readDeviceValue, writeDeviceValue } from '@/database/repositories/device-value-repository';
import { deleteProfile, insertProfile, listProfiles } from '@/database/repositories/profile-repository';
import { listServices } from '@/database/repositories/service-repository';
import type { Profile } from '@/database/schema/profiles';
import type { Service } from '@/database/schema/services';

import { isCompanion } from './companion-service';
import { removeOtherQueries, restoreCachedQueries } from './queries/query-cache';
import { MEMBER_PROFILE_ID } from './role';
import type { Runtime } from './runtime';
import { isSampleService, resetSampleProfile, SAMPLE_PROFILE_ID } from './sample-profile';

function countsTowardsLimit(service: Service): boolean {
  return !isSampleService(service) && !isCompanion(service) && service.profileId !== MEMBER_PROFILE_ID;
}

/** The same on every device, so that sync and restore merge the first profiles instead of listing one for each. */
export const FIRST_PROFILE_ID = '00000000-0000-4000-8000-000000000001';

async function loadProfile(runtime: Runtime, requestedProfileId: string | null): Promise<void> {
  const { database, connections, store } = runtime;
  const familyMode = await readDeviceValue(database, 'familyMode');
  const profileId = familyMode?.profileId ?? requestedProfileId;
  const activeProfile = (await listProfiles(database)).find(({ id }) => id === profileId);
  const allServices = await listServices(database);
  const services = allServices.filter((service) =>
    familyMode ? familyMode.serviceIds.includes(service.id) : service.profileId === profileId,
  );

  if (activeProfile?.id !== store.getState().activeProfile?.id) {
    await restoreCachedQueries(runtime, services);
  }
  await connections.setServices(services);
  store.setState(({ settings }) => ({
    settings: { ...settings, activeProfileId: activeProfile?.id ?? null },
    activeProfile,
    familyMode,
    services,
    ownServiceIds: allServices.filter(countsTowardsLimit).map(({ id }) => id),
    connectionSnapshots: connections.getSnapshots(),
  }));
  removeOtherQueries(runtime, services);
  await writeDeviceValue(database, 'settings', store.getState().settings);
}

/**
 * Loads a profile's services and cached queries from the database, then shows them. Null leads to Onboarding.
 * In family mode the member's profile is loaded, whatever `profileId` is.
 */
export function activateProfile(runtime: Runtime, profileId: string | null): Promise<void> {
  return runtime.runProfileLoad(() => loadProfile(runtime, profileId));
}

/** Shows a change to the active profile's rows in the database. */
export function reloadActiveProfile(runtime: Runtime): Promise<void> {
  return runtime.runProfileLoad(() => loadProfile(runtime, runtime.store.getState().settings.activeProfileId));
}

async function findOwnProfile(runtime: Runtime, database: Queryable = runtime.database): Promise<Profile | undefined> {
  const { activeProfile } = runtime.store.getState();
  if (activeProfile && !activeProfile.isSample) {
    return activeProfile;
  }
  const previousProfileId = await readDeviceValue(database, 'profileIdBeforeSample');
  const ownProfiles = (await listProfiles(database)).filter(({ isSample }) => !isSample);
  return ownProfiles.find(({ id }) => id === previousProfileId) ?? ownProfiles[0];
}

/** Returns the profile that a new service belongs to, which is never the sample profile. */
export async function getOrCreateOwnProfile(
  runtime: Runtime,
  database: Queryable = runtime.database,
): Promise<Profile> {
  const existingProfile = await findOwnProfile(runtime, database);
  if (existingProfile) {
    return existingProfile;
  }
  const profile = { id: FIRST_PROFILE_ID, name: null, isSample: false, createdAtMs: Date.now() };
  await insertProfile(database, profile);
  return profile;
}

export async function enterSampleMode(runtime: Runtime): Promise<void> {
  const { activeProfile } = runtime.store.getState();
  if (activeProfile && !activeProfile.isSample) {
    await writeDeviceValue(runtime.database, 'profileIdBeforeSample', activeProfile.id);
  }
  await resetSampleProfile(runtime.database);
  await activateProfile(runtime, SAMPLE_PROFILE_ID);
}

/** Returns to the user's own profile, or to Onboarding when there is none, and deletes the sample profile. */
export async function leaveSampleMode(runtime: Runtime): Promise<void> {
  await activateProfile(runtime, (await findOwnProfile(runtime))?.id ?? null);
  await deleteProfile(runtime.database, SAMPLE_PROFILE_ID);
}

/**
 * Activates the profile of the previous launch. If that launch was killed between a change of the profiles and their
 * activation, the stored id is null or stale, and the profile of the oldest service is used instead of Onboarding.
 */
export async function activateInitialProfile(runtime: Runtime): Promise<void> {
  const { activeProfileId } = runtime.store.getState().settings;
  await (activeProfileId === SAMPLE_PROFILE_ID ? enterSampleMode(runtime) : activateProfile(runtime, activeProfileId));
  if (runtime.store.getState().activeProfile) {
    return;
  }
  const oldestService = (await listServices(runtime.database)).find((service) => !isSampleService(service));
  if (oldestService) {
    await activateProfile(runtime, oldestService.profileId);
  }
}
