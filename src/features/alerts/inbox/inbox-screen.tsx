import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { updateAlertStatuses } from '@/database/repositories/alert-repository';
import type { StoredAlert } from '@/database/schema/alerts';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { DeliveryBanner } from '../delivery-banner';
import { useAlertPreferences, useInboxAlerts } from '../queries';
import { ALERT_QUERY_KEYS } from '../query-keys';
import { InboxList } from './inbox-list';

const SETTINGS_PATH = '/settings/alerts';

export function InboxScreen(): ReactNode {
  const router = useRouter();
  const { database, queryClient } = useRuntime();
  const { formatMessage } = useI18n();
  const showStorageError = useShowStorageError();
  const alerts = useInboxAlerts();
  const newestAlert = alerts?.[0];

  function setStatuses(status: StoredAlert['status']): void {
    if (newestAlert) {
      updateAlertStatuses(database, newestAlert.profileId, { status, untilMs: newestAlert.occurredAtMs }).then(
        () => queryClient.invalidateQueries({ queryKey: ALERT_QUERY_KEYS.inbox }),
        showStorageError,
      );
    }
  }

  // New alerts keep their mark until the user leaves the inbox.
  const markAllRead = useEffectEvent(() => setStatuses('read'));
  useEffect(() => () => markAllRead(), []);

  const menuItems = [
    { label: formatMessage('alerts.settings'), onSelect: () => router.push(SETTINGS_PATH) },
    {
      label: formatMessage('alerts.clear'),
      isDestructive: true,
      isDisabled: !newestAlert,
      onSelect: () => setStatuses('cleared'),
    },
  ];

  return (
    <>
      <ScreenHeader
        title={formatMessage('alerts.title')}
        trailing={<MenuButton label={formatMessage('common.moreActions')} items={menuItems} />}
      />
      <InboxBody alerts={alerts} />
    </>
  );
}

function InboxBody({ alerts }: { alerts: StoredAlert[] | undefined }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const transport = useAlertPreferences()?.transport;

  if (!alerts || !transport) {
    return (
      <ScrollScreen width="full">
        <ListSkeleton />
      </ScrollScreen>
    );
  }
  const banner = <DeliveryBanner transport={transport} />;
  if (alerts.length > 0) {
    return <InboxList alerts={alerts} banner={banner} />;
  }
  return (
    <ScrollScreen width="full">
      {banner}
      {transport === 'off' ? (
        <StateMessage
          icon={BellOff}
          title={formatMessage('alerts.off.title')}
          message={formatMessage('alerts.off.message')}
          action={{ label: formatMessage('alerts.off.action'), onPress: () => router.push(SETTINGS_PATH) }}
        />
      ) : (
        <StateMessage
          icon={Bell}
          title={formatMessage('alerts.empty.title')}
          message={formatMessage('alerts.empty.message')}
          secondaryAction={{ label: formatMessage('alerts.settings'), onPress: () => router.push(SETTINGS_PATH) }}
        />
      )}
    </ScrollScreen>
  );
}
