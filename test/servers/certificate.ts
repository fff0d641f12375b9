import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';

export interface TestCertificate {
  certificatePem: string;
  privateKeyPem: string;
  /** SHA-256 of the DER encoding, in the format of `ServerCertificate.fingerprint`. */
  fingerprint: string;
}

const LOOPBACK_NAMES = ['DNS:localhost', 'IP:127.0.0.1', 'IP:::1'];

/** Creates a new key and a self-signed certificate. Requires the `openssl` command. */
export function createSelfSignedCertificate(subjectAltNames = LOOPBACK_NAMES): TestCertificate {
  const options = [
    ['-x509', '-nodes', '-days', '2'],
    ['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'],
    ['-subj', '/CN=Test server', '-addext', `subjectAltName=${subjectAltNames.join(',')}`],
    ['-keyout', '-', '-out', '-'],
  ].flat();
  const output = execFileSync('openssl', ['req', ...options], { encoding: 'utf8', stdio: 'pipe' });
  const certificateIndex = output.indexOf('-----BEGIN CERTIFICATE-----');
  const certificatePem = output.slice(certificateIndex);

  return {
    certificatePem,
    privateKeyPem: output.slice(0, certificateIndex),
    fingerprint: new X509Certificate(certificatePem).fingerprint256.replaceAll(':', '').toLowerCase(),
  };
}
