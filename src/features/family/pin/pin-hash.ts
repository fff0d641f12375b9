import { z } from '@media-control/tree-shaken/zod';
import { fromUint8Array, toUint8Array } from 'js-base64';

import type { PinHash } from '@/connections/family-secrets';
import type { Argon2idCost, Cryptography } from '@/platform/cryptography/cryptography';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);
const SALT_SIZE_BYTES = 18;
const DIGEST_SIZE_BYTES = 18;

/** Part of the invite format: a change needs a new format version. */
const PIN_COST: Argon2idCost = { memoryKib: 64 * 1024, passCount: 3, laneCount: 4 };

async function computeDigest(cryptography: Cryptography, pin: string, salt: string): Promise<string> {
  const digest = await cryptography.computeArgon2id({
    ...PIN_COST,
    password: new TextEncoder().encode(pin),
    salt: toUint8Array(z.base64url().parse(salt)),
    outputSizeBytes: DIGEST_SIZE_BYTES,
  });
  return fromUint8Array(digest, true);
}

export async function hashPin(cryptography: Cryptography, pin: string): Promise<PinHash> {
  if (!PIN_PATTERN.test(pin)) {
    throw new RangeError(`pin must consist of ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);
  }
  const salt = fromUint8Array(cryptography.generateRandomBytes(SALT_SIZE_BYTES), true);
  return { salt, digest: await computeDigest(cryptography, pin, salt) };
}

export async function verifyPin(cryptography: Cryptography, pin: string, { salt, digest }: PinHash): Promise<boolean> {
  return (await computeDigest(cryptography, pin, salt)) === digest;
}
