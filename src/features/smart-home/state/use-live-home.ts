import type { ServiceError } from '@media-control/services/http/service-error';
import type { HomeSnapshot } from '@media-control/services/model/smart-home';
import { useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useServiceStream } from '@/connections/use-service-stream';
import type { Service } from '@/database/schema/services';

import { homeSnapshotQuery } from '../queries';
import { createHomeStore, getSnapshot, type HomeStore, mergeChanges, replaceSnapshot } from './home-store';

interface LiveHome {
  store: HomeStore;
  isLive: boolean;
  streamError?: ServiceError;
}

/** Starts from `initialSnapshot` and follows the service's stream. When that ends, the query cache gets the last state. */
export function useLiveHome(service: Service, initialSnapshot: HomeSnapshot): LiveHome {
  const runtime = useRuntime();
  const [store] = useState(() => createHomeStore(initialSnapshot));
  const [isLive, setIsLive] = useState(false);

  const streamError = useServiceStream({
    serviceId: service.id,
    capability: 'smartHome',
    runStream(smartHome, { signal, onOpen }) {
      const initialEntities = store.getState().entitiesById;

      function handleSnapshot(snapshot: HomeSnapshot): void {
        replaceSnapshot(store, snapshot);
        setIsLive(true);
        onOpen();
      }

      function handleEnd(): void {
        setIsLive(false);
        if (store.getState().entitiesById !== initialEntities) {
          const { queryKey } = homeSnapshotQuery.getOptions(runtime, { service, parameters: {} });
          runtime.queryClient.setQueryData(queryKey, getSnapshot(store));
        }
      }

      return smartHome
        .streamChanges({ signal, onSnapshot: handleSnapshot, onChanges: (changes) => mergeChanges(store, changes) })
        .finally(handleEnd);
    },
  });

  return { store, isLive, streamError };
}
