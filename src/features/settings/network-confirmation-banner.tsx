import { useMutation } from '@tanstack/react-query';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';

import { useRuntime, useRuntimeState } from '@/connections/runtime-context';
import { confirmHomeNetwork } from '@/connections/service-actions';
import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/components/feedback/banner';

import { useShowStorageError } from './use-show-storage-error';

/** Also shown while the remote address is in use, in which case no other screen asks. */
export function NetworkConfirmationBanner(): ReactNode {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const showStorageError = useShowStorageError();
  const unconfirmedService = useRuntimeState(({ services, connectionSnapshots }) =>
    services.find(({ id }) => connectionSnapshots[id]?.summary.needsNetworkConfirmation),
  );
  const confirmation = useMutation({
    mutationFn: (profileId: string) => confirmHomeNetwork(runtime, profileId),
    onError: showStorageError,
  });

  if (!unconfirmedService) {
    return null;
  }
  return (
    <Banner
      icon={Wifi}
      tone="accent"
      title={formatMessage('serviceError.unconfirmedNetwork.title')}
      message={formatMessage('settings.network.message')}
      action={{
        label: formatMessage('remedy.confirmNetwork'),
        isLoading: confirmation.isPending,
        onPress: () => confirmation.mutate(unconfirmedService.profileId),
      }}
    />
  );
}
