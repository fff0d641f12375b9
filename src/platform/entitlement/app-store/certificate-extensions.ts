import { ASN1Class, parseASN1NoLeftoverBytes } from '@oslojs/asn1';

// RFC 5280 wraps the extensions of a TBSCertificate in the explicit tag [3].
const EXTENSIONS_TAG = 3;

/** `X509Certificate` does not list extensions, so this reads them from `certificateDer`. */
export function hasExtension(certificateDer: Uint8Array, oid: string): boolean {
  const certificate = parseASN1NoLeftoverBytes(Uint8Array.from(certificateDer)).sequence();
  const tbsCertificate = certificate.at(0).sequence();
  const field = tbsCertificate.elements.find(
    (element) => element.class === ASN1Class.ContextSpecific && element.tag === EXTENSIONS_TAG,
  );
  const extensions = field ? parseASN1NoLeftoverBytes(field.contents()).sequence().elements : [];
  return extensions.some((extension) => extension.sequence().at(0).objectIdentifier().is(oid));
}
