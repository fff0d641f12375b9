export interface Certificate<PublicKey> {
  /** The DER encoding. */
  readonly raw: Uint8Array;
  readonly publicKey: PublicKey;
  readonly validFromDate: Date;
  readonly validToDate: Date;
  verify: (issuerKey: PublicKey) => boolean;
}

interface Verifier<PublicKey> {
  /** Encodes `text` as UTF-8. */
  update: (text: string) => Verifier<PublicKey>;
  verify: (options: { key: PublicKey; dsaEncoding?: 'ieee-p1363' }, signature: Uint8Array) => boolean;
}

interface KeyPair {
  publicKey: { export: (options: { format: 'der'; type: 'spki' }) => Uint8Array };
  privateKey: { export: (options: { format: 'der'; type: 'pkcs8' }) => Uint8Array };
}

/**
 * The public-key functions of `node:crypto` that the app calls. On a phone, react-native-quick-crypto implements them.
 * `PublicKey` is the implementation's `KeyObject` class.
 */
export interface CryptoModule<PublicKey> {
  X509Certificate: new (der: Uint8Array) => Certificate<PublicKey>;
  createPublicKey: (pem: string) => PublicKey;
  createVerify: (algorithm: 'sha1' | 'sha256') => Verifier<PublicKey>;
  generateKeyPairSync: (type: 'ed25519') => KeyPair;
}
