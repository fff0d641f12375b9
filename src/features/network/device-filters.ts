import { DEVICE_KINDS, type DeviceKind, type NetworkDevice } from '@media-control/services/model/network-controller';
import { createSearch, type Search } from '@media-control/services/text/search';
import { sortByName } from '@media-control/services/text/sort';
import { partition } from 'es-toolkit/array/partition';

import { getDeviceName } from './describe-device';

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

function getSearchableText(device: NetworkDevice): string {
  const { name, hostName, macAddress, manufacturer, model, operatingSystem, networkName, siteName } = device;
  const addressParts = device.ipAddresses.join(' ').replaceAll('.', ' ');
  return [name, hostName, addressParts, macAddress, manufacturer, model, operatingSystem, networkName, siteName].join(
    ' ',
  );
}

/** The search returns the devices that match every word, by name. A MAC address matches with any separator or none. */
export function createDeviceSearch(devices: NetworkDevice[]): Search<NetworkDevice> {
  const searchTexts = createSearch(sortByName(devices, getDeviceName), getSearchableText);
  return (query) => {
    // Without its dots, a part of an IP address could match the digits of a MAC address.
    const [fragments, words] = partition(query.split(/\s+/), (term) => IPV4_FRAGMENT_PATTERN.test(term));
    let matches = searchTexts(words.join(' '));
    for (const fragment of fragments) {
      matches = matches.filter(({ ipAddresses }) => ipAddresses.some((address) => address.includes(fragment)));
    }
    return matches;
  };
}
