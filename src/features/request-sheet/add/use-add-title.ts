import type { ManagedTitleDetail, NewManagedTitle } from '@media-control/services/model/library-manager';

import { useRuntime } from '@/connections/runtime-context';
import { updateTitleIndex } from '@/connections/title-index/update-title-index';
import { type ServiceMutation, useServiceMutation } from '@/connections/use-service-mutation';
import { useSettings, useUpdateSettings } from '@/connections/use-settings';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';

/** Adds a title to `service`, then indexes it and stores the options for the next title. */
export function useAddTitle(service: Service): ServiceMutation<NewManagedTitle, ManagedTitleDetail> {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const { lastAddOptions } = useSettings();
  const updateSettings = useUpdateSettings();

  return useServiceMutation({
    serviceId: service.id,
    capability: 'libraryManager',
    write: (manager, newTitle: NewManagedTitle) => manager.addTitle(newTitle),
    onSuccess: async (title, { rootFolderPath, qualityProfileId }) => {
      // The server has the title now, so a failed local write must not turn the mutation into an error.
      await Promise.allSettled([
        updateTitleIndex(runtime, service, { kind: 'upsert', title }),
        updateSettings({ lastAddOptions: { ...lastAddOptions, [service.id]: { rootFolderPath, qualityProfileId } } }),
      ]);
      showToast({
        kind: 'success',
        title: formatMessage('requestSheet.added', { title: title.name, service: service.name }),
        message: formatMessage('manage.automaticSearch.startedHint'),
      });
    },
  });
}
