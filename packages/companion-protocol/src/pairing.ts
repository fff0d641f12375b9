import { z } from '@media-control/tree-shaken/zod';

import { permissionListSchema } from './permissions';

export const PAIRING_TOKEN_LIFETIME_MS = 5 * 60_000;
export const MAX_DEVICE_NAME_LENGTH = 64;

/** 256 random bits in base64url. */
export const tokenSchema = z.string().regex(/^[\w-]{43}$/);

export const pairingPreviewRequestSchema = z.object({ token: tokenSchema });

/** What a pairing token offers. Reading it does not use the token up. */
export const pairingPreviewSchema = z.object({ permissions: permissionListSchema, expiresAtMs: z.number() });

export const pairingRequestSchema = z.object({
  token: tokenSchema,
  deviceName: z.string().trim().min(1).max(MAX_DEVICE_NAME_LENGTH),
  /** Those that the user approved. The device receives the ones that the token also offers. */
  permissions: permissionListSchema,
});

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  permissions: permissionListSchema,
  pairedAtMs: z.number(),
});

export const pairingResultSchema = z.object({
  /** Sent as `Authorization: Bearer <deviceToken>`. The companion keeps only its hash. */
  deviceToken: tokenSchema,
  device: deviceSchema,
});

export type PairingPreview = z.infer<typeof pairingPreviewSchema>;
export type PairingRequest = z.infer<typeof pairingRequestSchema>;
export type Device = z.infer<typeof deviceSchema>;
export type PairingResult = z.infer<typeof pairingResultSchema>;
