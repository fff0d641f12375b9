import type { UseQueryOptions } from '@tanstack/react-query';

import type { Queryable } from '@/database/database';
import { findHostKeyRecord } from '@/database/repositories/host-key-repository';
import type { HostKeyRecord } from '@/database/schema/host-keys';
import type { Service } from '@/database/schema/services';

export function getHostKeyQuery(database: Queryable, service: Service): UseQueryOptions<HostKeyRecord | null> {
  return {
    queryKey: ['hostKey', service.id],
    queryFn: () => findHostKeyRecord(database, service.id),
    enabled: service.type === 'ssh',
    gcTime: 0,
  };
}
