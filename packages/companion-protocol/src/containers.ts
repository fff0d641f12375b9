import { z } from '@media-control/tree-shaken/zod';

export const MAX_STATS_CONTAINER_COUNT = 100;
const MAX_TAIL_LINE_COUNT = 10_000;

/** An id or a name, by the Engine's rule for names. */
export const containerIdSchema = z.string().regex(/^[a-zA-Z0-9][\w.-]{0,254}$/);

export const containerReferenceSchema = z.object({ environmentId: z.string(), containerId: z.string() });

const containerSchema = z.object({
  id: z.string(),
  environmentId: z.string(),
  name: z.string(),
  image: z.string(),
  /** A stack is the containers that share this name. */
  stackName: z.string().optional(),
  state: z.enum(['running', 'restarting', 'paused', 'stopped']),
  health: z.enum(['starting', 'healthy', 'unhealthy']).optional(),
  stateDurationSec: z.number().optional(),
  exitCode: z.number().optional(),
  isOutOfMemory: z.boolean().optional(),
  ports: z.array(z.object({ hostPort: z.number(), containerPort: z.number(), protocol: z.string() })),
  /** This and `isLogRestricted` follow the device's permissions. */
  allowedActions: z.array(z.enum(['start', 'stop', 'restart', 'update'])),
  isLogRestricted: z.boolean().optional(),
});

export const inventorySchema = z.object({
  environments: z.array(z.object({ id: z.string(), name: z.string().optional(), isReachable: z.boolean() })),
  containers: z.array(containerSchema),
});

export const statsRequestSchema = z.object({ containerIds: z.array(containerIdSchema).max(MAX_STATS_CONTAINER_COUNT) });

export const statsListSchema = z.object({
  stats: z.array(
    containerReferenceSchema.extend({
      cpuPercent: z.number().optional(),
      memoryBytes: z.number(),
      memoryLimitBytes: z.number().optional(),
    }),
  ),
});

export const logQuerySchema = z.object({
  tailLineCount: z.coerce.number().int().min(0).max(MAX_TAIL_LINE_COUNT).default(200),
});

export const logLineSchema = z.object({
  text: z.string(),
  source: z.enum(['stdout', 'stderr']),
  loggedAtMs: z.number().optional(),
});

export type Inventory = z.infer<typeof inventorySchema>;
