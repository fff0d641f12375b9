import type { MusicItem } from '@media-control/services/model/music-manager';

import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';

interface MusicActionTarget {
  service: Service;
  item: MusicItem;
  name: string;
  isMonitored: boolean;
  /** When `isMonitored` was read. */
  readAtMs: number;
}

interface MusicActions {
  /** The requested value, from a change until the next read. */
  isMonitored: boolean;
  isBlocked: boolean;
  isSearching: boolean;
  setMonitored: (isMonitored: boolean) => void;
  startSearch: () => void;
}

export function useMusicActions({ service, item, name, isMonitored, readAtMs }: MusicActionTarget): MusicActions {
  const { formatMessage } = useI18n();
  const change = useServiceAction({
    service,
    capability: 'musicManager',
    write: (manager, value: boolean) => manager.setMonitored({ item, isMonitored: value }),
  });
  const search = useServiceAction({
    service,
    capability: 'musicManager',
    write: (manager) => manager.startAutomaticSearch(item),
    onSuccess: () =>
      showToast({
        kind: 'success',
        title: formatMessage('music.searchStarted.title', { name }),
        message: formatMessage('music.searchStarted.message'),
      }),
  });
  const isChangeUnread = change.isPending || (change.isSuccess && change.submittedAt > readAtMs);

  return {
    isMonitored: isChangeUnread ? change.variables : isMonitored,
    isBlocked: change.writeBlock !== undefined,
    isSearching: search.isPending,
    setMonitored: (value) => change.mutate(value),
    startSearch: () => search.mutate(),
  };
}
