import { compact, uniq } from 'es-toolkit';

import { ServiceError } from '../../http/service-error';
import { type Container, type ContainerHost, type ContainerStats, isSameContainer } from '../../model/container-host';
import { createExpiringCache } from '../container-host/expiring-cache';
import { pollLogs } from '../container-host/poll-logs';
import { readEnvironments } from '../container-host/read-environments';
import { type KomodoApi, UNPAGED } from './api';
import { fetchLogLines } from './logs';
import { listManagedContainers, type ManagedContainer } from './managed-containers';
import { mapContainer, mapStats } from './mapping';
import { containersSchema, type KomodoContainer, serversSchema } from './schemas';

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
    return containers.map((container) => mapContainer(container, { environmentId, permission, managedContainers }));
  }

  async function listServerStats(environmentId: string): Promise<ContainerStats[]> {
    return compact((await fetchContainers(environmentId)).map((container) => mapStats(container, environmentId)));
  }

  return {
    async listContainers() {
      const servers = await api.readResource(serversSchema, 'ListServers', UNPAGED);
      const listedEnvironments = servers
        .filter(({ template, info }) => !template && info.state !== 'Disabled')
        .map(({ id, name, info }) => ({ id, name, isReachable: info.state === 'Ok' }));
      const { environments, rows } = await readEnvironments(listedEnvironments, listServerContainers);
      return { environments, containers: rows };
    },
    async listContainerStats({ containers }) {
      const statsLists = await Promise.all(
        uniq(containers.map((container) => container.environmentId)).map(listServerStats),
      );
      return statsLists.flat().filter((stats) => containers.some((container) => isSameContainer(container, stats)));
    },
    async listContainerUpdates() {
      const managedContainers = await listManagedContainers(api);
      return managedContainers
        .filter((container) => container.hasUpdate)
        .map(({ environmentId, containerId }) => ({ environmentId, containerId }));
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
      const managedContainer = (await listManagedContainers(api)).find((candidate) =>
        isSameContainer(candidate, container),
      );
      if (!managedContainer) {
        throw new ServiceError('rejected', `No stack or deployment has container ${container.containerId}`, {
          reason: 'notFound',
        });
      }
      await managedContainer.applyUpdate();
    },
  };
}
