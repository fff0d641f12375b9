import type { NetworkDevice } from '../../model/network-controller';
import type { TailscaleDevice } from './schemas';

export function mapDevice(device: TailscaleDevice): NetworkDevice {
  return {
    id: device.nodeId,
    kind: 'vpn',
    name: device.name?.split('.')[0] ?? device.hostname,
    isOnline: device.connectedToControl,
    ipAddresses: device.addresses,
    hostName: device.name,
    operatingSystem: device.os,
    lastSeenAtMs: device.connectedToControl ? undefined : device.lastSeen,
    hasUpdate: device.updateAvailable,
    keyExpiresAtMs: device.keyExpiryDisabled ? undefined : device.expires,
  };
}
