import { DEVICE_KINDS, type DeviceKind, type NetworkDevice } from '@media-control/services/model/network-controller';
import { compact } from 'es-toolkit/array/compact';

import { normaliseSearchText } from '@/connections/title-index/search-text';

export type DeviceFilter = 'all' | 'online' | 'offline' | DeviceKind;

const IPV4_FRAGMENT_PATTERN = /^\d*\.[\d.]*$/;

export function filterDevices(devices: NetworkDevice[], filter: DeviceFilter): NetworkDevice[] {
  return devices.filter(
    ({ kind, isOnline }) => filter === 'all' || filter === kind || filter === (isOnline ? 'online' : 'offline'),
  );
}

export function countDevices(devices: NetworkDevice[]): { count: number; onlineCount: number } {
  return { count: devices.length, onlineCount: filterDevices(devices, 'online').length };
}

/** Omits a kind that would match every device or none, unless it is `selectedFilter`. */
export function listFilters(devices: NetworkDevice[], selectedFilter: DeviceFilter): DeviceFilter[] {
  const kinds = DEVICE_KINDS.filter((kind) => {
    const matchCount = filterDevices(devices, kind).length;
    return kind === selectedFilter || (matchCount > 0 && matchCount < devices.length);
  });
  return ['all', 'online', 'offline', ...kinds];
}

function matchesTerm(device: NetworkDevice, term: string): boolean {
  const hasMatchingAddress = device.ipAddresses.some((address) => address.includes(term.toLowerCase()));
  // Without its dots, a part of an IP address could match the digits of a MAC address.
  if (hasMatchingAddress || IPV4_FRAGMENT_PATTERN.test(term)) {
    return hasMatchingAddress;
  }
  const { name, hostName, macAddress, manufacturer, model, operatingSystem, networkName, siteName } = device;
  const text = compact([name, hostName, macAddress, manufacturer, model, operatingSystem, networkName, siteName]).join(
    ' ',
  );
  return normaliseSearchText(text).includes(normaliseSearchText(term));
}

/** Returns the devices that match every word of `query`. A MAC address matches with any separator or none. */
export function searchDevices(devices: NetworkDevice[], query: string): NetworkDevice[] {
  const terms = compact(query.split(/\s+/));
  return devices.filter((device) => terms.every((term) => matchesTerm(device, term)));
}
