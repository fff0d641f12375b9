import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';
import { StateMessage } from '@/ui/components/feedback/state-message';

/** Says why some readings are missing, and offers to take them. */
export function SleepingDrivesNotice({ service }: { service: Service }): ReactNode {
  const { formatMessage } = useI18n();
  const measurement = useServiceAction({
    service,
    capability: 'storageHost',
    write: async (storageHost) => storageHost.measureSleepingDrives?.(),
    onSuccess: () => showToast({ kind: 'success', title: formatMessage('storage.sleep.done') }),
  });

  return (
    <>
      <StateMessage
        layout="notice"
        icon={Moon}
        tone="accent"
        title={formatMessage('storage.sleep.title')}
        message={formatMessage('storage.sleep.message')}
        action={{
          label: formatMessage('storage.sleep.action'),
          isLoading: measurement.isPending,
          isDisabled: measurement.writeBlock !== undefined,
          onPress: () => measurement.mutate(),
        }}
      />
      <WriteBlockNote service={service} />
    </>
  );
}
