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

/** Groups `visibleDevices` by kind: online ones by name, then offline ones. A header counts all `devices` of its kind. */
export function createListItems(devices: NetworkDevice[], visibleDevices = devices): DeviceListItem[] {
  return DEVICE_KINDS.flatMap((kind): DeviceListItem[] => {
    const group = filterDevices(visibleDevices, kind).sort(compareDevices);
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
