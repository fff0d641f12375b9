import type { TitlePart } from '@media-control/services/model/library-manager';
import type { StoredTitle } from '@media-control/services/model/title';
import { queryOptions, skipToken, useQueries, useQueryClient } from '@tanstack/react-query';

import type { ServiceMutation } from '@/connections/use-service-mutation';
import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';

function getStartTimeKey(serviceId: string, itemId: string): string[] {
  return ['searchStartedAtMs', serviceId, itemId];
}

/** For each of `titles`, when `useAutomaticSearch` last started a search for it. */
export function useSearchStartTimesMs(titles: StoredTitle[]): (number | undefined)[] {
  const queries = titles.map(({ serviceId, itemId }) =>
    queryOptions<number>({ queryKey: getStartTimeKey(serviceId, itemId), queryFn: skipToken }),
  );
  return useQueries({ queries }).map(({ data }) => data);
}

export function useAutomaticSearch(service: Service): ServiceMutation<TitlePart, void> {
  const queryClient = useQueryClient();
  const { formatMessage } = useI18n();

  return useServiceAction({
    service,
    capability: 'libraryManager',
    write: (manager, part: TitlePart) => manager.startAutomaticSearch(part),
    onSuccess: (_result, { itemId }) => {
      queryClient.setQueryData(getStartTimeKey(service.id, itemId), Date.now());
      showToast({
        kind: 'success',
        title: formatMessage('manage.automaticSearch.started', { service: service.name }),
        message: formatMessage('manage.automaticSearch.startedHint'),
      });
    },
  });
}
