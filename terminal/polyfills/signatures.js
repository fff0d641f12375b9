import { ed25519 } from '@noble/curves/ed25519.js';
import { p256, p384, p521 } from '@noble/curves/nist.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { createSign, createVerify } from 'crypto-browserify';
import parsePem from 'parse-asn1';

const ED25519_KEY_SIZE_BYTES = 32;
const CURVES_BY_OID = { '1.2.840.10045.3.1.7': p256, '1.3.132.0.34': p384, '1.3.132.0.35': p521 };
/** OpenSSH does not normalise the S value of a signature. */
const ECDSA_OPTIONS = { format: 'der', lowS: false };

/** Both the private and the public DER form of an Ed25519 key end with the raw key (RFC 8410). */
function readEd25519Key(pem) {
  return Buffer.from(pem.replace(/-----[A-Z ]+-----/g, ''), 'base64').subarray(-ED25519_KEY_SIZE_BYTES);
}

/** `hashName` is null for Ed25519. */
export function sign(hashName, data, pem) {
  if (!hashName) {
    return Buffer.from(ed25519.sign(data, readEd25519Key(pem)));
  }
  const { curve: oid, privateKey } = parsePem(pem);
  if (!oid) {
    return createSign(hashName).update(data).sign(pem);
  }
  const curve = CURVES_BY_OID[oid.join('.')];
  const fixedLengthKey = curve.Point.Fn.toBytes(bytesToNumberBE(privateKey));
  return Buffer.from(curve.sign(data, fixedLengthKey, ECDSA_OPTIONS));
}

export function verify(hashName, data, pem, signature) {
  if (!hashName) {
    // ssh2 tests for Ed25519 support by verifying with a private key.
    const publicKey = pem.includes('PRIVATE KEY') ? ed25519.getPublicKey(readEd25519Key(pem)) : readEd25519Key(pem);
    return ed25519.verify(signature, data, publicKey, { zip215: false });
  }
  const { type, data: keyInfo } = parsePem(pem);
  if (type !== 'ec') {
    return createVerify(hashName).update(data).verify(pem, signature);
  }
  const curve = CURVES_BY_OID[keyInfo.algorithm.curve.join('.')];
  return curve.verify(signature, data, keyInfo.subjectPublicKey.data, ECDSA_OPTIONS);
}
