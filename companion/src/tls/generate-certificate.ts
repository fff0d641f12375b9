import { generateKeyPairSync, randomBytes, sign, X509Certificate } from 'node:crypto';

import { AsnConvert } from '@peculiar/asn1-schema';
import {
  AlgorithmIdentifier,
  AttributeTypeAndValue,
  AttributeValue,
  Certificate,
  Name,
  RelativeDistinguishedName,
  SubjectPublicKeyInfo,
  TBSCertificate,
  Validity,
  Version,
} from '@peculiar/asn1-x509';

const COMMON_NAME_OID = '2.5.4.3';
const ECDSA_WITH_SHA256_OID = '1.2.840.10045.4.3.2';
// Devices pin the certificate, so replacing it would unpair all of them.
const LIFETIME_MS = 20 * 365 * 86_400_000;

export interface CertificatePems {
  certificatePem: string;
  privateKeyPem: string;
}

/** Creates a self-signed P-256 certificate. It names no host, because a device trusts it by its fingerprint. */
export function generateCertificate(nowMs: number): CertificatePems {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signatureAlgorithm = new AlgorithmIdentifier({ algorithm: ECDSA_WITH_SHA256_OID });
  const commonName = new AttributeTypeAndValue({
    type: COMMON_NAME_OID,
    value: new AttributeValue({ utf8String: 'Media Control companion' }),
  });
  const name = new Name([new RelativeDistinguishedName([commonName])]);

  const tbsCertificate = new TBSCertificate({
    version: Version.v3,
    // The leading byte keeps the DER integer positive and minimal.
    serialNumber: new Uint8Array([1, ...randomBytes(15)]).buffer,
    signature: signatureAlgorithm,
    issuer: name,
    subject: name,
    validity: new Validity({ notBefore: new Date(nowMs), notAfter: new Date(nowMs + LIFETIME_MS) }),
    subjectPublicKeyInfo: AsnConvert.parse(publicKey.export({ type: 'spki', format: 'der' }), SubjectPublicKeyInfo),
  });
  const signature = sign('sha256', new Uint8Array(AsnConvert.serialize(tbsCertificate)), privateKey);
  const certificate = new Certificate({
    tbsCertificate,
    signatureAlgorithm,
    signatureValue: new Uint8Array(signature).buffer,
  });

  return {
    certificatePem: new X509Certificate(new Uint8Array(AsnConvert.serialize(certificate))).toString(),
    privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}
