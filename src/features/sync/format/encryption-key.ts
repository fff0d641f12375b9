import { z } from '@media-control/tree-shaken/zod';
import { fromUint8Array, toUint8Array } from 'js-base64';

import type { Argon2idCost, Cryptography } from '@/platform/cryptography/cryptography';

const SALT_SIZE_BYTES = 16;
const KEY_SIZE_BYTES = 32;
const DEFAULT_COST: Argon2idCost = { memoryKib: 64 * 1024, passCount: 3, laneCount: 1 };

/** The upper bounds keep a crafted file from exhausting the phone's memory or occupying it for minutes. */
export const kdfSchema = z.object({
  name: z.literal('argon2id'),
  memoryKib: z
    .int()
    .min(8 * 1024)
    .max(256 * 1024),
  passCount: z.int().min(1).max(10),
  laneCount: z.int().min(1).max(4),
  salt: z.base64().length(24),
});

export type KdfParameters = z.infer<typeof kdfSchema>;

export interface EncryptionKey {
  kdf: KdfParameters;
  keyBase64: string;
}

/** Keyboards encode the same accented or full-width character in different ways. */
export function normalisePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC');
}

export async function deriveKey(
  cryptography: Cryptography,
  passphrase: string,
  kdf: KdfParameters,
): Promise<EncryptionKey> {
  const keyBytes = await cryptography.computeArgon2id({
    ...kdf,
    password: new TextEncoder().encode(normalisePassphrase(passphrase)),
    salt: toUint8Array(kdf.salt),
    outputSizeBytes: KEY_SIZE_BYTES,
  });
  return { kdf, keyBase64: fromUint8Array(keyBytes) };
}

/** Derives a key with a random salt. */
export function createKey(cryptography: Cryptography, passphrase: string): Promise<EncryptionKey> {
  const salt = fromUint8Array(cryptography.generateRandomBytes(SALT_SIZE_BYTES));
  return deriveKey(cryptography, passphrase, { name: 'argon2id', ...DEFAULT_COST, salt });
}
