import { useRuntimeState } from '@/connections/runtime-context';
import { selectWriteBlock } from '@/connections/write-gate';
import type { Service } from '@/database/schema/services';

/** The first of `services` that refuses writes. */
export function useBlockedService(services: Service[]): Service | undefined {
  return useRuntimeState((state) => services.find(({ id }) => selectWriteBlock(state, id)));
}

/** Those of `services` that are offline or signed out. Unlike a write block, this ignores a lapsed subscription. */
export function useDisconnectedServices(services: Service[]): Service[] {
  return useRuntimeState(({ connectionSnapshots }) =>
    services.filter(({ id }) => connectionSnapshots[id]?.summary.error),
  );
}
