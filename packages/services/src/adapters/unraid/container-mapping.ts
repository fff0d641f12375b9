import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Container, ContainerAction, ContainerState, UpdateBlocker } from '../../model/container-host';
import { parseStatusText } from '../container-host/status-text';
import { isAnonymousVolume, usesNetworkOf } from '../container-host/update-safety';
import type { DockerContainer, UpdateCandidate } from './schemas';

export const ENVIRONMENT_ID = 'local';

const DOCKER_ID_LENGTH = 64;
const STATES: Record<string, ContainerState> = { RUNNING: 'running', PAUSED: 'paused' };

/** An id starts with the server's own, and in a stats event also with terminal escape sequences. */
export function getDockerId(id: string): string {
  return id.slice(-DOCKER_ID_LENGTH);
}

export function mapContainer(container: DockerContainer, allowedActions: ContainerAction[]): Container {
  const ports = container.ports.map(({ publicPort, privatePort, type }) => ({
    hostPort: publicPort,
    containerPort: privatePort,
    protocol: type.toLowerCase(),
  }));
  return {
    ...parseStatusText(container.status),
    id: container.id,
    environmentId: ENVIRONMENT_ID,
    name: container.names[0] ?? getDockerId(container.id),
    image: container.image,
    stackName: container.labels?.['com.docker.compose.project'],
    // The API has no state for a restarting container.
    state: container.status.startsWith('Restarting') ? 'restarting' : (STATES[container.state] ?? 'stopped'),
    ports: uniqBy(ports, ({ hostPort, protocol }) => `${hostPort}/${protocol}`),
    allowedActions,
  };
}

/** Unraid recreates a container from its template, which names neither its anonymous volumes nor its dependants. */
export function findUpdateBlocker(
  container: UpdateCandidate,
  containers: UpdateCandidate[],
): UpdateBlocker | undefined {
  if (container.mounts.some(({ Name }) => isAnonymousVolume(Name))) {
    return 'anonymousVolumes';
  }
  const owner = { id: getDockerId(container.id), names: container.names };
  const isNetworkShared = containers.some(({ hostConfig }) => usesNetworkOf(hostConfig?.networkMode, owner));
  return isNetworkShared ? 'sharedNetwork' : undefined;
}
