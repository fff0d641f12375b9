import {
  inventorySchema,
  MAX_STATS_CONTAINER_COUNT,
  statsListSchema,
} from '@media-control/companion-protocol/containers';
import { logEventSchema } from '@media-control/companion-protocol/events';
import {
  API_PATHS,
  type ContainerEndpoint,
  getContainerEndpointPath,
  getUpdateJobPath,
} from '@media-control/companion-protocol/paths';
import { updateJobSchema, updateListSchema, type UpdateStatus } from '@media-control/companion-protocol/updates';
import { chunk } from 'es-toolkit/array/chunk';

import { type HttpClient, LONG_TIMEOUT_MS } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import { pollTask } from '../../http/poll-task';
import { ServiceError, type ServiceErrorReason } from '../../http/service-error';
import type { ContainerHost, ContainerReference, ContainerStats } from '../../model/container-host';
import { streamLiveEvents } from './companion';
import { streamEvents } from './event-stream';

const FAILURE_REASONS: Partial<Record<UpdateStatus, ServiceErrorReason>> = {
  failed: 'updateFailed',
  rolledBack: 'updateRolledBack',
  rollbackFailed: 'rollbackFailed',
};

function createActionRequest({ containerId }: ContainerReference, endpoint: ContainerEndpoint): HttpRequest {
  return { method: 'POST', path: getContainerEndpointPath(containerId, endpoint), timeoutMs: LONG_TIMEOUT_MS };
}

async function updateContainer(http: HttpClient, container: ContainerReference): Promise<void> {
  const { id } = await http.requestJson(updateJobSchema, createActionRequest(container, 'update'));
  const { status } = await pollTask(
    () => http.requestJson(updateJobSchema, { path: getUpdateJobPath(id) }),
    ({ finishedAtMs }) => finishedAtMs !== undefined,
  );
  const reason = FAILURE_REASONS[status];
  if (reason) {
    throw new ServiceError('rejected', `Update job ${id} ended with status ${status}`, { reason });
  }
}

async function fetchStats(http: HttpClient, containers: ContainerReference[]): Promise<ContainerStats[]> {
  const json = { containerIds: containers.map(({ containerId }) => containerId) };
  return (await http.requestJson(statsListSchema, { method: 'POST', path: API_PATHS.containerStats, json })).stats;
}

export function createContainerHost(http: HttpClient): ContainerHost {
  async function sendAction(container: ContainerReference, endpoint: ContainerEndpoint): Promise<void> {
    await http.sendRequest(createActionRequest(container, endpoint));
  }

  return {
    listContainers: () => http.requestJson(inventorySchema, { path: API_PATHS.containers }),
    async listContainerStats({ containers }) {
      const batches = chunk(containers, MAX_STATS_CONTAINER_COUNT);
      return (await Promise.all(batches.map((batch) => fetchStats(http, batch)))).flat();
    },
    listContainerUpdates: async () =>
      (await http.requestJson(updateListSchema, { path: API_PATHS.updates, timeoutMs: LONG_TIMEOUT_MS })).updates,
    streamLogs: ({ containerId, tailLineCount, signal, onOpen, onLines }) =>
      streamEvents(http, logEventSchema, {
        path: getContainerEndpointPath(containerId, 'logs'),
        query: { tailLineCount },
        signal,
        onOpen,
        onEvent: ({ lines }) => onLines(lines),
      }),
    startContainer: (container) => sendAction(container, 'start'),
    stopContainer: (container) => sendAction(container, 'stop'),
    restartContainer: (container) => sendAction(container, 'restart'),
    updateContainer: (container) => updateContainer(http, container),
    streamInventory: ({ onInventory, onUpdates, ...control }) =>
      streamLiveEvents(http, {
        ...control,
        onEvent(event) {
          if (event.type === 'inventory') {
            onInventory(event.inventory);
          } else if (event.type === 'updates') {
            onUpdates(event.updates);
          }
        },
      }),
  };
}
