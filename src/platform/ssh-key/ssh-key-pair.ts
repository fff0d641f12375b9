/** Both keys are in OpenSSH's formats. */
export interface SshKeyPair {
  privateKey: string;
  /** One line for `authorized_keys`. */
  publicKey: string;
}
