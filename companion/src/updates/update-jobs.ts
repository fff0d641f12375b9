import { randomUUID } from 'node:crypto';

import type { UpdateJob } from '@media-control/companion-protocol/updates';
import type { ContainerDetails } from '@media-control/services/adapters/docker/schemas';
import { desc, eq, isNull } from 'drizzle-orm';
import { pick } from 'es-toolkit/object/pick';

import type { Database } from '../database/database';
import { updateJobs } from '../database/schema';

const RECENT_JOB_COUNT = 20;

export type JobRecord = typeof updateJobs.$inferSelect;

export function createJobRecord({ Id, Name, Config }: ContainerDetails, nowMs: number): JobRecord {
  return {
    id: randomUUID(),
    containerId: Id,
    containerName: Name,
    image: Config.Image,
    status: 'pulling',
    startedAtMs: nowMs,
    finishedAtMs: null,
    errorMessage: null,
    restorePoint: null,
    newContainerId: null,
  };
}

export function toUpdateJob(record: JobRecord): UpdateJob {
  return {
    ...pick(record, ['id', 'containerId', 'containerName', 'image', 'status', 'startedAtMs']),
    finishedAtMs: record.finishedAtMs ?? undefined,
    errorMessage: record.errorMessage ?? undefined,
  };
}

export async function saveJobRecord(database: Database, record: JobRecord): Promise<void> {
  await database.insert(updateJobs).values(record).onConflictDoUpdate({ target: updateJobs.id, set: record });
}

export async function listUnfinishedRecords(database: Database): Promise<JobRecord[]> {
  return database.select().from(updateJobs).where(isNull(updateJobs.finishedAtMs));
}

export async function findJob(database: Database, jobId: string): Promise<UpdateJob | undefined> {
  const [record] = await database.select().from(updateJobs).where(eq(updateJobs.id, jobId));
  return record && toUpdateJob(record);
}

export async function listRecentJobs(database: Database): Promise<UpdateJob[]> {
  const records = await database
    .select()
    .from(updateJobs)
    .orderBy(desc(updateJobs.startedAtMs))
    .limit(RECENT_JOB_COUNT);
  return records.map(toUpdateJob);
}
