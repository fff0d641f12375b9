import type { Cryptography } from '@/platform/cryptography/cryptography';
import { nodeCryptography } from '@dev/node/node-cryptography';

/** Real Argon2id at a negligible cost, whatever cost the caller requests. */
export const fastCryptography: Cryptography = {
  ...nodeCryptography,
  computeArgon2id: (input) => nodeCryptography.computeArgon2id({ ...input, memoryKib: 64, passCount: 2, laneCount: 2 }),
};
