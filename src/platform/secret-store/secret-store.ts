/** Encrypted key-value storage. A key may contain letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
