import { activateProfile } from '@/connections/profile-actions';
import type { Runtime } from '@/connections/runtime';
import { listProfiles } from '@/database/repositories/profile-repository';

export const SYNC_QUERY_SCOPE = 'sync';

/** Shows received or restored records. A device without an active profile opens the oldest one. */
export async function reloadAppState(runtime: Runtime): Promise<void> {
  const { database, queryClient, store } = runtime;
  const profiles = await listProfiles(database);
  const { activeProfileId } = store.getState().settings;
  const profile = profiles.find(({ id }) => id === activeProfileId) ?? profiles.find(({ isSample }) => !isSample);
  await activateProfile(runtime, profile?.id ?? null);
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== SYNC_QUERY_SCOPE });
}
