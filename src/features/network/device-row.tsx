import type { NetworkDevice } from '@media-control/services/model/network-controller';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { joinLabels } from '@/ui/components/join-labels';
import { Badge } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';

import { getDeviceName } from './describe-device';
import { DeviceIcon, getDeviceBadge } from './device-indicators';

/** `narrow` omits the MAC address. `table` puts the details in columns beside the name, instead of below it. */
export type RowLayout = 'narrow' | 'standard' | 'table';

interface DeviceRowProps {
  serviceId: string;
  device: NetworkDevice;
  layout: RowLayout;
}

function listDetails(device: NetworkDevice, layout: RowLayout): (string | undefined)[] {
  const { macAddress, hostName, model, uplinkName, manufacturer, operatingSystem } = device;
  const [ipAddress] = device.ipAddresses;
  if (layout === 'table') {
    return [ipAddress, macAddress ?? hostName, model ?? uplinkName ?? manufacturer ?? operatingSystem];
  }
  return layout === 'narrow' ? [ipAddress ?? macAddress] : [ipAddress, macAddress];
}

export function DeviceRow({ serviceId, device, layout }: DeviceRowProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { isOnline } = device;
  const details = listDetails(device, layout);
  const name = getDeviceName(device);
  const badge = getDeviceBadge(device, formatMessage);
  const status = formatMessage(isOnline ? 'network.filter.online' : 'network.filter.offline');

  return (
    <Pressable
      feedback="highlight"
      aria-label={joinLabels([name, badge?.label, ...details, status])}
      onPress={() => router.push({ pathname: '/network/device', params: { serviceId, deviceId: device.id } })}
      style={styles.row}
    >
      <DeviceIcon device={device} />
      <View style={styles.titles}>
        <View style={styles.nameLine}>
          <Text variant="headline" color={isOnline ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        {layout !== 'table' && (
          <Text variant="caption" color="textSecondary">
            {joinDetails(details)}
          </Text>
        )}
      </View>
      {layout === 'table' && details.map((text, index) => <DetailCell key={index} text={text} />)}
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Pressable>
  );
}

function DetailCell({ text }: { text?: string }): ReactNode {
  return (
    <Text color="textSecondary" numberOfLines={1} style={styles.cell}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  titles: { flex: 1.6 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.spacing.sm },
  name: { flexShrink: 1 },
  cell: { flex: 1 },
}));
