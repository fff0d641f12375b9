import { randomBytes } from 'node:crypto';

import { uniqBy } from 'es-toolkit/array/uniqBy';

import {
  addContainer,
  type EndpointSettings,
  type EngineState,
  type FakeContainer,
  type FakeImage,
  type HostConfig,
  type ImageConfig,
  type PortBindings,
} from './engine-state';
import { ensureVolume } from './volumes';

export interface CreationRequest extends ImageConfig {
  Image: string;
  HostConfig?: HostConfig;
  NetworkingConfig?: { EndpointsConfig?: Record<string, EndpointSettings> };
}

interface MountRequest {
  /** A host path or a volume's name. Absent for an anonymous volume. */
  source?: string;
  target: string;
}

function generateId(): string {
  return randomBytes(32).toString('hex');
}

export function listPublishedPorts(portBindings: PortBindings = {}): FakeContainer['ports'] {
  return Object.entries(portBindings).flatMap(([portAndProtocol, bindings]) =>
    bindings.map(({ HostIp = '0.0.0.0', HostPort }) => ({
      IP: HostIp,
      PrivatePort: Number.parseInt(portAndProtocol),
      PublicPort: Number(HostPort),
      Type: portAndProtocol.endsWith('/udp') ? 'udp' : 'tcp',
    })),
  );
}

export function listRequestedMounts({ Binds = [], Mounts = [] }: HostConfig = {}): MountRequest[] {
  return [
    ...Binds.map((bind) => bind.split(':')).map(([source, target = '']) => ({ source, target })),
    ...Mounts.map(({ Source, Target }) => ({ source: Source, target: Target })),
  ];
}

function createMount(
  state: EngineState,
  { source = generateId(), target }: MountRequest,
): FakeContainer['mounts'][number] {
  if (source.startsWith('/')) {
    return { Type: 'bind', Source: source, Destination: target };
  }
  ensureVolume(state, source);
  return { Type: 'volume', Name: source, Destination: target };
}

/** Merges the image's defaults into the request. A path in `Volumes` that nothing is mounted at gets a new volume. */
export function createContainer(
  state: EngineState,
  name: string,
  image: FakeImage,
  request: CreationRequest,
): FakeContainer {
  const { HostConfig: hostConfig = {}, NetworkingConfig, ...requestedConfig } = request;
  const { NetworkMode = 'bridge' } = hostConfig;
  const defaults = image.config ?? {};
  const id = generateId();
  const config = {
    Hostname: id.slice(0, 12),
    Tty: false,
    ...defaults,
    ...requestedConfig,
    Env: uniqBy([...(request.Env ?? []), ...(defaults.Env ?? [])], (entry) => entry.split('=')[0]),
    Labels: { ...defaults.Labels, ...request.Labels },
    Volumes: { ...defaults.Volumes, ...request.Volumes },
  };
  const mountRequests = [
    ...listRequestedMounts(hostConfig),
    ...Object.keys(config.Volumes).map((target) => ({ target })),
  ];
  const defaultNetworks = NetworkMode.startsWith('container:') ? {} : { [NetworkMode]: {} };

  return addContainer(state, {
    id,
    name,
    imageId: image.id,
    status: 'created',
    config,
    hostConfig: { ...hostConfig, NetworkMode },
    networks: NetworkingConfig?.EndpointsConfig ?? defaultNetworks,
    mounts: uniqBy(mountRequests, ({ target }) => target).map((mountRequest) => createMount(state, mountRequest)),
    ports: listPublishedPorts(hostConfig.PortBindings),
  });
}
