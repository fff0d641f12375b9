import { uniqBy } from 'es-toolkit';

import type { Container, ContainerAction, ContainerState, UpdateBlocker } from '../../model/container-host';
import { parseStatusText } from '../container-host/status-text';
import type { DockerContainer, UpdateCandidate } from './schemas';

export const ENVIRONMENT_ID = 'local';

const DOCKER_ID_LENGTH = 64;
const ANONYMOUS_VOLUME_PATTERN = /^[\da-f]{64}$/;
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
  if (container.mounts.some(({ Name }) => ANONYMOUS_VOLUME_PATTERN.test(Name))) {
    return 'anonymousVolumes';
  }
  const networkModes = [...container.names, getDockerId(container.id)].map((reference) => `container:${reference}`);
  const isNetworkShared = containers.some(
    ({ hostConfig }) => hostConfig && networkModes.includes(hostConfig.networkMode),
  );
  return isNetworkShared ? 'sharedNetwork' : undefined;
}
