import { DEVICE_KINDS, type DeviceKind, type NetworkDevice } from '@media-control/services/model/network-controller';

import { getDeviceName } from './describe-device';
import { countDevices, filterDevices } from './device-filters';

export type DeviceListItem =
  | { type: 'header'; key: string; kind: DeviceKind; count: number; onlineCount: number }
  | { type: 'device'; key: string; device: NetworkDevice; isFirst: boolean; isLast: boolean };

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function compareDevices(first: NetworkDevice, second: NetworkDevice): number {
  return (
    Number(second.isOnline) - Number(first.isOnline) ||
    nameCollator.compare(getDeviceName(first), getDeviceName(second))
  );
}

/** Groups `devices` by kind. Each group has a header, then its online devices by name, then its offline ones. */
export function createListItems(devices: NetworkDevice[]): DeviceListItem[] {
  return DEVICE_KINDS.flatMap((kind): DeviceListItem[] => {
    const group = filterDevices(devices, kind).sort(compareDevices);
    const rows = group.map((device, index): DeviceListItem => ({
      type: 'device',
      key: `device/${device.id}`,
      device,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    }));
    return rows.length > 0 ? [{ type: 'header', key: kind, kind, ...countDevices(group) }, ...rows] : [];
  });
}
