import { pollLogs } from '@media-control/services/adapters/container-host/poll-logs';
import type {
  Container,
  ContainerHost,
  ContainerReference,
  ContainerStats,
} from '@media-control/services/model/container-host';
import { BYTES_PER_MEBIBYTE } from '@media-control/services/parsing/byte-units';
import { millisecondsInMinute, secondsInMinute } from 'date-fns/constants';
import { delay } from 'es-toolkit/promise/delay';

import { requireValue } from '../../errors';
import { getFluctuation } from '../fluctuation';
import { type ContainerRun, listLogLines } from './log-lines';
import { CONTAINERS_BY_STACK, type SceneContainer } from './scene';

const ENVIRONMENT = { id: 'atlas', name: 'atlas', isReachable: true };
const HOST_MEMORY_BYTES = 32 * 2 ** 30;
const HEALTH_CHECK_DELAY_MS = 8_000;
const ACTION_DURATION_MS = 800;
const UPDATE_DURATION_MS = 3_000;

interface SampleContainer extends SceneContainer {
  stackName: string;
  run: ContainerRun;
}

function createInitialRun({ ageMinutes, exitCode, isOutOfMemory }: SceneContainer, nowMs: number): ContainerRun {
  const changedAtMs = nowMs - ageMinutes * millisecondsInMinute;
  return exitCode === undefined
    ? { startedAtMs: changedAtMs }
    : {
        startedAtMs: changedAtMs - 5 * millisecondsInMinute,
        exit: { exitedAtMs: changedAtMs, exitCode, isOutOfMemory },
      };
}

function mapContainer(
  { name, image, stackName, port, hasHealthCheck, run }: SampleContainer,
  nowMs: number,
): Container {
  const { startedAtMs, exit } = run;
  const durationMs = nowMs - (exit?.exitedAtMs ?? startedAtMs);
  const health = durationMs < HEALTH_CHECK_DELAY_MS ? 'starting' : 'healthy';
  return {
    id: name,
    environmentId: ENVIRONMENT.id,
    name,
    image,
    stackName,
    state: exit ? 'stopped' : 'running',
    health: hasHealthCheck && !exit ? health : undefined,
    stateDurationSec: Math.floor(durationMs / millisecondsInMinute) * secondsInMinute,
    exitCode: exit?.exitCode,
    isOutOfMemory: exit?.isOutOfMemory,
    ports: port === undefined ? [] : [{ hostPort: port, containerPort: port, protocol: 'tcp' }],
    allowedActions: ['start', 'stop', 'restart', 'update'],
  };
}

function mapStats({ name, cpuPercent, memoryMegabytes }: SampleContainer, nowMs: number): ContainerStats {
  // A container's load changes faster than a host's.
  const fluctuation = getFluctuation(nowMs * 3, memoryMegabytes);
  return {
    environmentId: ENVIRONMENT.id,
    containerId: name,
    cpuPercent: cpuPercent * (1 + 0.6 * fluctuation),
    memoryBytes: Math.round(memoryMegabytes * BYTES_PER_MEBIBYTE * (1 + 0.02 * fluctuation)),
    memoryLimitBytes: HOST_MEMORY_BYTES,
  };
}

export function createContainerHost(getNowMs: () => number): ContainerHost {
  const containers = Object.entries(CONTAINERS_BY_STACK).flatMap(([stackName, stack]) =>
    stack.map((container): SampleContainer => ({
      ...container,
      stackName,
      run: createInitialRun(container, getNowMs()),
    })),
  );

  function getContainer({ containerId }: ContainerReference): SampleContainer {
    return requireValue(
      containers.find(({ name }) => name === containerId),
      `Container ${containerId}`,
    );
  }

  async function restartContainer(reference: ContainerReference): Promise<void> {
    await delay(ACTION_DURATION_MS);
    getContainer(reference).run = { startedAtMs: getNowMs() };
  }

  return {
    listContainers: async () => ({
      environments: [ENVIRONMENT],
      containers: containers.map((container) => mapContainer(container, getNowMs())),
    }),
    listContainerStats: async ({ containers: references }) =>
      references
        .map(getContainer)
        .filter(({ run }) => !run.exit)
        .map((container) => mapStats(container, getNowMs())),
    listContainerUpdates: async () =>
      containers
        .filter(({ hasUpdate }) => hasUpdate)
        .map(({ name }) => ({ environmentId: ENVIRONMENT.id, containerId: name })),
    streamLogs: (options) =>
      pollLogs(options, async (lineCount) => listLogLines(getContainer(options).run, getNowMs(), lineCount)),
    async startContainer(reference) {
      if (getContainer(reference).run.exit) {
        await restartContainer(reference);
      }
    },
    async stopContainer(reference) {
      await delay(ACTION_DURATION_MS);
      getContainer(reference).run.exit ??= { exitedAtMs: getNowMs(), exitCode: 0 };
    },
    restartContainer,
    async updateContainer(reference) {
      await delay(UPDATE_DURATION_MS);
      await restartContainer(reference);
      getContainer(reference).hasUpdate = false;
    },
  };
}
