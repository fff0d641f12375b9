import { type AuthKind, CREDENTIAL_FIELDS } from '@media-control/services/model/service-definition';
import { z } from '@media-control/tree-shaken/zod';

import type { ServiceSecrets } from '@/connections/service-secrets';

export const authKindSchema = z.string().refine((name): name is AuthKind => Object.hasOwn(CREDENTIAL_FIELDS, name));

export const credentialsSchema = z.record(z.string(), z.string());

export const proxySecretsSchema = z.object({
  customHeaders: z.record(z.string(), z.string()).optional(),
  proxyCredentials: z.object({ username: z.string(), password: z.string() }).optional(),
});

/** Lacks `session`: each device logs in for itself. */
export const serviceSecretsSchema = z.object({
  credentials: credentialsSchema,
  ...proxySecretsSchema.shape,
  sshKey: z
    .object({ privateKey: z.string(), publicKey: z.string().optional(), passphrase: z.string().optional() })
    .optional(),
} satisfies Record<Exclude<keyof ServiceSecrets, 'session'>, z.ZodType>);
