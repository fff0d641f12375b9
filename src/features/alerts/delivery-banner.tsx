import { hasErrorKind } from '@media-control/services/http/service-error';
import { useMutation, useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { confirmHomeNetwork } from '@/connections/service-actions';
import { useActiveProfile } from '@/connections/use-active-profile';
import type { AlertPreferences } from '@/database/schema/alerts';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import type { MessageId } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/components/feedback/banner';

import { useDeliveryStatus } from './alert-monitor';
import { ALERT_QUERY_KEYS } from './query-keys';
import { requestNotificationPermission } from './settings/save-preferences';

export function getFailureMessageId(transport: 'relay' | 'ntfy', error: unknown): MessageId {
  return `alerts.failure.${transport}.${hasErrorKind(error, 'unauthorised', 'forbidden') ? 'refused' : 'unreachable'}`;
}

/** Disappears with the answer. The stream connects at its next attempt. */
function NtfyNetworkBanner({ profileId }: { profileId: string }): ReactNode {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const confirmation = useMutation({
    mutationFn: () => confirmHomeNetwork(runtime, profileId),
    onError: useShowStorageError(),
  });

  return (
    !confirmation.isSuccess && (
      <Banner
        icon={Wifi}
        tone="accent"
        title={formatMessage('serviceError.unconfirmedNetwork.title')}
        message={formatMessage('serviceError.unconfirmedNetwork.message', { service: 'ntfy' })}
        action={{ label: formatMessage('remedy.confirmNetwork'), onPress: () => confirmation.mutate() }}
      />
    )
  );
}

/** Says why alerts do not appear, or may be late. Draws nothing when they work or are off. */
export function DeliveryBanner({ transport }: Pick<AlertPreferences, 'transport'>): ReactNode {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const status = useDeliveryStatus();
  const profile = useActiveProfile();
  // The query runs again when the user returns from the system's settings.
  const { data: permission = 'granted' } = useQuery({
    queryKey: ALERT_QUERY_KEYS.permission,
    queryFn: () => runtime.platform.notifications.getPermission(),
  });

  if (transport === 'off') {
    return null;
  }
  if (permission !== 'granted') {
    return (
      <Banner
        icon={BellOff}
        tone="warning"
        title={formatMessage('alerts.permission.title')}
        message={formatMessage('alerts.permission.message')}
        onPress={() => void (permission === 'denied' ? openSettings() : requestNotificationPermission(runtime))}
      />
    );
  }
  if (status.kind !== 'failing' && status.kind !== 'noCompanion') {
    return null;
  }
  const isNetworkUnconfirmed = status.kind === 'failing' && status.error.details.reason === 'unconfirmedNetwork';
  if (transport === 'ntfy' && isNetworkUnconfirmed && profile) {
    return <NtfyNetworkBanner profileId={profile.id} />;
  }
  const causeId =
    status.kind === 'failing' ? getFailureMessageId(transport, status.error) : 'alerts.failure.noCompanion';
  return (
    <Banner
      icon={Clock}
      tone="warning"
      title={formatMessage('alerts.late.title')}
      message={formatMessage('alerts.late.message', { cause: formatMessage(causeId) })}
    />
  );
}
