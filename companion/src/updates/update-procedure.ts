import { invariant } from 'es-toolkit/util/invariant';

import type { Engine } from '../docker/engine';
import { ignoreNotFound } from '../docker/engine-errors';
import { inspectContainer, inspectImage } from '../docker/inspection';
import { getErrorMessage } from '../error-message';
import { buildCreationRequest } from './creation-request';
import {
  connectNetworks,
  createContainer,
  deleteContainer,
  disconnectNetworks,
  pullImage,
  renameContainer,
  startContainer,
  stopContainer,
} from './engine-commands';
import { createRestorePoint, type RestorePoint } from './restore-point';
import type { JobRecord } from './update-jobs';
import { verifyContainer } from './verify-container';

export interface JobContext {
  engine: Engine;
  job: Readonly<JobRecord>;
  /** Applies `changes` to `job` and stores it. */
  saveProgress: (changes: Partial<JobRecord>) => Promise<void>;
  /** Rejects on shutdown, which leaves the job to the next process. */
  waitForEngine: () => Promise<void>;
  verificationDurationMs: number;
  /** Cancels only the pull. The later steps always run to the end. */
  shutdownSignal: AbortSignal;
}

export type JobOutcome = Pick<JobRecord, 'status'> & Partial<Pick<JobRecord, 'errorMessage'>>;

/** Returns false when the container already has the newest image. */
async function replaceContainer({ engine, job, saveProgress, shutdownSignal }: JobContext): Promise<boolean> {
  const { api } = engine;
  const oldImage = await inspectImage(api, (await inspectContainer(api, job.containerId)).Image);
  await pullImage(api, job.image, shutdownSignal);
  if ((await inspectImage(api, job.image)).Id === oldImage.Id) {
    return false;
  }

  // A pull can take minutes, so the container is read again.
  const container = await inspectContainer(api, job.containerId);
  const restorePoint = createRestorePoint(container, (await engine.fetchVersion()).maxMinorVersion);
  const [primaryAttachment, ...otherAttachments] = restorePoint.attachments;
  const creationRequest = buildCreationRequest(container, oldImage, primaryAttachment);
  await saveProgress({ status: 'recreating', restorePoint });

  await stopContainer(api, job.containerId);
  await renameContainer(api, job.containerId, `${job.containerName}-old-${job.id.slice(0, 8)}`);
  await disconnectNetworks(api, job.containerId, restorePoint.attachments);

  const newContainerId = await createContainer(api, job.containerName, creationRequest);
  await saveProgress({ newContainerId });
  await connectNetworks(api, newContainerId, otherAttachments);
  if (restorePoint.wasRunning) {
    await startContainer(api, newContainerId);
  }
  await saveProgress({ status: 'verifying' });
  return true;
}

async function commitUpdate({ engine, job, verificationDurationMs }: JobContext): Promise<JobOutcome> {
  invariant(job.newContainerId, `Job ${job.id} has status ${job.status} but no newContainerId`);
  if (job.restorePoint?.wasRunning) {
    await verifyContainer(engine.api, job.newContainerId, verificationDurationMs);
  }
  try {
    await deleteContainer(engine.api, job.containerId);
    return { status: 'succeeded' };
  } catch (error) {
    // The new container works, so this is no reason to roll back.
    return { status: 'succeeded', errorMessage: `The old container was not deleted: ${getErrorMessage(error)}` };
  }
}

/** `job` lacks the id when the creation's response was lost, or the process was killed before it stored the id. */
async function findNewContainerId({ engine, job }: JobContext): Promise<string | undefined> {
  if (job.newContainerId !== null) {
    return job.newContainerId;
  }
  const container = await inspectContainer(engine.api, job.containerName).catch(ignoreNotFound);
  const isUnstartedCopy = container?.State.Status === 'created' && container.Config.Image === job.image;
  return isUnstartedCopy && container.Id !== job.containerId ? container.Id : undefined;
}

/** Reverts whichever steps have run. */
async function restoreContainer(context: JobContext, restorePoint: RestorePoint): Promise<void> {
  const { job } = context;
  const { api } = context.engine;
  // This comes first, so that the new container is kept when the old one no longer exists.
  const { Name, NetworkSettings } = await inspectContainer(api, job.containerId);
  const newContainerId = await findNewContainerId(context);
  if (newContainerId !== undefined) {
    await stopContainer(api, newContainerId).catch(ignoreNotFound);
    await deleteContainer(api, newContainerId);
  }
  if (Name !== job.containerName) {
    await renameContainer(api, job.containerId, job.containerName);
  }
  const missingAttachments = restorePoint.attachments.filter(
    ({ networkName }) => !(networkName in NetworkSettings.Networks),
  );
  await connectNetworks(api, job.containerId, missingAttachments);
  if (restorePoint.wasRunning) {
    await startContainer(api, job.containerId);
  }
}

async function rollBackUpdate(context: JobContext, errorMessage: string): Promise<JobOutcome> {
  const { restorePoint } = context.job;
  if (restorePoint === null) {
    return { status: 'failed', errorMessage };
  }
  // The failure may be a restart of the Engine, during which the rollback would fail too.
  await context.waitForEngine();
  try {
    await restoreContainer(context, restorePoint);
    return { status: 'rolledBack', errorMessage };
  } catch (error) {
    return {
      status: 'rollbackFailed',
      errorMessage: `${errorMessage}. The rollback failed: ${getErrorMessage(error)}`,
    };
  }
}

export async function performUpdate(context: JobContext): Promise<JobOutcome> {
  try {
    const isReplaced = await replaceContainer(context);
    return isReplaced ? await commitUpdate(context) : { status: 'succeeded' };
  } catch (error) {
    return rollBackUpdate(context, getErrorMessage(error));
  }
}

/** Ends a job that an earlier process left unfinished. */
export async function recoverUpdate(context: JobContext): Promise<JobOutcome> {
  if (context.job.status !== 'verifying') {
    return rollBackUpdate(context, 'The companion stopped during the update');
  }
  return commitUpdate(context).catch((error: unknown) => rollBackUpdate(context, getErrorMessage(error)));
}
