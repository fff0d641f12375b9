import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';

import type { NetworkDevice } from '../../model/network-controller';
import type { ArpEntry, Lease } from './schemas';

function mapDevice(macAddress: string, arpEntries: ArpEntry[] = [], leases: Lease[] = []): NetworkDevice {
  const [arpEntry] = arpEntries;
  const [lease] = leases;
  return {
    id: macAddress,
    kind: 'other',
    name: lease?.hostname ?? arpEntry?.hostname,
    isOnline: arpEntries.some(({ expired }) => !expired),
    isPresenceEstimated: true,
    ipAddresses: uniq([...arpEntries.map(({ ip }) => ip), ...leases.map(({ address }) => address)]),
    macAddress,
    manufacturer: arpEntry?.manufacturer ?? lease?.mac_info,
    networkName: arpEntry?.intf_description ?? lease?.if_descr,
  };
}

/** Returns one device for each MAC address. A device that has only a lease is offline. */
export function mapDevices(arpEntries: ArpEntry[], leases: Lease[]): NetworkDevice[] {
  const arpEntriesByMac = groupBy(arpEntries, ({ mac }) => mac);
  const leasesByMac = groupBy(leases, ({ hwaddr }) => hwaddr);
  const macAddresses = uniq([...Object.keys(arpEntriesByMac), ...Object.keys(leasesByMac)]);
  return macAddresses.map((macAddress) => mapDevice(macAddress, arpEntriesByMac[macAddress], leasesByMac[macAddress]));
}
