import { filterAsync } from 'es-toolkit';

import { LONG_TIMEOUT_MS } from '../../http/http-client';
import type { ContainerAction } from '../../model/container-host';
import { type DockerApi, getContainerPath } from './api';

const LIFECYCLE_ACTIONS = ['start', 'stop', 'restart'] as const;
// Neither a name nor an id can start with an underscore.
const NONEXISTENT_CONTAINER_NAME = '_permission-check';

/** The Engine answers when the grace period of a stop has passed, and with 304 when there was nothing to do. */
export async function sendLifecycleCommand(
  api: DockerApi,
  containerId: string,
  command: 'start' | 'stop' | 'restart' | 'unpause',
): Promise<void> {
  await api.sendRequest({
    method: 'POST',
    path: `${getContainerPath(containerId)}/${command}`,
    timeoutMs: LONG_TIMEOUT_MS,
    isExpectedResponse: ({ status }) => status === 304,
  });
}

export async function startContainer(api: DockerApi, containerId: string): Promise<void> {
  const { State } = await api.inspectContainer(containerId);
  await sendLifecycleCommand(api, containerId, State.Paused ? 'unpause' : 'start');
}

/**
 * A socket proxy does not publish its rules. Each action is sent for a container that cannot exist, so the Engine's 404
 * shows that the proxy lets the action through.
 */
export function listAllowedActions(api: DockerApi): Promise<ContainerAction[]> {
  return filterAsync(LIFECYCLE_ACTIONS, async (action) => {
    const response = await api.sendRequest({
      method: 'POST',
      path: `${getContainerPath(NONEXISTENT_CONTAINER_NAME)}/${action}`,
      isExpectedResponse: ({ status }) => status < 500,
    });
    return response.status === 404;
  });
}
