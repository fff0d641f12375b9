import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../database';
import { homeNetworks, type Profile, profiles } from '../schema/profiles';

export function listProfiles(database: Queryable): Promise<Profile[]> {
  return database.select().from(profiles).orderBy(profiles.createdAtMs);
}

export async function insertProfile(database: Queryable, profile: Profile): Promise<void> {
  await database.insert(profiles).values(profile).onConflictDoNothing();
}

export async function updateProfileName(database: Queryable, profileId: string, name: string): Promise<void> {
  await database.update(profiles).set({ name }).where(eq(profiles.id, profileId));
}

/** Also deletes every row that belongs to the profile or to its services. */
export async function deleteProfile(database: Queryable, profileId: string): Promise<void> {
  await database.delete(profiles).where(eq(profiles.id, profileId));
}

export async function insertHomeNetwork(database: Queryable, profileId: string, name: string): Promise<void> {
  await database.insert(homeNetworks).values({ profileId, name }).onConflictDoNothing();
}

export async function isHomeNetwork(database: Queryable, profileId: string, name: string): Promise<boolean> {
  const rows = await database
    .select()
    .from(homeNetworks)
    .where(and(eq(homeNetworks.profileId, profileId), eq(homeNetworks.name, name)));
  return rows.length > 0;
}
