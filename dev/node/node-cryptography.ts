import { argon2Sync, getRandomValues } from 'node:crypto';

import type { Cryptography } from '@/platform/cryptography/cryptography';

export const nodeCryptography: Cryptography = {
  // The synchronous form also completes under fake timers, which do not wait for the thread pool.
  computeArgon2id: async (input) =>
    Uint8Array.from(
      argon2Sync('argon2id', {
        message: input.password,
        nonce: input.salt,
        memory: input.memoryKib,
        passes: input.passCount,
        parallelism: input.laneCount,
        tagLength: input.outputSizeBytes,
      }),
    ),
  generateRandomBytes: (sizeBytes) => getRandomValues(new Uint8Array(sizeBytes)),
};
