import { fromUint8Array } from 'js-base64';

/** Encodes `bytes` as RFC 7468 defines, in lines of 64 characters. */
export function encodePem(label: string, bytes: Uint8Array): string {
  const lines = fromUint8Array(bytes).match(/.{1,64}/g) ?? [];
  return `-----BEGIN ${label}-----\n${lines.join('\n')}\n-----END ${label}-----\n`;
}
