/** `equipment` is a gateway, switch or access point. `other` is a client whose link the service does not report. */
export const DEVICE_KINDS = ['equipment', 'wireless', 'wired', 'vpn', 'other'] as const;

export type DeviceKind = (typeof DEVICE_KINDS)[number];

export interface NetworkDevice {
  /** Unique within one service. */
  id: string;
  kind: DeviceKind;
  name?: string;
  isOnline: boolean;
  /** Set when `isOnline` only means that the device has sent traffic recently. */
  isPresenceEstimated?: boolean;
  /** The main address first. An offline device has its last known ones. */
  ipAddresses: string[];
  macAddress?: string;
  hostName?: string;
  manufacturer?: string;
  model?: string;
  operatingSystem?: string;
  siteName?: string;
  /** The Wi-Fi network, VLAN or interface. */
  networkName?: string;
  /** The access point or switch that the device is connected to. */
  uplinkName?: string;
  signalDbm?: number;
  connectedAtMs?: number;
  /** Only for an offline device. */
  lastSeenAtMs?: number;
  hasUpdate?: boolean;
  /** When a VPN device has to sign in again. */
  keyExpiresAtMs?: number;
}

export interface NetworkController {
  listDevices(): Promise<NetworkDevice[]>;
}
