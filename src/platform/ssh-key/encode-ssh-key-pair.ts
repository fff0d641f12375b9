import { concatBytes } from '@noble/hashes/utils.js';
import { fromUint8Array } from 'js-base64';

import { encodePem } from '../cryptography/encode-pem';
import type { SshKeyPair } from './ssh-key-pair';

const FORMAT_MAGIC = 'openssh-key-v1\0';
const CIPHER_NAME = 'none';
const CIPHER_BLOCK_SIZE_BYTES = 8;
const KDF_NAME = 'none';
const KDF_OPTIONS = '';
const KEY_COUNT = 1;
const KEY_TYPE = 'ssh-ed25519';
const KEY_SIZE_BYTES = 32;
const KEY_COMMENT = 'media-control';
// A reader compares the two copies to detect a wrong passphrase, so any value suits an unencrypted key.
const CHECK_INTEGER = 0;

/** In both encodings of RFC 8410, the raw key is the last 32 bytes. */
interface Ed25519KeyPair {
  spkiDer: Uint8Array;
  pkcs8Der: Uint8Array;
}

/** The private key is unencrypted, in the layout that OpenSSH's PROTOCOL.key defines. */
export function encodeSshKeyPair({ spkiDer, pkcs8Der }: Ed25519KeyPair): SshKeyPair {
  const publicKey = spkiDer.slice(-KEY_SIZE_BYTES);
  const seed = pkcs8Der.slice(-KEY_SIZE_BYTES);

  const publicSection = concatBytes(encodeText(KEY_TYPE), prefixLength(publicKey));
  const privateSection = concatBytes(
    encodeUint32(CHECK_INTEGER),
    encodeUint32(CHECK_INTEGER),
    publicSection,
    prefixLength(concatBytes(seed, publicKey)),
    encodeText(KEY_COMMENT),
  );
  const keyFile = concatBytes(
    new TextEncoder().encode(FORMAT_MAGIC),
    encodeText(CIPHER_NAME),
    encodeText(KDF_NAME),
    encodeText(KDF_OPTIONS),
    encodeUint32(KEY_COUNT),
    prefixLength(publicSection),
    prefixLength(appendPadding(privateSection)),
  );

  return {
    privateKey: encodePem('OPENSSH PRIVATE KEY', keyFile),
    publicKey: `${KEY_TYPE} ${fromUint8Array(publicSection)} ${KEY_COMMENT}`,
  };
}

function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

function prefixLength(bytes: Uint8Array): Uint8Array {
  return concatBytes(encodeUint32(bytes.length), bytes);
}

function encodeText(text: string): Uint8Array {
  return prefixLength(new TextEncoder().encode(text));
}

/** Appends the bytes 1, 2, 3 and so on, up to a multiple of the block size. */
function appendPadding(bytes: Uint8Array): Uint8Array {
  const paddedSizeBytes = Math.ceil(bytes.length / CIPHER_BLOCK_SIZE_BYTES) * CIPHER_BLOCK_SIZE_BYTES;
  const padding = Uint8Array.from({ length: paddedSizeBytes - bytes.length }, (_, index) => index + 1);
  return concatBytes(bytes, padding);
}
