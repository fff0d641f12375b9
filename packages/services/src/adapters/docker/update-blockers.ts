import type { UpdateBlocker } from '../../model/container-host';
import type { ContainerDetails, ContainerSummary } from './schemas';

const ORCHESTRATOR_LABELS = ['com.docker.swarm.task.id', 'PODMAN_SYSTEMD_UNIT'];

function usesNetworkOf({ HostConfig }: ContainerSummary, { Id, Name }: ContainerDetails): boolean {
  const owner = /^container:(.+)$/.exec(HostConfig?.NetworkMode ?? '')?.[1];
  return owner !== undefined && (owner === Name || Id.startsWith(owner));
}

/** Returns why recreating `container` is unsafe, whoever performs it. */
export function findUpdateBlocker(
  container: ContainerDetails,
  allContainers: ContainerSummary[],
): UpdateBlocker | undefined {
  if (ORCHESTRATOR_LABELS.some((label) => label in container.Config.Labels)) {
    return 'orchestrated';
  }
  if (container.HostConfig.AutoRemove) {
    return 'autoRemove';
  }
  return allContainers.some((other) => usesNetworkOf(other, container)) ? 'sharedNetwork' : undefined;
}

/** Whether a volume is mounted that `HostConfig` does not name, so that a copy of the configuration would lose it. */
export function hasAnonymousVolumes({ Mounts, HostConfig }: ContainerDetails): boolean {
  const namedSources = [
    ...HostConfig.Binds.map((bind) => bind.split(':')[0]),
    ...HostConfig.Mounts.map((mount) => mount.Source),
  ];
  return Mounts.some(({ Type, Name }) => Type === 'volume' && !namedSources.includes(Name));
}
