import { formatPairingCode, type PairingCode } from '@media-control/companion-protocol/pairing-code';
import type { Permission } from '@media-control/companion-protocol/permissions';

import type { Database } from '../database/database';
import { issuePairingToken } from './pairing-tokens';

export type CompanionAddress = Omit<PairingCode, 'token'>;

export interface PairingCodeOptions {
  permissions: Permission[];
  issuedAtMs: number;
}

export async function issuePairingCode(
  { url, fingerprint }: CompanionAddress,
  database: Database,
  { permissions, issuedAtMs }: PairingCodeOptions,
): Promise<string> {
  const token = await issuePairingToken(database, permissions, issuedAtMs);
  return formatPairingCode({ url, fingerprint, token });
}
