import { x25519 } from '@noble/curves/ed25519.js';

/** The DER bytes before the key in an X25519 SubjectPublicKeyInfo (RFC 8410). */
const SPKI_HEADER = Buffer.from('302a300506032b656e032100', 'hex');

/** The curves of `createECDH`, which this polyfill does not have. */
export function getCurves() {
  return [];
}

export function generateKeyPairSync(type) {
  if (type !== 'x25519') {
    throw new RangeError(`type must be x25519; got ${type}`);
  }
  const { secretKey, publicKey } = x25519.keygen();
  return { privateKey: secretKey, publicKey: { export: () => Buffer.concat([SPKI_HEADER, publicKey]) } };
}

export function createPublicKey({ key }) {
  return key.subarray(SPKI_HEADER.length);
}

export function diffieHellman({ privateKey, publicKey }) {
  return Buffer.from(x25519.getSharedSecret(privateKey, publicKey));
}
