import { z } from '@media-control/tree-shaken/zod';

import type { HostKeyRecord } from '@/database/schema/host-keys';
import type { RoutingRule } from '@/database/schema/routing-rules';
import type { SavedCommand } from '@/database/schema/saved-commands';

// Each `satisfies` makes a new column a type error until it is either synced or omitted.

export const homeNetworkSchema = z.object({ profileId: z.string(), name: z.string() });

export const routingRuleSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  position: z.int(),
  name: z.string(),
  mediaType: z.enum(['movie', 'tv']),
  genreId: z.union([z.int(), z.literal('anime')]).nullable(),
  language: z.string().nullable(),
  minYear: z.int().nullable(),
  serviceId: z.string(),
  serverId: z.int(),
  qualityProfileId: z.int().nullable(),
}) satisfies z.ZodType<RoutingRule>;

export const savedCommandSchema = z.object({
  id: z.string(),
  serviceId: z.string(),
  position: z.int(),
  name: z.string(),
  command: z.string(),
}) satisfies z.ZodType<SavedCommand>;

export const hostKeySchema = z.object({
  serviceId: z.string(),
  pinnedKey: z.object({ keyType: z.string(), fingerprint: z.string() }),
}) satisfies z.ZodType<Omit<HostKeyRecord, 'changedKey'>>;
