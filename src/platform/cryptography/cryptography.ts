/** The cost parameters of Argon2id, as RFC 9106 defines them. */
export interface Argon2idCost {
  memoryKib: number;
  passCount: number;
  laneCount: number;
}

export interface Argon2idInput extends Argon2idCost {
  password: Uint8Array;
  /** At least 8 bytes. */
  salt: Uint8Array;
  outputSizeBytes: number;
}

/** The primitives that need native code: Argon2id takes seconds in JavaScript, and Hermes has no secure random source. */
export interface Cryptography {
  computeArgon2id(input: Argon2idInput): Promise<Uint8Array>;
  generateRandomBytes(sizeBytes: number): Uint8Array;
}
