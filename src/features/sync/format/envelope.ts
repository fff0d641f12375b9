import { MAX_BLOB_SIZE_BYTES } from '@media-control/services/model/sync-store';
import { z } from '@media-control/tree-shaken/zod';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { attempt } from 'es-toolkit/util/attempt';
import { fromUint8Array, toUint8Array } from 'js-base64';

import type { Cryptography } from '@/platform/cryptography/cryptography';

import { SyncError } from '../sync-error';
import { type EncryptionKey, kdfSchema } from './encryption-key';

const FORMAT_NAME = 'media-control-backup';
const FORMAT_VERSION = 1;
const CIPHER_NAME = 'xchacha20-poly1305';
const NONCE_SIZE_BYTES = 24;

const versionSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

const envelopeSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.literal(FORMAT_VERSION),
  kdf: kdfSchema,
  cipher: z.object({ name: z.literal(CIPHER_NAME), nonce: z.base64().length(32) }),
  ciphertext: z.base64(),
  checksum: z.string(),
});

export type Envelope = z.infer<typeof envelopeSchema>;

type Header = Omit<Envelope, 'ciphertext' | 'checksum'>;

function serialiseHeader({ format, version, kdf, cipher }: Header): string {
  const { name, memoryKib, passCount, laneCount, salt } = kdf;
  return [format, version, name, memoryKib, passCount, laneCount, salt, cipher.name, cipher.nonce].join(':');
}

/** The cipher's tag cannot tell a damaged file from a wrong passphrase. This unkeyed checksum can. */
function computeChecksum(header: Header, ciphertext: string): string {
  return fromUint8Array(sha256(new TextEncoder().encode(`${serialiseHeader(header)}:${ciphertext}`)));
}

function createCipher(header: Header, { keyBase64 }: EncryptionKey): ReturnType<typeof xchacha20poly1305> {
  const associatedData = new TextEncoder().encode(serialiseHeader(header));
  return xchacha20poly1305(toUint8Array(keyBase64), toUint8Array(header.cipher.nonce), associatedData);
}

/** An envelope is ASCII, so its length is its size. */
function checkSize(text: string): void {
  if (text.length > MAX_BLOB_SIZE_BYTES) {
    throw new SyncError('tooLarge', `The envelope has ${text.length} bytes; the limit is ${MAX_BLOB_SIZE_BYTES}`);
  }
}

/** Returns the text of a backup file or of the sync blob. */
export function encryptEnvelope(cryptography: Cryptography, plaintext: string, key: EncryptionKey): string {
  const nonce = fromUint8Array(cryptography.generateRandomBytes(NONCE_SIZE_BYTES));
  const header: Header = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    kdf: key.kdf,
    cipher: { name: CIPHER_NAME, nonce },
  };
  const ciphertext = fromUint8Array(createCipher(header, key).encrypt(new TextEncoder().encode(plaintext)));
  const text = `${JSON.stringify({ ...header, ciphertext, checksum: computeChecksum(header, ciphertext) }, null, 2)}\n`;
  checkSize(text);
  return text;
}

/** Makes every check that needs no passphrase. */
export function parseEnvelope(text: string): Envelope {
  checkSize(text);
  if (!text.includes(FORMAT_NAME)) {
    throw new SyncError('foreignFile', `The text lacks the format name ${FORMAT_NAME}`);
  }
  // trim also removes a byte order mark.
  const [, json] = attempt((): unknown => JSON.parse(text.trim()));
  const version = versionSchema.safeParse(json).data?.version;
  if (version !== undefined && version > FORMAT_VERSION) {
    throw new SyncError('newerFormat', `Expected format version ${FORMAT_VERSION}; got ${version}`);
  }
  const { data: envelope } = envelopeSchema.safeParse(json);
  if (!envelope) {
    throw new SyncError('damaged', 'The envelope does not match its schema');
  }
  if (envelope.checksum !== computeChecksum(envelope, envelope.ciphertext)) {
    throw new SyncError('damaged', 'The envelope does not match its checksum');
  }
  return envelope;
}

export function decryptEnvelope(envelope: Envelope, key: EncryptionKey): string {
  const [, plaintext] = attempt(() => createCipher(envelope, key).decrypt(toUint8Array(envelope.ciphertext)));
  if (!plaintext) {
    throw new SyncError('wrongPassphrase', 'The key does not authenticate the envelope');
  }
  return new TextDecoder().decode(plaintext);
}
