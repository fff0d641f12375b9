import { join } from 'node:path';

import { openDatabase } from '@media-control/companion/database/database';
import { issuePairingCode } from '@media-control/companion/pairing/issue-pairing-code';
import { getOrCreateCertificate } from '@media-control/companion/tls/certificate';
import { PERMISSIONS } from '@media-control/companion-protocol/permissions';

/** The companion of `npm run dev`. Its database is a file, so a paired preview stays paired after a restart. */
export const DEV_COMPANION = { port: 19470, databasePath: join(__dirname, '../.cache/companion.sqlite') };

export async function printPairingCode(): Promise<void> {
  const database = await openDatabase(DEV_COMPANION.databasePath);
  const { fingerprint } = await getOrCreateCertificate(database);
  const url = `https://127.0.0.1:${DEV_COMPANION.port}`;
  const code = await issuePairingCode({ url, fingerprint }, database, {
    permissions: [...PERMISSIONS],
    issuedAtMs: Date.now(),
  });
  database.close();
  console.log(`Companion code to paste in the scanner (single use, 5 minutes; "npm run dev:pair" prints another):`);
  console.log(`${code}\n`);
}
