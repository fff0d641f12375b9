import { z } from 'zod';

import { deleteProfileSecrets } from '@/connections/profile-secrets';
import { MEMBER_PROFILE_ID } from '@/connections/role';
import { SAMPLE_PROFILE_ID } from '@/connections/sample-profile';
import { deleteProfile, listProfiles } from '@/database/repositories/profile-repository';
import { listServices } from '@/database/repositories/service-repository';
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
  async deleteValue({ runtime, transaction, runAfterCommit }, { id }) {
    const unsyncedServices = (await listServices(transaction)).filter(({ profileId }) => profileId === id);
    await deleteProfile(transaction, id);
    runAfterCommit(() => deleteProfileSecrets(runtime.platform.secretStore, id, unsyncedServices));
  },
};
