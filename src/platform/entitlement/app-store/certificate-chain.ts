import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { Certificate, CryptoModule } from '../../cryptography/crypto-module';
import { hasExtension } from './certificate-extensions';

// Apple marks its receipt-signing leaf and its developer-relations intermediate with these extensions.
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

export type CertificateChain = [leafDer: Uint8Array, intermediateDer: Uint8Array, rootDer: Uint8Array];

/** Returns the leaf's public key, or null unless the chain leads to the pinned root and was valid at `signedAtMs`. */
export function verifyCertificateChain<PublicKey>(
  crypto: CryptoModule<PublicKey>,
  [leafDer, intermediateDer, rootDer]: CertificateChain,
  rootFingerprint: string,
  signedAtMs: number,
): PublicKey | null {
  if (bytesToHex(sha256(rootDer)) !== rootFingerprint) {
    return null;
  }

  const leaf = new crypto.X509Certificate(leafDer);
  const intermediate = new crypto.X509Certificate(intermediateDer);
  const root = new crypto.X509Certificate(rootDer);
  // X509Certificate prefers a PEM block anywhere in its input, so only `raw` is certain to be what it verifies.
  const isValid =
    hasExtension(leaf.raw, LEAF_EXTENSION_OID) &&
    hasExtension(intermediate.raw, INTERMEDIATE_EXTENSION_OID) &&
    [leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAtMs)) &&
    intermediate.verify(root.publicKey) &&
    leaf.verify(intermediate.publicKey);

  return isValid ? leaf.publicKey : null;
}

function isValidAt<PublicKey>({ validFromDate, validToDate }: Certificate<PublicKey>, timeMs: number): boolean {
  return validFromDate.getTime() <= timeMs && timeMs <= validToDate.getTime();
}
