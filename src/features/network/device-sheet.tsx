import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useServices } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { Sheet } from '@/ui/navigation/sheet';
import { useNowMs } from '@/ui/use-now-ms';

import { describePresence, getDeviceName } from './describe-device';
import { DeviceDetails } from './device-details';
import { DeviceIcon } from './device-indicators';
import { useDevices } from './queries';

export function DeviceSheet(): ReactNode {
  const { serviceId, deviceId } = useLocalSearchParams<{ serviceId?: string; deviceId?: string }>();
  const { formatMessage } = useI18n();
  const service = useServices('networkController').find(({ id }) => id === serviceId);

  return service ? (
    <ServiceDeviceSheet service={service} deviceId={deviceId} />
  ) : (
    <Sheet title={formatMessage('network.device')}>
      <MissingDeviceMessage />
    </Sheet>
  );
}

function ServiceDeviceSheet({ service, deviceId }: { service: Service; deviceId?: string }): ReactNode {
  const i18n = useI18n();
  const nowMs = useNowMs();
  const result = useDevices(service);
  const device = result.data?.find(({ id }) => id === deviceId);

  if (!device) {
    return (
      <Sheet title={i18n.formatMessage('network.device')}>
        <QueryView result={result} skeleton={<ListSkeleton leading="none" />} errorLayout="notice">
          {() => <MissingDeviceMessage />}
        </QueryView>
      </Sheet>
    );
  }

  const status = i18n.formatMessage(device.isOnline ? 'network.filter.online' : 'network.filter.offline');
  return (
    <Sheet
      title={getDeviceName(device)}
      subtitle={joinDetails([status, describePresence(device, i18n, nowMs)])}
      leading={<DeviceIcon device={device} size={44} />}
    >
      <ServiceBanner results={[result]} />
      <DeviceDetails device={device} />
    </Sheet>
  );
}

function MissingDeviceMessage(): ReactNode {
  const { formatMessage } = useI18n();
  return (
    <StateMessage
      layout="card"
      icon={SearchX}
      title={formatMessage('network.missing.title')}
      message={formatMessage('network.missing.message')}
    />
  );
}
