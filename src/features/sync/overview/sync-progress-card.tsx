import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import type { Remedy } from '@/features/service-state/describe-service-error';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';
import type { ButtonAction } from '@/ui/components/controls/button';

import { trustCurrentNetwork } from '../backend/backend-network';
import { describeSyncError } from '../describe-sync-error';
import type { SyncBackend } from '../engine/sync-configuration';
import { requestSync, useSyncRun } from '../queries';
import { StatusCard } from './status-card';

/** The state of the current or last sync, and the next step after a failure. */
export function SyncProgressCard({ backend, serverName }: { backend: SyncBackend; serverName?: string }): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const { formatMessage } = useI18n();
  const showStorageError = useShowStorageError();
  const { error, isFetching } = useSyncRun();
  const startSync = (): void => requestSync(runtime);
  const { mutate: confirmNetwork } = useMutation({
    mutationFn: () => trustCurrentNetwork(runtime, backend),
    onSuccess: startSync,
    onError: showStorageError,
  });

  function getRemedyAction(remedy: Remedy): ButtonAction {
    switch (remedy) {
      case 'retry':
        return { label: formatMessage('remedy.retry'), isLoading: isFetching, onPress: startSync };
      case 'confirmNetwork':
        return { label: formatMessage('remedy.confirmNetwork'), isLoading: isFetching, onPress: confirmNetwork };
      case 'pairAgain':
        return { label: formatMessage('remedy.pairAgain'), onPress: () => router.push('/scanner') };
      default:
        return { label: formatMessage('sync.reviewSetup'), onPress: () => router.push('/sync/setup') };
    }
  }

  if (error) {
    const { remedy, ...description } = describeSyncError(error, formatMessage, serverName);
    return <StatusCard {...description} action={getRemedyAction(remedy)} />;
  }
  return (
    <StatusCard
      icon={isFetching ? RefreshCw : Check}
      tone={isFetching ? 'accent' : 'success'}
      title={formatMessage(isFetching ? 'sync.running' : 'sync.upToDate')}
      message={formatMessage('sync.schedule')}
      action={{ icon: RefreshCw, label: formatMessage('sync.syncNow'), isLoading: isFetching, onPress: startSync }}
    />
  );
}
