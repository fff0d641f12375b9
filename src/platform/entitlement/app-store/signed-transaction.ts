import { p256 } from '@noble/curves/nist.js';
import { base64, base64urlnopad } from '@scure/base';
import { z } from 'zod';

import { verifyCertificateChain } from './certificate-chain';

const certificateSchema = z.string().transform((encoded) => base64.decode(encoded));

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

const segmentsSchema = z.tuple([z.string(), z.string(), z.string()]);

export type Transaction = z.infer<typeof transactionSchema>;

/** Returns the payload of a StoreKit JWS, or null when `jws` is malformed or was not signed under the pinned root. */
export function verifySignedTransaction(jws: string, rootFingerprint: string): Transaction | null {
  try {
    const [header, payload, signature] = segmentsSchema.parse(jws.split('.'));
    const { x5c } = headerSchema.parse(decodeJsonSegment(header));
    const transaction = transactionSchema.parse(decodeJsonSegment(payload));

    const publicKey = verifyCertificateChain(x5c, rootFingerprint, transaction.signedDate);
    const signedBytes = new TextEncoder().encode(`${header}.${payload}`);
    const isAuthentic =
      publicKey !== null && p256.verify(base64urlnopad.decode(signature), signedBytes, publicKey, { lowS: false });

    return isAuthentic ? transaction : null;
  } catch {
    // The Base64, JSON and ASN.1 decoders throw on malformed input.
    return null;
  }
}

function decodeJsonSegment(segment: string): unknown {
  return JSON.parse(new TextDecoder().decode(base64urlnopad.decode(segment)));
}
