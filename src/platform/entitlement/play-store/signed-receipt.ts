import { z } from '@media-control/tree-shaken/zod';
import { toUint8Array } from 'js-base64';

import type { CryptoModule } from '../../cryptography/crypto-module';
import { encodePem } from '../../cryptography/encode-pem';

const base64BytesSchema = z.base64().transform(toUint8Array);

const receiptSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.number(),
});

export type Receipt = z.infer<typeof receiptSchema>;

/** Parses the Base64 RSA public key that the Play Console shows under "Licensing". */
export function parseLicenceKey<PublicKey>(crypto: CryptoModule<PublicKey>, licenceKey: string): PublicKey {
  return crypto.createPublicKey(encodePem('PUBLIC KEY', base64BytesSchema.parse(licenceKey.trim())));
}

/** Returns the parsed `json`, or null when it is malformed or `signature` is not its SHA1withRSA signature. */
export function verifySignedReceipt<PublicKey>(
  crypto: CryptoModule<PublicKey>,
  json: string,
  signature: string,
  key: PublicKey,
): Receipt | null {
  try {
    const isAuthentic = crypto.createVerify('sha1').update(json).verify({ key }, base64BytesSchema.parse(signature));
    return isAuthentic ? receiptSchema.parse(JSON.parse(json)) : null;
  } catch {
    // The schemas and the JSON parser throw on malformed input.
    return null;
  }
}
