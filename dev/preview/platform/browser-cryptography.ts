import { argon2idAsync } from '@noble/hashes/argon2.js';

import type { Cryptography } from '@/platform/cryptography/cryptography';

export const browserCryptography: Cryptography = {
  computeArgon2id: ({ password, salt, memoryKib, passCount, laneCount, outputSizeBytes }) =>
    argon2idAsync(password, salt, { m: memoryKib, t: passCount, p: laneCount, dkLen: outputSizeBytes }),
  generateRandomBytes: (sizeBytes) => crypto.getRandomValues(new Uint8Array(sizeBytes)),
};
