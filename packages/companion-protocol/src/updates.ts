import { z } from '@media-control/tree-shaken/zod';

import { containerReferenceSchema } from './containers';

const updateBlockerSchema = z.enum([
  'noManager',
  'anonymousVolumes',
  'autoRemove',
  'orchestrated',
  'sharedNetwork',
  'carriesConnection',
]);

export const updateListSchema = z.object({
  updates: z.array(containerReferenceSchema.extend({ blocker: updateBlockerSchema.optional() })),
});

/**
 * In progress: `pulling`, then `recreating`, then `verifying`. Finished:
 * - `succeeded`: the container has the newest image.
 * - `failed`: the update ended before it changed the container.
 * - `rolledBack`: the new container failed, and the old one is restored.
 * - `rollbackFailed`: the old container could not be restored, and needs the owner's attention.
 */
const updateStatusSchema = z.enum([
  'pulling',
  'recreating',
  'verifying',
  'succeeded',
  'failed',
  'rolledBack',
  'rollbackFailed',
]);

export const updateJobSchema = z.object({
  id: z.string(),
  /** The id before the update. */
  containerId: z.string(),
  containerName: z.string(),
  image: z.string(),
  status: updateStatusSchema,
  startedAtMs: z.number(),
  /** Absent while the job is in progress. */
  finishedAtMs: z.number().optional(),
  errorMessage: z.string().optional(),
});

/** The most recent jobs, newest first. */
export const updateJobListSchema = z.object({ jobs: z.array(updateJobSchema) });

export type UpdateStatus = z.infer<typeof updateStatusSchema>;
export type UpdateJob = z.infer<typeof updateJobSchema>;
