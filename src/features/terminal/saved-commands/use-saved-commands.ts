import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/connections/runtime-context';
import type { Database } from '@/database/database';
import { listSavedCommands } from '@/database/repositories/saved-command-repository';
import type { SavedCommand } from '@/database/schema/saved-commands';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';

const QUERY_NAME = 'savedCommands';

/** Undefined until the commands have been read. */
export function useSavedCommands(serviceId: string): SavedCommand[] | undefined {
  const { database } = useRuntime();

  return useQuery({
    queryKey: [QUERY_NAME, serviceId],
    queryFn: () => listSavedCommands(database, serviceId),
    // The sample service is reset under the same id, so a result must not outlive its screens.
    gcTime: 0,
    throwOnError: true,
  }).data;
}

/** Runs a write of the saved command repository and reads the commands again. A failure becomes a toast. */
export function useCommandMutation<Variables>(
  write: (database: Database, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const { database, queryClient } = useRuntime();

  return useMutation({
    mutationFn: (variables: Variables) => write(database, variables),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [QUERY_NAME] }),
    onError: useShowStorageError(),
  });
}
