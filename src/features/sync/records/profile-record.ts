import { z } from '@media-control/tree-shaken/zod';

import { MEMBER_PROFILE_ID } from '@/connections/role';
import { SAMPLE_PROFILE_ID } from '@/connections/sample-profile';
import { listProfiles } from '@/database/repositories/profile-repository';
import { type Profile, profiles } from '@/database/schema/profiles';

import { createRowStorage, type RecordStorage } from './record-kind';

export function isSyncedProfileId(profileId: string): boolean {
  return profileId !== SAMPLE_PROFILE_ID && profileId !== MEMBER_PROFILE_ID;
}

export const profileSchema = z.object({
  id: z.string().refine(isSyncedProfileId),
  name: z.string().nullable(),
  isSample: z.literal(false),
  createdAtMs: z.int(),
}) satisfies z.ZodType<Profile>;

export const profileStorage: RecordStorage<z.infer<typeof profileSchema>> = {
  ...createRowStorage(profiles, { id: profiles.id }),
  listValues: async ({ transaction }) => (await listProfiles(transaction)).filter(({ id }) => isSyncedProfileId(id)),
};
