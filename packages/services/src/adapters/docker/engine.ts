import { groupBy } from 'es-toolkit/array/groupBy';

import type {
  Container,
  ContainerAction,
  ContainerHost,
  ContainerReference,
  ContainerStats,
} from '../../model/container-host';
import { createExpiringCache } from '../container-host/expiring-cache';
import { type DockerApi, ignoreErrorStatus } from './api';
import { sendLifecycleCommand, startContainer } from './lifecycle';
import { streamLogs } from './logs';
import { mapContainer } from './mapping';
import { createStatsReader } from './stats';
import { createUpdateDetector, type OutdatedContainer } from './update-detection';

const SIGKILL_EXIT_CODE = 137;
const EXIT_CAUSE_LIFETIME_MS = 10 * 60_000;

/** The reads of one Engine that keep state between calls. */
export interface DockerEngine {
  api: DockerApi;
  listContainers(allowedActions: ContainerAction[]): Promise<Container[]>;
  listContainerStats(containers: ContainerReference[]): Promise<ContainerStats[]>;
  listOutdatedContainers(): Promise<OutdatedContainer[]>;
}

export function createDockerEngine({ api, environmentId }: { api: DockerApi; environmentId: string }): DockerEngine {
  const getCachedExitCause = createExpiringCache<boolean | undefined>(EXIT_CAUSE_LIFETIME_MS);

  /** The list does not tell the kernel's SIGKILL from that of a stop whose grace period ran out. */
  async function addExitCause(container: Container): Promise<Container> {
    const { id, exitCode, stateDurationSec = 0 } = container;
    if (exitCode !== SIGKILL_EXIT_CODE) {
      return container;
    }
    const isOutOfMemory = await getCachedExitCause(`${id} ${stateDurationSec}`, async () => {
      const details = await api.inspectContainer(id).catch(ignoreErrorStatus);
      return details?.State.OOMKilled;
    });
    return { ...container, isOutOfMemory };
  }

  return {
    api,
    async listContainers(allowedActions) {
      const summaries = await api.listContainers();
      return Promise.all(
        summaries.map((summary) => addExitCause(mapContainer(summary, { environmentId, allowedActions }))),
      );
    },
    listContainerStats: createStatsReader(api),
    listOutdatedContainers: createUpdateDetector(api),
  };
}

type EngineOperations = Pick<
  ContainerHost,
  'listContainerStats' | 'streamLogs' | 'startContainer' | 'stopContainer' | 'restartContainer'
>;

/** The part of a `ContainerHost` that is the same for a bare Engine and for Engines behind a manager. */
export function createEngineOperations(getEngine: (environmentId: string) => DockerEngine): EngineOperations {
  return {
    async listContainerStats({ containers }) {
      const groups = Object.entries(groupBy(containers, (container) => container.environmentId));
      const statsLists = await Promise.all(
        groups.map(([environmentId, group]) => getEngine(environmentId).listContainerStats(group)),
      );
      return statsLists.flat();
    },
    streamLogs: (options) => streamLogs(getEngine(options.environmentId).api, options),
    startContainer: ({ environmentId, containerId }) => startContainer(getEngine(environmentId).api, containerId),
    stopContainer: ({ environmentId, containerId }) =>
      sendLifecycleCommand(getEngine(environmentId).api, containerId, 'stop'),
    restartContainer: ({ environmentId, containerId }) =>
      sendLifecycleCommand(getEngine(environmentId).api, containerId, 'restart'),
  };
}
