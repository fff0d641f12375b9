import { p384 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { hex } from '@scure/base';
import { isWithinInterval } from 'date-fns/isWithinInterval';

// Apple marks its receipt-signing leaf and its developer-relations intermediate with these extensions.
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

export type CertificateChain = [leafDer: Uint8Array, intermediateDer: Uint8Array, rootDer: Uint8Array];

/** Returns the leaf's public key, or null unless the chain leads to the pinned root and was valid at `signedAtMs`. */
export function verifyCertificateChain(
  [leafDer, intermediateDer, rootDer]: CertificateChain,
  rootFingerprint: string,
  signedAtMs: number,
): Uint8Array | null {
  if (hex.encode(sha256(rootDer)) !== rootFingerprint) {
    return null;
  }

  const leaf = AsnConvert.parse(leafDer, Certificate);
  const intermediate = AsnConvert.parse(intermediateDer, Certificate);
  const root = AsnConvert.parse(rootDer, Certificate);
  const isValid =
    hasExtension(leaf, LEAF_EXTENSION_OID) &&
    hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID) &&
    [leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAtMs)) &&
    isSignedBy(intermediate, root) &&
    isSignedBy(leaf, intermediate);

  return isValid ? getPublicKey(leaf) : null;
}

function hasExtension({ tbsCertificate }: Certificate, oid: string): boolean {
  return tbsCertificate.extensions?.some((extension) => extension.extnID === oid) ?? false;
}

function isValidAt({ tbsCertificate: { validity } }: Certificate, timeMs: number): boolean {
  return isWithinInterval(timeMs, { start: validity.notBefore.getTime(), end: validity.notAfter.getTime() });
}

// Both CAs sign with ECDSA P-384 and SHA-384, and neither normalises the signature's S value.
function isSignedBy({ signatureValue, tbsCertificateRaw }: Certificate, issuer: Certificate): boolean {
  return (
    tbsCertificateRaw !== undefined &&
    p384.verify(new Uint8Array(signatureValue), new Uint8Array(tbsCertificateRaw), getPublicKey(issuer), {
      format: 'der',
      lowS: false,
    })
  );
}

function getPublicKey({ tbsCertificate }: Certificate): Uint8Array {
  return new Uint8Array(tbsCertificate.subjectPublicKeyInfo.subjectPublicKey);
}
