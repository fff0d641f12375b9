import type { NetworkDevice } from '@media-control/services/model/network-controller';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import GlobeLock from 'lucide-react-native/icons/globe-lock';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Router from 'lucide-react-native/icons/router';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';

import type { FormatMessage } from '@/i18n/catalog';
import type { BadgeProps } from '@/ui/components/status/badge';
import { IconTile } from '@/ui/components/status/icon-tile';

import { getSignalQuality } from './describe-device';

const KIND_ICONS = { equipment: Router, wireless: Wifi, wired: EthernetPort, vpn: GlobeLock, other: MonitorSmartphone };

export function DeviceIcon({ device, size }: { device: NetworkDevice; size?: number }): ReactNode {
  return <IconTile icon={KIND_ICONS[device.kind]} tone={device.isOnline ? 'success' : 'neutral'} size={size} />;
}

/** Marks a device that is offline, has a weak signal or has an update, in that order of priority. */
export function getDeviceBadge(
  { kind, isOnline, signalDbm, hasUpdate }: NetworkDevice,
  formatMessage: FormatMessage,
): BadgeProps | undefined {
  if (!isOnline) {
    return { tone: kind === 'equipment' ? 'warning' : 'neutral', label: formatMessage('network.filter.offline') };
  }
  if (signalDbm !== undefined && getSignalQuality(signalDbm) === 'weak') {
    return { tone: 'warning', label: formatMessage('network.weakSignal') };
  }
  return hasUpdate ? { tone: 'accent', icon: ArrowUp, label: formatMessage('network.update') } : undefined;
}
