import { createHash, generateKeyPairSync, sign, type KeyObject } from 'node:crypto';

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
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
  notBefore = new Date('2026-01-01'),
  notAfter = new Date('2028-01-01'),
} = {}): SigningChain {
  const root = generateKeyPairSync('ec', { namedCurve: 'P-384' });
  const intermediate = generateKeyPairSync('ec', { namedCurve: 'P-384' });
  const leaf = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const validity = new Validity({ notBefore, notAfter });
  const rootDer = issueCertificate(root.publicKey, root.privateKey, validity);

  return {
    leafDer: issueCertificate(leaf.publicKey, intermediate.privateKey, validity, leafOid),
    intermediateDer: issueCertificate(intermediate.publicKey, root.privateKey, validity, intermediateOid),
    rootDer,
    rootFingerprint: createHash('sha256').update(rootDer).digest('hex'),
    leafPrivateKey: leaf.privateKey,
  };
}

/** Returns `payload` as a compact JWS. */
export function signTransaction(payload: object, chain: SigningChain): string {
  const x5c = [chain.leafDer, chain.intermediateDer, chain.rootDer].map((der) => der.toString('base64'));
  const signedText = `${encodeJsonSegment({ alg: 'ES256', x5c })}.${encodeJsonSegment(payload)}`;
  const signature = sign('sha256', Buffer.from(signedText), { key: chain.leafPrivateKey, dsaEncoding: 'ieee-p1363' });
  return `${signedText}.${signature.toString('base64url')}`;
}

export function encodeJsonSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function issueCertificate(subjectKey: KeyObject, issuerKey: KeyObject, validity: Validity, oid?: string): Buffer {
  const tbsCertificate = new TBSCertificate({
    version: Version.v3,
    serialNumber: Uint8Array.of(1).buffer,
    signature: ECDSA_WITH_SHA384,
    validity,
    subjectPublicKeyInfo: AsnConvert.parse(subjectKey.export({ type: 'spki', format: 'der' }), SubjectPublicKeyInfo),
    extensions: oid
      ? new Extensions([new Extension({ extnID: oid, extnValue: new OctetString(DER_NULL) })])
      : undefined,
  });
  const signature = sign('sha384', Buffer.from(AsnConvert.serialize(tbsCertificate)), issuerKey);
  const certificate = new Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_WITH_SHA384,
    signatureValue: Uint8Array.from(signature).buffer,
  });
  return Buffer.from(AsnConvert.serialize(certificate));
}
