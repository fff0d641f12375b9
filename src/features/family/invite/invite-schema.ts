import { SERVICE_DEFINITIONS } from '@media-control/services/registry';
import { z } from '@media-control/tree-shaken/zod';

import type { Membership } from '@/connections/family-mode-actions';
import type { PinHash } from '@/connections/family-secrets';

import { isShareable } from '../sharing';

export interface Invite extends Membership {
  pinHash: PinHash;
}

const hashPartSchema = z.string().regex(/^[\w-]{24}$/);

const addressSchema = z.object({
  url: z.string().refine((url) => /^https?:\/\//.test(url) && URL.canParse(url)),
  fingerprint: z.string().optional(),
});

const secretsSchema = z.object({
  credentials: z.object({ username: z.string(), password: z.string(), token: z.string() }).partial(),
  customHeaders: z.record(z.string(), z.string()).optional(),
  proxyCredentials: z.object({ username: z.string(), password: z.string() }).optional(),
});

const ruleSchema = z.object({
  /** Orders the rules across services. */
  position: z.int().optional(),
  name: z.string(),
  mediaType: z.enum(['movie', 'tv']),
  genreId: z.union([z.int(), z.literal('anime')]).nullish(),
  language: z.string().nullish(),
  minYear: z.int().nullish(),
  serverId: z.int(),
  qualityProfileId: z.int().nullish(),
});

const serviceSchema = z.object({
  type: z.enum(SERVICE_DEFINITIONS.filter(isShareable).map(({ type }) => type)),
  name: z.string().min(1),
  addresses: z.partialRecord(z.enum(['local', 'remote']), addressSchema),
  instanceId: z.string().nullable(),
  authKind: z.enum(['password', 'code']),
  secrets: secretsSchema,
  rules: z.array(ruleSchema),
});

export const inviteSchema: z.ZodType<Invite> = z
  .object({
    memberName: z.string().min(1),
    isSample: z.boolean(),
    pinHash: z.object({ salt: hashPartSchema, digest: hashPartSchema }),
    services: z.array(serviceSchema).min(1),
  })
  .refine(
    ({ isSample, services }) => isSample || services.every(({ addresses }) => addresses.local ?? addresses.remote),
  );
