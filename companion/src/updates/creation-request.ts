import { posix } from 'node:path';

import { difference } from 'es-toolkit/array/difference';
import { omit } from 'es-toolkit/object/omit';
import { omitBy } from 'es-toolkit/object/omitBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { type ContainerInspection, getShortId, type ImageInspection } from '../docker/inspection';
import type { NetworkAttachment } from './restore-point';

/** Fields that the Engine takes whole from the image when the request leaves them out. */
const INHERITED_FIELDS = ['WorkingDir', 'User', 'Healthcheck', 'StopSignal'];

type ImageConfig = ImageInspection['Config'];
type HostConfig = ContainerInspection['HostConfig'];

/** A container that overrides the entrypoint does not inherit the image's command. */
function copyCommand({ Entrypoint, Cmd }: ImageConfig, defaults: ImageConfig): Partial<ImageConfig> {
  if (isEqual(Entrypoint, defaults.Entrypoint)) {
    return { Entrypoint: undefined, Cmd: isEqual(Cmd, defaults.Cmd) ? undefined : Cmd };
  }
  // [''] is how a request clears the image's entrypoint.
  return { Entrypoint: Entrypoint.length > 0 ? Entrypoint : [''], Cmd };
}

function hasGeneratedHostname({ Id, Config, HostConfig }: ContainerInspection): boolean {
  return (
    Config.Hostname === getShortId(Id) ||
    HostConfig.NetworkMode.startsWith('container:') ||
    HostConfig.UTSMode === 'host'
  );
}

/** Leaves out what came from the old image, which would otherwise override the new image's defaults. */
function copyConfig(container: ContainerInspection, defaults: ImageConfig): Record<string, unknown> {
  const { Config, HostConfig } = container;
  const inheritedFields = INHERITED_FIELDS.filter((field) => isEqual(Config[field], defaults[field]));
  return {
    ...omit(Config, inheritedFields),
    ...copyCommand(Config, defaults),
    Hostname: hasGeneratedHostname(container) ? undefined : Config.Hostname,
    Env: difference(Config.Env, defaults.Env),
    Labels: omitBy(Config.Labels, (value, name) => defaults.Labels[name] === value),
    Volumes: omit(Config.Volumes, Object.keys(defaults.Volumes)),
    ExposedPorts: omit(
      Config.ExposedPorts,
      difference(Object.keys(defaults.ExposedPorts), Object.keys(HostConfig.PortBindings)),
    ),
  };
}

/** Mounts each anonymous volume by its generated name, which only the top-level `Mounts` has. */
function copyHostConfig({ HostConfig, Mounts }: ContainerInspection): HostConfig {
  const volumes = Mounts.filter(({ Type }) => Type === 'volume');
  // A bind without a colon is an anonymous volume.
  const binds = HostConfig.Binds.filter((bind) => bind.includes(':'));
  const declaredMounts = HostConfig.Mounts.map((mount) => {
    const volume = volumes.find(({ Destination }) => Destination === posix.resolve('/', mount.Target));
    return volume ? { ...mount, Source: volume.Name } : mount;
  });
  const declaredSources = [...binds.map((bind) => bind.split(':')[0]), ...declaredMounts.map(({ Source }) => Source)];
  const undeclaredMounts = volumes
    .filter(({ Name }) => !declaredSources.includes(Name))
    .map(({ Name, Destination, RW }) => ({ Type: 'volume', Source: Name, Target: Destination, ReadOnly: !RW }));
  return { ...HostConfig, Binds: binds, Mounts: [...declaredMounts, ...undeclaredMounts] };
}

/** Returns the body of `POST /containers/create` for a copy of `container` on the newest image of its reference. */
export function buildCreationRequest(
  container: ContainerInspection,
  oldImage: ImageInspection,
  primaryAttachment?: NetworkAttachment,
): Record<string, unknown> {
  return {
    ...copyConfig(container, oldImage.Config),
    HostConfig: copyHostConfig(container),
    // API versions below 1.44 accept only one network at creation.
    NetworkingConfig: primaryAttachment && {
      EndpointsConfig: { [primaryAttachment.networkName]: primaryAttachment.settings },
    },
  };
}
