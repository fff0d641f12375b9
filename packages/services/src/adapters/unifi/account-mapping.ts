import { compact } from 'es-toolkit/array/compact';
import { differenceBy } from 'es-toolkit/array/differenceBy';

import type { DeviceKind, NetworkDevice } from '../../model/network-controller';
import type { Client, Equipment } from './account-schemas';

const ONLINE_STATES = { connected: 1, pendingAdoption: 2, upgrading: 4, provisioning: 5, adopting: 7 };

interface SiteRows {
  equipment: Equipment[];
  connectedClients: Client[];
  /** Every client that the site has seen, connected or not. */
  knownClients: Client[];
}

function mapEquipment({ mac, name, ip, state, model, upgradable, last_seen }: Equipment): NetworkDevice {
  const isOnline = Object.values(ONLINE_STATES).includes(state);
  return {
    id: mac,
    kind: 'equipment',
    name,
    isOnline,
    ipAddresses: compact([ip]),
    macAddress: mac,
    model,
    hasUpdate: upgradable,
    lastSeenAtMs: isOnline ? undefined : last_seen,
  };
}

function getClientKind({ is_wired }: Client): DeviceKind {
  if (is_wired === undefined) {
    return 'other';
  }
  return is_wired ? 'wired' : 'wireless';
}

function mapClientIdentity(client: Client): Omit<NetworkDevice, 'isOnline'> {
  return {
    id: client.mac,
    kind: getClientKind(client),
    name: client.name ?? client.hostname,
    ipAddresses: compact([client.ip ?? client.last_ip]),
    macAddress: client.mac,
    hostName: client.hostname,
    manufacturer: client.oui,
  };
}

function mapConnectedClient(client: Client, equipment: Equipment[]): NetworkDevice {
  const uplinkMacAddress = client.is_wired ? client.sw_mac : client.ap_mac;
  return {
    ...mapClientIdentity(client),
    isOnline: true,
    networkName: client.essid ?? client.network,
    uplinkName: equipment.find(({ mac }) => mac === uplinkMacAddress)?.name,
    signalDbm: client.signal,
    connectedAtMs: client.assoc_time,
  };
}

function mapOfflineClient(client: Client): NetworkDevice {
  return { ...mapClientIdentity(client), isOnline: false, lastSeenAtMs: client.last_seen };
}

export function mapSiteDevices({ equipment, connectedClients, knownClients }: SiteRows): NetworkDevice[] {
  const offlineClients = differenceBy(knownClients, [...connectedClients, ...equipment], ({ mac }) => mac);
  return [
    ...equipment.map(mapEquipment),
    ...connectedClients.map((client) => mapConnectedClient(client, equipment)),
    ...offlineClients.map(mapOfflineClient),
  ];
}
