import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/connections/runtime-context';
import { readServiceSecrets, type ServiceSecrets } from '@/connections/service-secrets';
import type { Service } from '@/database/schema/services';

/** The data is null when the secrets are gone or unreadable. It leaves the cache with the screen. */
export function useServiceSecrets({ secretRef }: Service): UseQueryResult<ServiceSecrets | null> {
  const { secretStore } = useRuntime().platform;
  return useQuery({
    queryKey: ['serviceSecrets', secretRef],
    queryFn: async () => (await readServiceSecrets(secretStore, secretRef)) ?? null,
    staleTime: 'static',
    gcTime: 0,
  });
}
