import { bytesToNumberBE } from '@noble/curves/utils.js';
import { RSAPublicKey } from '@peculiar/asn1-rsa';
import { AsnConvert } from '@peculiar/asn1-schema';
import { SubjectPublicKeyInfo } from '@peculiar/asn1-x509';
import { base64 } from '@scure/base';
import { PKCS1_SHA1, type PublicKey } from 'micro-rsa-dsa-dh/rsa.js';
import { z } from 'zod';

const receiptSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.number(),
});

export type Receipt = z.infer<typeof receiptSchema>;

/** Parses the Base64 RSA public key that the Play Console shows under "Licensing". */
export function parseLicenceKey(licenceKey: string): PublicKey {
  const { subjectPublicKey } = AsnConvert.parse(base64.decode(licenceKey.trim()), SubjectPublicKeyInfo);
  const { modulus, publicExponent } = AsnConvert.parse(subjectPublicKey, RSAPublicKey);
  return { n: bytesToNumberBE(new Uint8Array(modulus)), e: bytesToNumberBE(new Uint8Array(publicExponent)) };
}

/** Returns the parsed `json`, or null when it is malformed or `signature` is not its SHA1withRSA signature. */
export function verifySignedReceipt(json: string, signature: string, publicKey: PublicKey): Receipt | null {
  try {
    const isAuthentic = PKCS1_SHA1.verify(publicKey, new TextEncoder().encode(json), base64.decode(signature));
    return isAuthentic ? receiptSchema.parse(JSON.parse(json)) : null;
  } catch {
    // The Base64 and JSON decoders throw on malformed input.
    return null;
  }
}
