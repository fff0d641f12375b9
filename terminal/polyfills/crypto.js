// The part of node:crypto that ssh2 calls. crypto-browserify lacks Curve25519 and has a slow GCM, so noble supplies those.
export { createHash, createHmac, getCiphers, getHashes, randomFillSync } from 'crypto-browserify';
export { equalBytes as timingSafeEqual } from '@noble/curves/utils.js';
export { createCipheriv, createDecipheriv } from './ciphers.js';
export { createPublicKey, diffieHellman, generateKeyPairSync, getCurves } from './key-exchange.js';
export { sign, verify } from './signatures.js';
