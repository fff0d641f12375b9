import { z } from '@media-control/tree-shaken/zod';
import { decode, toUint8Array } from 'js-base64';

import type { CryptoModule } from '../../cryptography/crypto-module';
import { verifyCertificateChain } from './certificate-chain';

const ES256_SIGNATURE_SIZE_BYTES = 64;

const certificateSchema = z.base64().transform(toUint8Array);

const headerSchema = z.object({
  alg: z.literal('ES256'),
  x5c: z.tuple([certificateSchema, certificateSchema, certificateSchema]),
});

/** The dates are epoch milliseconds. */
const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  signedDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

// react-native-quick-crypto ignores `dsaEncoding` for a signature of any other size, and reads it as DER.
const signatureSchema = z
  .base64url()
  .transform(toUint8Array)
  .refine((signature) => signature.length === ES256_SIGNATURE_SIZE_BYTES);

const segmentsSchema = z.tuple([z.base64url(), z.base64url(), signatureSchema]);

export type Transaction = z.infer<typeof transactionSchema>;

/** Returns the payload of a StoreKit JWS, or null when `jws` is malformed or was not signed under the pinned root. */
export function verifySignedTransaction<PublicKey>(
  crypto: CryptoModule<PublicKey>,
  jws: string,
  rootFingerprint: string,
): Transaction | null {
  try {
    const [header, payload, signature] = segmentsSchema.parse(jws.split('.'));
    const { x5c } = headerSchema.parse(JSON.parse(decode(header)));
    const transaction = transactionSchema.parse(JSON.parse(decode(payload)));

    const key = verifyCertificateChain(crypto, x5c, rootFingerprint, transaction.signedDate);
    const verifier = crypto.createVerify('sha256').update(`${header}.${payload}`);
    const isAuthentic = key !== null && verifier.verify({ key, dsaEncoding: 'ieee-p1363' }, signature);

    return isAuthentic ? transaction : null;
  } catch {
    // The schemas and the JSON and certificate parsers throw on malformed input.
    return null;
  }
}
