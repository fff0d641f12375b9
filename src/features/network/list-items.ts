import { DEVICE_KINDS, type DeviceKind, type NetworkDevice } from '@media-control/services/model/network-controller';
import { partition } from 'es-toolkit/array/partition';

import { countDevices, filterDevices } from './device-filters';

export type DeviceListItem =
  | { type: 'header'; key: string; kind: DeviceKind; count: number; onlineCount: number }
  | { type: 'device'; key: string; device: NetworkDevice; isFirst: boolean; isLast: boolean };

/** Groups `visibleDevices` by kind: online ones first. A header counts all `devices` of its kind. */
export function createListItems(devices: NetworkDevice[], visibleDevices = devices): DeviceListItem[] {
  return DEVICE_KINDS.flatMap((kind): DeviceListItem[] => {
    const group = partition(filterDevices(visibleDevices, kind), ({ isOnline }) => isOnline).flat();
    const counts = countDevices(filterDevices(devices, kind));
    const rows = group.map((device, index): DeviceListItem => ({
      type: 'device',
      key: `device/${device.id}`,
      device,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    }));
    return rows.length > 0 ? [{ type: 'header', key: kind, kind, ...counts }, ...rows] : [];
  });
}
