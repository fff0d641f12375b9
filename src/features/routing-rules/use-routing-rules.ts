import { skipToken, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/connections/runtime-context';
import { useActiveProfile } from '@/connections/use-active-profile';
import type { Database } from '@/database/database';
import { listRoutingRules } from '@/database/repositories/routing-rule-repository';
import type { RoutingRule } from '@/database/schema/routing-rules';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';

const QUERY_NAME = 'routingRules';

/** The active profile's stored rules in order of evaluation, on any tier. Undefined until they have been read. */
export function useRoutingRules(): RoutingRule[] | undefined {
  const { database } = useRuntime();
  const profileId = useActiveProfile()?.id;

  return useQuery({
    queryKey: [QUERY_NAME, profileId],
    queryFn: profileId === undefined ? skipToken : () => listRoutingRules(database, profileId),
    // The sample profile is reset under the same id, so a result must not outlive its screens.
    gcTime: 0,
    throwOnError: true,
  }).data;
}

/** Runs a write of the routing rule repository and reads the rules again. A failure becomes a toast. */
export function useRuleMutation<Variables>(
  write: (database: Database, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const { database, queryClient } = useRuntime();
  const showStorageError = useShowStorageError();

  return useMutation({
    mutationFn: (variables: Variables) => write(database, variables),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [QUERY_NAME] }),
    onError: showStorageError,
  });
}
