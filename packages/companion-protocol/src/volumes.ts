import { z } from '@media-control/tree-shaken/zod';

const volumeSchema = z.object({
  name: z.string(),
  driver: z.string(),
  /** True when Docker generated the name. */
  isAnonymous: z.boolean(),
  stackName: z.string().optional(),
  createdAtMs: z.number().optional(),
  /** The containers that mount it, running or not. Empty for an unused volume. */
  containerNames: z.array(z.string()),
});

export const volumeListSchema = z.object({ volumes: z.array(volumeSchema) });

/** Separate from the list because the Engine reads every file's size to answer. It measures only local volumes. */
export const volumeSizeListSchema = z.object({ sizes: z.array(z.object({ name: z.string(), sizeBytes: z.number() })) });

export type Volume = z.infer<typeof volumeSchema>;
export type VolumeSize = z.infer<typeof volumeSizeListSchema>['sizes'][number];
