import type { LiveEvent } from '@media-control/companion-protocol/events';

import { storePushedData } from '@/connections/queries/service-query';
import { useRuntime } from '@/connections/runtime-context';
import { useServiceStream } from '@/connections/use-service-stream';
import type { Service } from '@/database/schema/services';
import { containersQuery, containerUpdatesQuery } from '@/features/containers/queries';

import { updateJobsQuery, volumesQuery } from './queries';

/** Writes the lists that the companion pushes into the query cache. Returns false while the stream is interrupted. */
export function useLiveEvents(service: Service): boolean {
  const runtime = useRuntime();

  function storeEvent(event: LiveEvent): void {
    switch (event.type) {
      case 'inventory':
        storePushedData(runtime, service, containersQuery, event.inventory);
        break;
      case 'updates':
        storePushedData(runtime, service, containerUpdatesQuery, event.updates);
        break;
      case 'volumes':
        storePushedData(runtime, service, volumesQuery, event.volumes);
        break;
      case 'updateJobs':
        storePushedData(runtime, service, updateJobsQuery, event.jobs);
        break;
    }
  }

  const error = useServiceStream({
    serviceId: service.id,
    capability: 'companion',
    runStream: (companion, control) => companion.streamEvents({ ...control, onEvent: storeEvent }),
  });
  return error === undefined;
}
