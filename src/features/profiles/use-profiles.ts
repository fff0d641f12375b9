import { keepPreviousData, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import type { Runtime } from '@/connections/runtime';
import { useRuntime, useRuntimeState } from '@/connections/runtime-context';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { playSelectionHaptic } from '@/ui/haptics';

import { listOwnProfiles, type OwnProfile, switchProfile } from './profile-management';

const PROFILES_QUERY_KEY = ['profiles'];

/** Oldest first. Undefined until they have been read. */
export function useOwnProfiles(): OwnProfile[] | undefined {
  const runtime = useRuntime();
  // Saving a service changes the list, and can create the first profile.
  const serviceIds = useRuntimeState(({ ownServiceIds, services }) => [
    ...ownServiceIds,
    ...services.map(({ id }) => id),
  ]);

  return useQuery({
    queryKey: [...PROFILES_QUERY_KEY, serviceIds],
    queryFn: () => listOwnProfiles(runtime),
    placeholderData: keepPreviousData,
  }).data;
}

export function useProfileMutation<Input, Result>(
  runAction: (runtime: Runtime, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const runtime = useRuntime();

  return useMutation({
    mutationFn: (input: Input) => runAction(runtime, input),
    onError: useShowStorageError(),
    onSettled: () => runtime.queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY }),
  });
}

/** Returns a function that closes the screens above the tabs, which show the active profile, and then switches. */
export function useSwitchProfile(): (profileId: string) => void {
  const router = useRouter();
  const activeProfileId = useRuntimeState(({ activeProfile }) => activeProfile?.id);
  const { mutate } = useProfileMutation(switchProfile);

  return (profileId) => {
    if (profileId === activeProfileId) {
      return;
    }
    if (router.canDismiss()) {
      router.dismissAll();
    }
    playSelectionHaptic();
    mutate(profileId);
  };
}
