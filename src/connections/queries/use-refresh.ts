import { delay } from 'es-toolkit/promise/delay';
import { useState } from 'react';

import { useRuntime } from '../runtime-context';

/** A service that hangs keeps loading, but does not hold the refresh indicator longer than this. */
const MAX_INDICATOR_DURATION_MS = 3_000;

interface Refresh {
  isRefreshing: boolean;
  /** For a button. */
  startRefresh: () => void;
  /** For a screen's `onRefresh`. */
  refreshQueries: () => Promise<void>;
}

/** For pull to refresh and Retry: probes every service again and refetches what the focused screen shows. */
export function useRefresh(): Refresh {
  const { connections, queryClient } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    connections.checkConnections();
    await Promise.race([
      queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false }),
      delay(MAX_INDICATOR_DURATION_MS),
    ]);
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshQueries, startRefresh: () => void refreshQueries() };
}
