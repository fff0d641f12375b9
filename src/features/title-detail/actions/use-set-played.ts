import type { LibraryTitleDetail } from '@media-control/services/model/media-server';

import { useRuntime } from '@/connections/runtime-context';
import { updateTitleIndex } from '@/connections/title-index/update-title-index';
import type { ServiceMutation } from '@/connections/use-service-mutation';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { playSuccessHaptic } from '@/ui/haptics';

import type { LibraryRecord } from '../records/title-records';

interface PlayedChange {
  /** The title itself or one of its episodes. */
  itemId: string;
  isPlayed: boolean;
}

export function useSetPlayed({ service, title }: LibraryRecord): ServiceMutation<PlayedChange, LibraryTitleDetail> {
  const runtime = useRuntime();
  const viewerId = service.viewerId ?? undefined;

  return useServiceAction({
    service,
    capability: 'mediaServer',
    isAllowedForMembers: true,
    write: async (server, change: PlayedChange) => {
      await server.setPlayed({ ...change, viewerId });
      // Only the server knows whether one episode has changed the state of its series.
      return server.getTitle({ itemId: title.itemId, viewerId });
    },
    onSuccess: async ({ isPlayed }) => {
      playSuccessHaptic();
      await updateTitleIndex(runtime, service, { kind: 'update', itemId: title.itemId, state: { isPlayed } });
    },
  });
}
