import { X509Certificate } from 'node:crypto';

import { invariant } from 'es-toolkit/util/invariant';

import type { Database } from '../database/database';
import { certificates } from '../database/schema';
import { type CertificatePems, generateCertificate } from './generate-certificate';

const CERTIFICATE_ID = 1;

export interface Certificate extends CertificatePems {
  /** SHA-256 in lower-case hex. */
  fingerprint: string;
}

export async function getOrCreateCertificate(database: Database): Promise<Certificate> {
  if ((await database.$count(certificates)) === 0) {
    // When two processes generate one at the same time, both use the first that is stored.
    await database
      .insert(certificates)
      .values({ id: CERTIFICATE_ID, ...generateCertificate(Date.now()) })
      .onConflictDoNothing();
  }
  const [pems] = await database.select().from(certificates);
  invariant(pems, 'The certificates table is empty after an insert');
  const fingerprint = new X509Certificate(pems.certificatePem).fingerprint256.replaceAll(':', '').toLowerCase();
  return { ...pems, fingerprint };
}
