import { PAIRING_TOKEN_LIFETIME_MS, type PairingPreview } from '@media-control/companion-protocol/pairing';
import type { Permission } from '@media-control/companion-protocol/permissions';
import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../database/database';
import { pairingTokens } from '../database/schema';
import { ApiError } from '../http/api-error';
import { generateToken, hashToken } from './tokens';

function createUsedTokenError(): ApiError {
  return new ApiError('pairingTokenUsed', 'The pairing token has already been used');
}

/** The row outlives the token, so that an expired or used token is told apart from an unknown one. */
export async function issuePairingToken(database: Database, permissions: Permission[], nowMs: number): Promise<string> {
  const token = generateToken();
  await database
    .insert(pairingTokens)
    .values({ tokenHash: hashToken(token), permissions, expiresAtMs: nowMs + PAIRING_TOKEN_LIFETIME_MS });
  return token;
}

/** Throws an `ApiError` unless `token` can still be used. */
export async function previewPairingToken(database: Database, token: string, nowMs: number): Promise<PairingPreview> {
  const [row] = await database
    .select()
    .from(pairingTokens)
    .where(eq(pairingTokens.tokenHash, hashToken(token)));
  if (!row) {
    throw new ApiError('pairingTokenUnknown', 'This companion did not issue the pairing token');
  }
  if (row.usedAtMs !== null) {
    throw createUsedTokenError();
  }
  if (row.expiresAtMs <= nowMs) {
    throw new ApiError(
      'pairingTokenExpired',
      `The pairing token expired at ${new Date(row.expiresAtMs).toISOString()}`,
    );
  }
  return { permissions: row.permissions, expiresAtMs: row.expiresAtMs };
}

/** Marks `token` as used and returns the permissions that it offers. Of concurrent calls, only one succeeds. */
export async function consumePairingToken(database: Database, token: string, nowMs: number): Promise<Permission[]> {
  await previewPairingToken(database, token, nowMs);
  const [row] = await database
    .update(pairingTokens)
    .set({ usedAtMs: nowMs })
    .where(and(eq(pairingTokens.tokenHash, hashToken(token)), isNull(pairingTokens.usedAtMs)))
    .returning();
  if (!row) {
    throw createUsedTokenError();
  }
  return row.permissions;
}
