import type { TitlePart } from '@media-control/services/model/library-manager';

import { useRuntime } from '@/connections/runtime-context';
import { updateTitleIndex } from '@/connections/title-index/update-title-index';
import type { ServiceMutation } from '@/connections/use-service-mutation';
import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { playSelectionHaptic } from '@/ui/haptics';

interface MonitoringChange {
  part: TitlePart;
  isMonitored: boolean;
}

export function useSetMonitored(service: Service): ServiceMutation<MonitoringChange, void> {
  const runtime = useRuntime();

  return useServiceAction({
    service,
    capability: 'libraryManager',
    write: (manager, change: MonitoringChange) => manager.setMonitored(change),
    onSuccess: async (_result, { part, isMonitored }) => {
      playSelectionHaptic();
      if (part.kind === 'title') {
        await updateTitleIndex(runtime, service, { kind: 'update', itemId: part.itemId, state: { isMonitored } });
      }
    },
  });
}
