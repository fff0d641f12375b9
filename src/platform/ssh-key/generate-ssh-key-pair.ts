import type { CryptoModule } from '../cryptography/crypto-module';
import { encodeSshKeyPair } from './encode-ssh-key-pair';
import type { SshKeyPair } from './ssh-key-pair';

export function generateSshKeyPair<PublicKey>(crypto: CryptoModule<PublicKey>): SshKeyPair {
  const { publicKey, privateKey } = crypto.generateKeyPairSync('ed25519');
  return encodeSshKeyPair({
    spkiDer: Uint8Array.from(publicKey.export({ format: 'der', type: 'spki' })),
    pkcs8Der: Uint8Array.from(privateKey.export({ format: 'der', type: 'pkcs8' })),
  });
}
