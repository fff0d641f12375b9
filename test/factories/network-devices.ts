import type { NetworkDevice } from '@media-control/services/model/network-controller';

export function createNetworkDevice(overrides: Partial<NetworkDevice> = {}): NetworkDevice {
  return { id: 'device-1', kind: 'wired', isOnline: true, ipAddresses: [], ...overrides };
}
