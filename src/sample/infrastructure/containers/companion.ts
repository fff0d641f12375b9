import { PERMISSIONS } from '@media-control/companion-protocol/permissions';
import type { UpdateJob, UpdateStatus } from '@media-control/companion-protocol/updates';
import type { Capabilities } from '@media-control/services/model/capabilities';
import type { ContainerReference } from '@media-control/services/model/container-host';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { delay } from 'es-toolkit/promise/delay';
import { createStore } from 'zustand/vanilla';

import { requireValue } from '../../errors';
import { createContainerHost } from './container-host';
import { CONTAINERS_BY_STACK } from './scene';
import { VOLUMES } from './volumes';

const STEP_DURATION_MS = 500;

function createJob(containerName: string, status: UpdateStatus, startedAtMs: number): UpdateJob {
  const { image } = requireValue(
    Object.values(CONTAINERS_BY_STACK)
      .flat()
      .find(({ name }) => name === containerName),
    `Container ${containerName}`,
  );
  return {
    id: `${containerName}-${startedAtMs}`,
    containerId: containerName,
    containerName,
    image,
    status,
    startedAtMs,
  };
}

function createJobHistory(nowMs: number): UpdateJob[] {
  return [
    createJob('sonarr', 'succeeded', nowMs - 125 * millisecondsInMinute),
    createJob('home-assistant', 'rolledBack', nowMs - 6 * millisecondsInDay),
    createJob('immich-server', 'succeeded', nowMs - 9 * millisecondsInDay),
  ].map((job) => ({ ...job, finishedAtMs: job.startedAtMs }));
}

export function createCompanion(getNowMs: () => number): Pick<Capabilities, 'containerHost' | 'companion'> {
  const containerHost = createContainerHost(getNowMs);
  const jobStore = createStore(() => ({ jobs: createJobHistory(getNowMs()) }));

  function upsertJob(job: UpdateJob): void {
    jobStore.setState(({ jobs }) => ({ jobs: uniqBy([job, ...jobs], ({ id }) => id) }));
  }

  async function updateContainer(reference: ContainerReference): Promise<void> {
    const job = createJob(reference.containerId, 'pulling', getNowMs());
    upsertJob(job);
    await delay(STEP_DURATION_MS);
    upsertJob({ ...job, status: 'recreating' });
    await containerHost.updateContainer(reference);
    upsertJob({ ...job, status: 'verifying' });
    await delay(STEP_DURATION_MS);
    upsertJob({ ...job, status: 'succeeded', finishedAtMs: getNowMs() });
  }

  return {
    containerHost: { ...containerHost, updateContainer },
    companion: {
      listPermissions: async () => [...PERMISSIONS],
      // An imported service is saved to the user's own profile, which must hold no sample data.
      discoverServices: async () => [],
      listVolumes: async () => VOLUMES,
      listVolumeSizes: async () => VOLUMES,
      listUpdateJobs: async () => jobStore.getState().jobs,
      // The sample has no device token.
      revokeDevice: () => Promise.resolve(),
      streamEvents: ({ signal, onOpen, onEvent }) =>
        new Promise((resolve) => {
          const unsubscribe = jobStore.subscribe(({ jobs }) => onEvent({ type: 'updateJobs', jobs }));
          signal.addEventListener('abort', () => {
            unsubscribe();
            resolve();
          });
          onOpen();
        }),
    },
  };
}
