import type { NetworkController, NetworkDevice } from '@media-control/services/model/network-controller';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { kebabCase } from 'es-toolkit/string/kebabCase';

import { getFluctuation } from './fluctuation';

interface SceneDevice extends Pick<NetworkDevice, 'kind' | 'model' | 'signalDbm' | 'hasUpdate'> {
  name: string;
  /** The last byte of the IP address. */
  hostNumber: number;
  offlineHours?: number;
}

const SIGNAL_VARIATION_DB = 3;

const SCENE_DEVICES: readonly SceneDevice[] = [
  { kind: 'equipment', name: 'Gateway', hostNumber: 1, model: 'UCG Ultra' },
  { kind: 'equipment', name: 'Office switch', hostNumber: 2, model: 'USW Lite 16 PoE', hasUpdate: true },
  { kind: 'equipment', name: 'Hallway AP', hostNumber: 3, model: 'U7 Pro' },
  { kind: 'equipment', name: 'Garden AP', hostNumber: 4, model: 'U6 Mesh', offlineHours: 2 },
  { kind: 'wired', name: 'atlas', hostNumber: 20 },
  { kind: 'wired', name: 'pve-1', hostNumber: 21 },
  { kind: 'wired', name: 'pve-2', hostNumber: 22 },
  { kind: 'wired', name: 'truenas', hostNumber: 23 },
  { kind: 'wired', name: 'pihole', hostNumber: 24 },
  { kind: 'wired', name: 'Home Assistant', hostNumber: 25 },
  { kind: 'wired', name: 'Television', hostNumber: 40 },
  { kind: 'wired', name: 'Office desktop', hostNumber: 41 },
  { kind: 'wired', name: 'Lighting bridge', hostNumber: 42 },
  { kind: 'wired', name: 'Driveway camera', hostNumber: 43 },
  { kind: 'wired', name: 'Games console', hostNumber: 44, offlineHours: 15 },
  { kind: 'wireless', name: 'Alex’s phone', hostNumber: 101, signalDbm: -48 },
  { kind: 'wireless', name: 'Alex’s laptop', hostNumber: 102, signalDbm: -52 },
  { kind: 'wireless', name: 'Alex’s watch', hostNumber: 103, signalDbm: -55 },
  { kind: 'wireless', name: 'Sam’s phone', hostNumber: 104, signalDbm: -54 },
  { kind: 'wireless', name: 'Sam’s laptop', hostNumber: 105, signalDbm: -66 },
  { kind: 'wireless', name: 'Family tablet', hostNumber: 106, signalDbm: -50 },
  { kind: 'wireless', name: 'Kitchen speaker', hostNumber: 110, signalDbm: -56 },
  { kind: 'wireless', name: 'Bedroom speaker', hostNumber: 111, signalDbm: -68 },
  { kind: 'wireless', name: 'Soundbar', hostNumber: 112, signalDbm: -44 },
  { kind: 'wireless', name: 'Coffee maker', hostNumber: 120, signalDbm: -55 },
  { kind: 'wireless', name: 'Doorbell', hostNumber: 121, signalDbm: -80 },
  { kind: 'wireless', name: 'Thermostat', hostNumber: 122, signalDbm: -51 },
  { kind: 'wireless', name: 'Robot vacuum', hostNumber: 123, signalDbm: -65 },
  { kind: 'wireless', name: 'Washing machine', hostNumber: 124, signalDbm: -70 },
  { kind: 'wireless', name: 'Floor lamp', hostNumber: 125, signalDbm: -47 },
  { kind: 'wireless', name: 'Solar inverter', hostNumber: 126, signalDbm: -81 },
  { kind: 'wireless', name: 'Weather station', hostNumber: 127, signalDbm: -69 },
  { kind: 'wireless', name: 'Office fan', hostNumber: 128, signalDbm: -53 },
  { kind: 'wireless', name: 'Printer', hostNumber: 130, offlineHours: 5 },
  { kind: 'wireless', name: 'E-reader', hostNumber: 131, offlineHours: 74 },
];

const LINKS_BY_KIND: Partial<Record<NetworkDevice['kind'], Partial<NetworkDevice>>> = {
  wired: { networkName: 'LAN', uplinkName: 'Office switch' },
  wireless: { networkName: 'Home', uplinkName: 'Hallway AP' },
};

/** The first byte marks the address as locally administered, so it belongs to no manufacturer. */
function createMacAddress(hostNumber: number): string {
  const bytes = [2, ...[37, 101, 59, 173, 211].map((factor) => (hostNumber * factor) % 256)];
  return bytes.map((byte) => byte.toString(16).padStart(2, '0')).join(':');
}

function createDevice(
  { hostNumber, offlineHours, signalDbm, ...scene }: SceneDevice,
  startedAtMs: number,
  nowMs: number,
): NetworkDevice {
  const device = {
    ...scene,
    id: String(hostNumber),
    ipAddresses: [`192.168.1.${hostNumber}`],
    macAddress: createMacAddress(hostNumber),
    hostName: `${kebabCase(scene.name.replace('’s', ''))}.lan`,
  };
  if (offlineHours !== undefined) {
    return { ...device, isOnline: false, lastSeenAtMs: startedAtMs - hoursToMilliseconds(offlineHours) };
  }
  return {
    ...device,
    ...LINKS_BY_KIND[scene.kind],
    isOnline: true,
    signalDbm: signalDbm && Math.round(signalDbm + SIGNAL_VARIATION_DB * getFluctuation(nowMs, hostNumber)),
    // Equipment and servers have the lowest host numbers and the longest connections.
    connectedAtMs: startedAtMs - hoursToMilliseconds(1000 / hostNumber),
  };
}

export function createNetworkController(getNowMs: () => number): NetworkController {
  const startedAtMs = getNowMs();
  return { listDevices: async () => SCENE_DEVICES.map((scene) => createDevice(scene, startedAtMs, getNowMs())) };
}
