import { sortBy } from 'es-toolkit/array/sortBy';

import { type ContainerInspection, type Endpoint, getShortId } from '../docker/inspection';

const MIN_MINOR_VERSION_WITH_ENDPOINT_MAC = 44;

export interface NetworkAttachment {
  networkName: string;
  /** The configured fields of the Engine's `EndpointSettings`, without the operational ones. */
  settings: Omit<Endpoint, 'NetworkID' | 'IPAddress'>;
}

/** What an update changes about the old container, apart from its name. */
export interface RestorePoint {
  wasRunning: boolean;
  /** The network that `HostConfig.NetworkMode` names is first. */
  attachments: NetworkAttachment[];
}

/** Older Engines derive the default MAC address from the IP address. A copy would collide when that address is reused. */
function hasDerivedMacAddress({ MacAddress, IPAddress = '' }: Endpoint): boolean {
  const hexOctets = IPAddress.split('.').map((octet) => Number(octet).toString(16).padStart(2, '0'));
  return MacAddress === `02:42:${hexOctets.join(':')}`;
}

function listAttachments(
  { Id, HostConfig, NetworkSettings }: ContainerInspection,
  apiMinorVersion: number,
): NetworkAttachment[] {
  const networkMode = HostConfig.NetworkMode === 'default' ? 'bridge' : HostConfig.NetworkMode;
  if (/^(host|none|container:.+)$/.test(networkMode)) {
    return [];
  }
  const acceptsMacAddress = apiMinorVersion >= MIN_MINOR_VERSION_WITH_ENDPOINT_MAC;
  const endpoints = sortBy(Object.entries(NetworkSettings.Networks), [
    ([networkName, { NetworkID }]) => (networkName === networkMode || NetworkID === networkMode ? 0 : 1),
  ]);

  return endpoints.map(([networkName, endpoint]) => ({
    networkName,
    settings: {
      Aliases: endpoint.Aliases.filter((alias) => alias !== getShortId(Id)),
      IPAMConfig: endpoint.IPAMConfig,
      Links: endpoint.Links,
      DriverOpts: endpoint.DriverOpts,
      GwPriority: endpoint.GwPriority,
      MacAddress: acceptsMacAddress && !hasDerivedMacAddress(endpoint) ? endpoint.MacAddress : undefined,
    },
  }));
}

export function createRestorePoint(container: ContainerInspection, apiMinorVersion: number): RestorePoint {
  return { wasRunning: container.State.Running, attachments: listAttachments(container, apiMinorVersion) };
}
