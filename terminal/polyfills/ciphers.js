import { gcm } from '@noble/ciphers/aes.js';
import browserCrypto from 'crypto-browserify';

const TAG_SIZE_BYTES = 16;

/** Collects its input. All output comes from `final`, so no plaintext is released before its tag is checked. */
class GcmOperation {
  chunks = [];

  constructor(key, iv) {
    this.key = key;
    this.iv = iv;
  }

  setAutoPadding() {}

  setAAD(additionalData) {
    this.additionalData = Buffer.from(additionalData);
  }

  update(chunk) {
    this.chunks.push(Buffer.from(chunk));
    return Buffer.alloc(0);
  }
}

class GcmCipher extends GcmOperation {
  final() {
    const sealed = Buffer.from(gcm(this.key, this.iv, this.additionalData).encrypt(Buffer.concat(this.chunks)));
    this.tag = sealed.subarray(-TAG_SIZE_BYTES);
    return sealed.subarray(0, -TAG_SIZE_BYTES);
  }

  getAuthTag() {
    return this.tag;
  }
}

class GcmDecipher extends GcmOperation {
  setAuthTag(tag) {
    this.tag = tag;
  }

  final() {
    const sealed = Buffer.concat([...this.chunks, this.tag]);
    return Buffer.from(gcm(this.key, this.iv, this.additionalData).decrypt(sealed));
  }
}

export function createCipheriv(algorithm, key, iv) {
  return algorithm.endsWith('-gcm') ? new GcmCipher(key, iv) : browserCrypto.createCipheriv(algorithm, key, iv);
}

export function createDecipheriv(algorithm, key, iv) {
  return algorithm.endsWith('-gcm') ? new GcmDecipher(key, iv) : browserCrypto.createDecipheriv(algorithm, key, iv);
}
