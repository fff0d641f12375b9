import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/connections/runtime-context';
import { findHostKeyRecord } from '@/database/repositories/host-key-repository';
import type { HostKeyRecord } from '@/database/schema/host-keys';

export const HOST_KEY_QUERY_KEY = ['hostKey'];

export function useHostKeyRecord(serviceId: string): UseQueryResult<HostKeyRecord | null> {
  const { database } = useRuntime();

  return useQuery({
    queryKey: [...HOST_KEY_QUERY_KEY, serviceId],
    queryFn: () => findHostKeyRecord(database, serviceId),
    gcTime: 0,
  });
}
