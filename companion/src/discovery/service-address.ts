import { isIPv6 } from 'node:net';

import type { DiscoveredService } from '@media-control/companion-protocol/discovery';
import { compact } from 'es-toolkit/array/compact';
import { trim } from 'es-toolkit/string/trim';
import { trimEnd } from 'es-toolkit/string/trimEnd';

import type { NetworkedContainer, Topology } from './topology';

const WILDCARD_ADDRESSES = ['0.0.0.0', '::'];
const LOOPBACK_PATTERN = /^(127\.[\d.]+|\[?::1\]?|localhost)$/;

export interface AddressQuery {
  container: NetworkedContainer;
  topology: Topology;
  /** The host at which a phone reaches published ports. */
  serviceHost: string;
  containerPort: number;
  usesTls?: boolean;
  urlBase?: string;
}

type ServiceAddress = Pick<DiscoveredService, 'url' | 'addressProblem'>;

/** A container behind a VPN container uses the network namespace, and so the published ports, of that one. */
function findNetworkOwner(container: NetworkedContainer, { containers }: Topology): NetworkedContainer {
  const owner = /^container:(.+)$/.exec(container.networkMode)?.[1];
  if (owner === undefined) {
    return container;
  }
  return containers.find(({ id, names }) => names.includes(owner) || id.startsWith(owner)) ?? container;
}

export function findServiceAddress(query: AddressQuery): ServiceAddress {
  const { container, topology, serviceHost, containerPort, usesTls = false, urlBase = '' } = query;

  function createAddress(host: string, port: number): ServiceAddress {
    const { origin } = new URL(`${usesTls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`);
    return { url: trimEnd(`${origin}/${trim(urlBase, '/')}`, '/') };
  }

  if (!container.isRunning) {
    return { addressProblem: 'stopped' };
  }
  const { networkMode, addressesByNetwork, publishedPorts } = findNetworkOwner(container, topology);
  if (networkMode === 'host') {
    return createAddress(serviceHost, containerPort);
  }
  const [lanAddress] = compact(topology.lanNetworkNames.map((name) => addressesByNetwork[name]));
  if (lanAddress !== undefined) {
    return createAddress(lanAddress, containerPort);
  }

  const bindings = publishedPorts.filter((port) => port.containerPort === containerPort);
  const isClientLocal = LOOPBACK_PATTERN.test(serviceHost);
  const binding =
    bindings.find(({ hostAddress }) => [serviceHost, ...WILDCARD_ADDRESSES].includes(hostAddress)) ??
    bindings.find(({ hostAddress }) => isClientLocal || !LOOPBACK_PATTERN.test(hostAddress));
  if (!binding) {
    return { addressProblem: bindings.length > 0 ? 'loopbackOnly' : 'noPublishedPort' };
  }
  const { hostAddress, hostPort } = binding;
  return createAddress(WILDCARD_ADDRESSES.includes(hostAddress) ? serviceHost : hostAddress, hostPort);
}
