import type { ServiceError } from '@media-control/services/http/service-error';
import type { Release, TitlePart } from '@media-control/services/model/library-manager';
import { useQuery } from '@tanstack/react-query';

import { readFromService } from '@/connections/call-service';
import type { ServiceResult } from '@/connections/queries/use-service-query';
import { useRuntime } from '@/connections/runtime-context';
import type { Service } from '@/database/schema/services';

interface ReleaseSearch {
  result: ServiceResult<Release[]>;
  repeatSearch: () => void;
}

/**
 * Each search counts against the indexers' API limits, so only the user repeats it. A service query would be retried
 * after a timeout and refetched after a write or a reconnection.
 */
export function useReleaseSearch(service: Service, part: TitlePart): ReleaseSearch {
  const runtime = useRuntime();
  const target = { serviceId: service.id, capability: 'libraryManager' } as const;
  const { data, error, isFetching, refetch } = useQuery<Release[], ServiceError>({
    queryKey: ['releases', target, part],
    queryFn: () => readFromService(runtime, target, (manager) => manager.listReleases(part)),
    retry: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });

  return {
    result: isFetching
      ? { service, isLoading: true }
      : { service, isLoading: false, ...(error ? { error } : { data }) },
    repeatSearch: () => void refetch(),
  };
}
