import { createHash, generateKeyPairSync, sign, type DSAEncoding, type KeyObject } from 'node:crypto';

import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import {
  AlgorithmIdentifier,
  Certificate,
  Extension,
  Extensions,
  SubjectPublicKeyInfo,
  TBSCertificate,
  Validity,
  Version,
} from '@peculiar/asn1-x509';

export const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const ECDSA_WITH_SHA384 = new AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.3' });
const DER_NULL = Uint8Array.of(0x05, 0x00);

export interface SigningChain {
  leafDer: Buffer;
  intermediateDer: Buffer;
  rootDer: Buffer;
  rootFingerprint: string;
  leafPrivateKey: KeyObject;
}

/** Creates a chain with the algorithms and extensions of Apple's, under a new root. */
export function createSigningChain({
  leafExtensions = [createExtension(LEAF_OID)],
  intermediateExtensions = [createExtension(INTERMEDIATE_OID)],
  notBefore = new Date('2026-01-01'),
  notAfter = new Date('2028-01-01'),
} = {}): SigningChain {
  const root = generateKeyPairSync('ec', { namedCurve: 'P-384' });
  const intermediate = generateKeyPairSync('ec', { namedCurve: 'P-384' });
  const leaf = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const validity = new Validity({ notBefore, notAfter });
  const rootDer = issueCertificate(root.publicKey, root.privateKey, validity, []);

  return {
    leafDer: issueCertificate(leaf.publicKey, intermediate.privateKey, validity, leafExtensions),
    intermediateDer: issueCertificate(intermediate.publicKey, root.privateKey, validity, intermediateExtensions),
    rootDer,
    rootFingerprint: createHash('sha256').update(rootDer).digest('hex'),
    leafPrivateKey: leaf.privateKey,
  };
}

export function createExtension(oid: string, valueDer = DER_NULL): Extension {
  return new Extension({ extnID: oid, extnValue: new OctetString(valueDer) });
}

/** Creates an extension whose value is the DER encoding of `extension`. */
export function wrapExtension(oid: string, extension: Extension): Extension {
  return createExtension(oid, new Uint8Array(AsnConvert.serialize(extension)));
}

/** Returns `payload` as a compact JWS. */
export function signTransaction(payload: object, chain: SigningChain, dsaEncoding: DSAEncoding = 'ieee-p1363'): string {
  const x5c = [chain.leafDer, chain.intermediateDer, chain.rootDer].map((der) => der.toString('base64'));
  const signedText = `${encodeJsonSegment({ alg: 'ES256', x5c })}.${encodeJsonSegment(payload)}`;
  const signature = sign('sha256', Buffer.from(signedText), { key: chain.leafPrivateKey, dsaEncoding });
  return `${signedText}.${signature.toString('base64url')}`;
}

export function encodeJsonSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function issueCertificate(
  subjectKey: KeyObject,
  issuerKey: KeyObject,
  validity: Validity,
  extensions: Extension[],
): Buffer {
  const tbsCertificate = new TBSCertificate({
    version: Version.v3,
    serialNumber: Uint8Array.of(1).buffer,
    signature: ECDSA_WITH_SHA384,
    validity,
    subjectPublicKeyInfo: AsnConvert.parse(subjectKey.export({ type: 'spki', format: 'der' }), SubjectPublicKeyInfo),
    extensions: extensions.length > 0 ? new Extensions(extensions) : undefined,
  });
  const signature = sign('sha384', Buffer.from(AsnConvert.serialize(tbsCertificate)), issuerKey);
  const certificate = new Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_WITH_SHA384,
    signatureValue: Uint8Array.from(signature).buffer,
  });
  return Buffer.from(AsnConvert.serialize(certificate));
}
