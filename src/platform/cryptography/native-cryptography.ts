import { getRandomValues } from 'expo-crypto';

import type { Argon2idInput, Cryptography } from './cryptography';

async function computeArgon2id(input: Argon2idInput): Promise<Uint8Array> {
  // Imported on demand, so that the entry point does not evaluate the library and its stream polyfills.
  const { argon2 } = await import('react-native-quick-crypto');
  const parameters = {
    message: input.password,
    nonce: input.salt,
    memory: input.memoryKib,
    passes: input.passCount,
    parallelism: input.laneCount,
    tagLength: input.outputSizeBytes,
  };
  return new Promise((resolve, reject) => {
    argon2('argon2id', parameters, (error, output) => (error ? reject(error) : resolve(Uint8Array.from(output))));
  });
}

export const nativeCryptography: Cryptography = {
  computeArgon2id,
  generateRandomBytes: (sizeBytes) => getRandomValues(new Uint8Array(sizeBytes)),
};
