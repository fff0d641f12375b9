import { encodeSshKeyPair } from '@/platform/ssh-key/encode-ssh-key-pair';
import type { SshKeyPair } from '@/platform/ssh-key/ssh-key-pair';

export async function generateBrowserSshKeyPair(): Promise<SshKeyPair> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey('Ed25519', true, ['sign', 'verify']);
  return encodeSshKeyPair({
    spkiDer: new Uint8Array(await crypto.subtle.exportKey('spki', publicKey)),
    pkcs8Der: new Uint8Array(await crypto.subtle.exportKey('pkcs8', privateKey)),
  });
}
