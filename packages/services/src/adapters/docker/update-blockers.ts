import type { UpdateBlocker } from '../../model/container-host';
import { usesNetworkOf } from '../container-host/update-safety';
import type { ContainerDetails, ContainerSummary } from './schemas';

const ORCHESTRATOR_LABELS = ['com.docker.swarm.task.id', 'PODMAN_SYSTEMD_UNIT'];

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
  const owner = { id: container.Id, names: [container.Name] };
  return allContainers.some(({ HostConfig }) => usesNetworkOf(HostConfig?.NetworkMode, owner))
    ? 'sharedNetwork'
    : undefined;
}

/** Whether a volume is mounted that `HostConfig` does not name, so that a copy of the configuration would lose it. */
export function hasAnonymousVolumes({ Mounts, HostConfig }: ContainerDetails): boolean {
  const namedSources = [
    ...HostConfig.Binds.map((bind) => bind.split(':')[0]),
    ...HostConfig.Mounts.map((mount) => mount.Source),
  ];
  return Mounts.some(({ Type, Name }) => Type === 'volume' && !namedSources.includes(Name));
}
