import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Runtime } from '@/connections/runtime';
import { useRuntime } from '@/connections/runtime-context';
import { useActiveProfile } from '@/connections/use-active-profile';
import { useServices } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { useShowWriteError } from '@/features/service-state/use-show-write-error';
import { useDisconnectedServices } from '@/features/services/use-blocked-services';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';

import { type Family, loadFamily } from '../setup/family';
import { AccountChangeError } from '../setup/family-actions';

const FAMILY_KEY = 'family';

export function useFamily(): UseQueryResult<Family | null> {
  const runtime = useRuntime();
  const profileId = useActiveProfile()?.id;
  const secretRefs = useServices().map(({ secretRef }) => secretRef);
  // The result holds the members' credentials, so it leaves the cache with its last screen.
  return useQuery({ queryKey: [FAMILY_KEY, profileId, secretRefs], queryFn: () => loadFamily(runtime), gcTime: 0 });
}

/** Changes to the family run one at a time. A failure becomes a toast. */
export function useFamilyMutation<Variables = void, Result = void>(
  changeFamily: (runtime: Runtime, variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Variables> {
  const runtime = useRuntime();
  const showWriteError = useShowWriteError();
  const showStorageError = useShowStorageError();

  return useMutation({
    scope: { id: FAMILY_KEY },
    mutationFn: (variables: Variables) => changeFamily(runtime, variables),
    onSuccess,
    onError: (error) =>
      error instanceof AccountChangeError ? showWriteError(error.service, error.cause) : showStorageError(),
    onSettled: () => runtime.queryClient.invalidateQueries({ queryKey: [FAMILY_KEY] }),
  });
}

/**
 * The first of `services` when all of them are disconnected, and otherwise undefined. An account change runs on every
 * server that answers, so one such server is enough to start it.
 */
export function useAccountChangeBlocker(services: Service[]): Service | undefined {
  const disconnectedServices = useDisconnectedServices(services);
  return disconnectedServices.length === services.length ? services[0] : undefined;
}
