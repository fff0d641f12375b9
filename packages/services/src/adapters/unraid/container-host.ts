import type { ContainerAction, ContainerHost, LogLine } from '../../model/container-host';
import type { AdapterContext } from '../../model/service-definition';
import { pollLogs } from '../container-host/poll-logs';
import type { UnraidApi } from './api';
import { ENVIRONMENT_ID, findUpdateBlocker, mapContainer } from './container-mapping';
import { collectContainerStats } from './container-stats';
import { containerListSchema, logLineListSchema, updateCandidateListSchema } from './schemas';

const POWER_ACTIONS: ContainerAction[] = ['start', 'stop', 'restart'];

export function createContainerHost(api: UnraidApi, context: AdapterContext): ContainerHost {
  async function listAllowedActions(): Promise<ContainerAction[]> {
    if (!(await api.canUpdate('DOCKER'))) {
      return [];
    }
    return (await api.hasFeature('containerUpdates')) ? [...POWER_ACTIONS, 'update'] : POWER_ACTIONS;
  }

  async function fetchLogLines(id: string, lineCount: number): Promise<LogLine[]> {
    const lines = await api.runQuery(logLineListSchema, 'containerLogs', { id, tail: lineCount });
    return lines.map(({ message, timestamp }) => ({ text: message, source: 'stdout', loggedAtMs: timestamp }));
  }

  return {
    async listContainers() {
      const [containers, allowedActions] = await Promise.all([
        api.runQuery(containerListSchema, 'containers'),
        listAllowedActions(),
      ]);
      return {
        environments: [{ id: ENVIRONMENT_ID, isReachable: true }],
        containers: containers.map((container) => mapContainer(container, allowedActions)),
      };
    },

    async listContainerStats({ containers }) {
      const canCollect = containers.length > 0 && (await api.hasFeature('containerStats'));
      return canCollect ? collectContainerStats(context, containers) : [];
    },

    async listContainerUpdates() {
      if (!(await api.hasFeature('containerUpdates'))) {
        return [];
      }
      const containers = await api.runQuery(updateCandidateListSchema, 'containerUpdates');
      return containers
        .filter(({ isUpdateAvailable }) => isUpdateAvailable)
        .map((container) => ({
          environmentId: ENVIRONMENT_ID,
          containerId: container.id,
          blocker: findUpdateBlocker(container, containers),
        }));
    },

    streamLogs: (options) => pollLogs(options, (lineCount) => fetchLogLines(options.containerId, lineCount)),

    async startContainer({ containerId }) {
      const containers = await api.runQuery(containerListSchema, 'containers');
      const isPaused = containers.some(({ id, state }) => id === containerId && state === 'PAUSED');
      await api.runMutation(isPaused ? 'unpauseContainer' : 'startContainer', containerId);
    },

    stopContainer: ({ containerId }) => api.runMutation('stopContainer', containerId),

    async restartContainer({ containerId }) {
      if (await api.hasFeature('containerRestart')) {
        await api.runMutation('restartContainer', containerId);
        return;
      }
      await api.runMutation('stopContainer', containerId);
      await api.runMutation('startContainer', containerId);
    },

    updateContainer: ({ containerId }) => api.runMutation('updateContainer', containerId),
  };
}
