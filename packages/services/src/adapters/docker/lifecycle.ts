import { filterAsync } from 'es-toolkit/array/filterAsync';

import { LONG_TIMEOUT_MS } from '../../http/http-client';
import type { ContainerAction } from '../../model/container-host';
import { type DockerApi, getContainerPath } from './api';

const LIFECYCLE_ACTIONS = ['start', 'stop', 'restart'] as const;
const PLACEHOLDER_CONTAINER_NAME = 'permission-check';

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
 * A socket proxy does not publish its rules. It applies those for POST to every method but GET and HEAD, so an OPTIONS
 * request, on which the Engine does not act, shows whether it refuses an action.
 */
export function listAllowedActions(api: DockerApi): Promise<ContainerAction[]> {
  return filterAsync(LIFECYCLE_ACTIONS, async (action) => {
    const response = await api.sendRequest({
      method: 'OPTIONS',
      path: `${getContainerPath(PLACEHOLDER_CONTAINER_NAME)}/${action}`,
      isExpectedResponse: ({ status }) => status < 500,
    });
    return response.status !== 403;
  });
}
