import type { UpdateJob } from '@media-control/companion-protocol/updates';
import type { ContainerDetails } from '@media-control/services/adapters/docker/schemas';
import { delay } from 'es-toolkit/promise/delay';
import type { Logger } from 'pino';

import type { Database } from '../database/database';
import type { Engine } from '../docker/engine';
import { ApiError } from '../http/api-error';
import { createJobRecord, type JobRecord, listUnfinishedRecords, saveJobRecord, toUpdateJob } from './update-jobs';
import { type JobContext, type JobOutcome, performUpdate, recoverUpdate } from './update-procedure';

const ENGINE_POLL_INTERVAL_MS = 2_000;

interface UpdateRunnerOptions {
  database: Database;
  engine: Engine;
  logger: Logger;
  verificationDurationMs: number;
  onJobChange: () => void;
}

export interface UpdateRunner {
  /** Resolves when the job is stored. The job then runs independently of the request. */
  startJob(container: ContainerDetails): Promise<UpdateJob>;
  /** Throws `updateInProgress` for the old and the new container of a running job. */
  assertNotUpdating(container: ContainerDetails): void;
  /** Starts the recovery of the jobs that an earlier process left unfinished. */
  recoverJobs(): Promise<void>;
  /** Cancels the pulls and waits for the jobs that have already changed a container. */
  stop(): Promise<void>;
}

export function createUpdateRunner(options: UpdateRunnerOptions): UpdateRunner {
  const { database, engine, logger, verificationDurationMs, onJobChange } = options;
  const shutdownController = new AbortController();
  const shutdownSignal = shutdownController.signal;
  const completionsByJob = new Map<JobRecord, Promise<void>>();

  function runJob(job: JobRecord, runProcedure: (context: JobContext) => Promise<JobOutcome>): void {
    async function saveProgress(changes: Partial<JobRecord>): Promise<void> {
      await saveJobRecord(database, Object.assign(job, changes));
      logger.info({ job: toUpdateJob(job) }, 'Update job changed');
      onJobChange();
    }

    const context = { engine, job, saveProgress, waitForEngine, verificationDurationMs, shutdownSignal };
    const completion = runProcedure(context)
      .then((outcome) => saveProgress({ ...outcome, finishedAtMs: Date.now() }))
      .catch((error: unknown) => logger.error({ err: error, jobId: job.id }, 'Update job is unfinished'))
      .finally(() => completionsByJob.delete(job));
    completionsByJob.set(job, completion);
  }

  function assertNotUpdating({ Id, Name }: ContainerDetails): void {
    if ([...completionsByJob.keys()].some((job) => job.containerId === Id || job.containerName === Name)) {
      throw new ApiError('updateInProgress', `Container ${Name} is being updated`);
    }
  }

  async function waitForEngine(): Promise<void> {
    while (!(await engine.isReachable())) {
      await delay(ENGINE_POLL_INTERVAL_MS, { signal: shutdownSignal });
    }
  }

  return {
    async startJob(container) {
      // Nothing is awaited between the check and `runJob`, so concurrent requests start only one job.
      assertNotUpdating(container);
      const job = createJobRecord(container, Date.now());
      const insertion = saveJobRecord(database, job);
      runJob(job, (context) => insertion.then(() => performUpdate(context)));
      await insertion;
      onJobChange();
      return toUpdateJob(job);
    },
    assertNotUpdating,
    async recoverJobs() {
      for (const job of await listUnfinishedRecords(database)) {
        // After a reboot the companion can start before the Engine.
        runJob(job, (context) => waitForEngine().then(() => recoverUpdate(context)));
      }
    },
    async stop() {
      shutdownController.abort(new Error('The companion stopped during the pull'));
      await Promise.all(completionsByJob.values());
    },
  };
}
