import { hashKey } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function/debounce';
import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';

import type { Runtime } from '@/connections/runtime';
import { useRuntime, useRuntimeState } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';

import { checkStack, synchroniseFindingsUnlessFixing } from './finding-store';
import { listSnapshotQueryKeys } from './stack-snapshot';

/** Leaves the network to the first screen. */
const FIRST_CHECK_DELAY_MS = 2_000;
const CHECK_INTERVAL_MS = 5 * 60_000;
const CHECK_STALE_TIME_MS = 60_000;
/** Lets the replies of one poll arrive before they are diagnosed together. */
const SYNCHRONISATION_DELAY_MS = 150;

/** Returns the function that ends the monitoring. A failed database write is repeated after the next read. */
function startMonitoring(runtime: Runtime, services: Service[]): () => void {
  const queryHashes = new Set(services.flatMap((service) => listSnapshotQueryKeys(runtime, service)).map(hashKey));
  const startCheck = (): void => void checkStack(runtime, CHECK_STALE_TIME_MS).catch(noop);
  const scheduleSynchronisation = debounce(
    () => void synchroniseFindingsUnlessFixing(runtime).catch(noop),
    SYNCHRONISATION_DELAY_MS,
  );

  const firstCheckTimer = setTimeout(startCheck, FIRST_CHECK_DELAY_MS);
  const checkTimer = setInterval(startCheck, CHECK_INTERVAL_MS);
  const unsubscribe = runtime.queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && queryHashes.has(event.query.queryHash)) {
      scheduleSynchronisation();
    }
  });

  return () => {
    clearTimeout(firstCheckTimer);
    clearInterval(checkTimer);
    unsubscribe();
    scheduleSynchronisation.cancel();
  };
}

/** Keeps the findings current in the foreground: from whatever any screen reads, and from a rare check of its own. */
export function useDoctorMonitor(): void {
  const runtime = useRuntime();
  const services = useServices();
  const isInForeground = useRuntimeState((state) => state.isInForeground);

  useEffect(
    () => (isInForeground ? startMonitoring(runtime, services) : undefined),
    [runtime, services, isInForeground],
  );
}
