import { compact } from 'es-toolkit/array/compact';
import { intersectionBy } from 'es-toolkit/array/intersectionBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import { mapAsync } from 'es-toolkit/array/mapAsync';
import { uniq } from 'es-toolkit/array/uniq';

import { ServiceError } from '../../http/service-error';
import {
  type Container,
  type ContainerEnvironment,
  type ContainerHost,
  type ContainerStats,
  type ContainerUpdate,
  getReferenceKey,
} from '../../model/container-host';
import { createExpiringCache } from '../container-host/expiring-cache';
import { pollLogs } from '../container-host/poll-logs';
import { readEnvironments } from '../container-host/read-environments';
import { type KomodoApi, UNPAGED } from './api';
import { fetchLogLines } from './logs';
import { listManagedContainers, type ManagedContainer } from './managed-containers';
import { mapContainer, mapStats } from './mapping';
import { containersSchema, type KomodoContainer, serversSchema } from './schemas';
import { findUpdateBlocker } from './update-blockers';

// Finding a container's stack costs one request per stack.
const OWNERSHIP_LIFETIME_MS = 60_000;

export function createContainerHost(api: KomodoApi): ContainerHost {
  const getCachedManagedContainers = createExpiringCache<ManagedContainer[]>(OWNERSHIP_LIFETIME_MS);

  function fetchContainers(environmentId: string): Promise<KomodoContainer[]> {
    // Version 2.3 renamed the call and kept this name as an alias.
    return api.readResource(containersSchema, 'ListDockerContainers', { server: environmentId });
  }

  async function listServerContainers(environmentId: string): Promise<Container[]> {
    const [containers, permission, managedContainers] = await Promise.all([
      fetchContainers(environmentId),
      api.getPermission({ type: 'Server', id: environmentId }),
      getCachedManagedContainers('allServers', () => listManagedContainers(api)),
    ]);
    const context = { environmentId, permission, managedContainersByKey: keyBy(managedContainers, getReferenceKey) };
    return containers.map((container) => mapContainer(container, context));
  }

  async function listServerStats(environmentId: string): Promise<ContainerStats[]> {
    return compact((await fetchContainers(environmentId)).map((container) => mapStats(container, environmentId)));
  }

  async function listServerUpdates(
    environmentId: string,
    managedContainers: ManagedContainer[],
  ): Promise<ContainerUpdate[]> {
    const serverContainers = await fetchContainers(environmentId);
    return mapAsync(
      managedContainers.filter((container) => container.hasUpdate && container.environmentId === environmentId),
      async (container) => ({
        environmentId,
        containerId: container.containerId,
        blocker: await findUpdateBlocker(container, serverContainers),
      }),
    );
  }

  async function listEnvironments(): Promise<ContainerEnvironment[]> {
    const servers = await api.readResource(serversSchema, 'ListServers', UNPAGED);
    return servers
      .filter(({ template, info }) => !template && info.state !== 'Disabled')
      .map(({ id, name, info }) => ({ id, name, isReachable: info.state === 'Ok' }));
  }

  return {
    async listContainers() {
      const { environments, rows } = await readEnvironments(await listEnvironments(), listServerContainers);
      return { environments, containers: rows };
    },
    async listContainerStats({ containers }) {
      const statsLists = await Promise.all(
        uniq(containers.map((container) => container.environmentId)).map(listServerStats),
      );
      return intersectionBy(statsLists.flat(), containers, getReferenceKey);
    },
    async listContainerUpdates() {
      const [environments, managedContainers] = await Promise.all([listEnvironments(), listManagedContainers(api)]);
      const { rows } = await readEnvironments(environments, (environmentId) =>
        listServerUpdates(environmentId, managedContainers),
      );
      return rows;
    },
    streamLogs: (options) => pollLogs(options, (lineCount) => fetchLogLines(api, options, lineCount)),
    async startContainer({ environmentId, containerId }) {
      const containers = await fetchContainers(environmentId);
      const isPaused = containers.some(({ name, state }) => name === containerId && state === 'paused');
      await api.runExecution(isPaused ? 'UnpauseContainer' : 'StartContainer', {
        server: environmentId,
        container: containerId,
      });
    },
    stopContainer: ({ environmentId, containerId }) =>
      api.runExecution('StopContainer', { server: environmentId, container: containerId }),
    restartContainer: ({ environmentId, containerId }) =>
      api.runExecution('RestartContainer', { server: environmentId, container: containerId }),
    async updateContainer(container) {
      const managedContainer = (await listManagedContainers(api)).find(
        (candidate) => getReferenceKey(candidate) === getReferenceKey(container),
      );
      if (!managedContainer) {
        throw new ServiceError('rejected', `No stack or deployment has container ${container.containerId}`, {
          reason: 'notFound',
        });
      }
      const blocker = await findUpdateBlocker(managedContainer, await fetchContainers(container.environmentId));
      if (blocker) {
        throw new ServiceError('rejected', `Container ${container.containerId} has the update blocker ${blocker}`);
      }
      await managedContainer.applyUpdate();
    },
  };
}
