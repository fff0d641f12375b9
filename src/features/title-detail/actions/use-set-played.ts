import type { LibraryTitleDetail } from '@media-control/services/model/media-server';

import { useRuntime } from '@/connections/runtime-context';
import { updateTitleIndex } from '@/connections/title-index/update-title-index';
import type { ServiceMutation } from '@/connections/use-service-mutation';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';

import type { LibraryRecord } from '../records/title-records';

interface PlayedChange {
  /** The title itself or one of its episodes. */
  itemId: string;
  isPlayed: boolean;
}

export function useSetPlayed({ service, title }: LibraryRecord): ServiceMutation<PlayedChange, LibraryTitleDetail> {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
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
    onSuccess: async ({ isPlayed }, change) => {
      showToast({
        kind: 'success',
        title: formatMessage(change.isPlayed ? 'title.markedWatched' : 'title.markedUnwatched'),
      });
      await updateTitleIndex(runtime, service, { kind: 'update', itemId: title.itemId, state: { isPlayed } });
    },
  });
}
