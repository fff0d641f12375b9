import { getRandomValues } from 'expo-crypto';
import { getKeys } from 'micro-key-producer/ssh.js';

import type { SshKeyPair } from './ssh-key-pair';

const KEY_COMMENT = 'media-control';
const SEED_SIZE_BYTES = 32;
const CHECK_SIZE_BYTES = 4;

/** Generates an Ed25519 key. */
export function generateSshKeyPair(): SshKeyPair {
  const seed = getRandomValues(new Uint8Array(SEED_SIZE_BYTES));
  // The library's default for this argument needs Web Crypto, which Hermes lacks.
  const checkBytes = getRandomValues(new Uint8Array(CHECK_SIZE_BYTES));
  const { privateKey, publicKey } = getKeys(seed, KEY_COMMENT, checkBytes);
  return { privateKey, publicKey };
}
