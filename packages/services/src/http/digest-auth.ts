import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { BasicCredentials } from './basic-auth';

const NONCE_COUNT = '00000001';

interface DigestOptions extends BasicCredentials {
  /** The value of the server's WWW-Authenticate header. */
  challenge: string;
  /** The request's path and query. */
  uri: string;
  clientNonce: string;
}

function hashFields(...fields: string[]): string {
  return bytesToHex(md5(utf8ToBytes(fields.join(':'))));
}

function readParameter(challenge: string, name: string): string {
  return new RegExp(`\\b${name}="([^"]*)"`).exec(challenge)?.[1] ?? '';
}

/** Returns the Authorization header of a GET request (RFC 2617, MD5), for a server that does not count nonce uses. */
export function formatDigestAuthorization({ username, password, challenge, uri, clientNonce }: DigestOptions): string {
  const realm = readParameter(challenge, 'realm');
  const nonce = readParameter(challenge, 'nonce');
  const secretHash = hashFields(username, realm, password);
  const response = hashFields(secretHash, nonce, NONCE_COUNT, clientNonce, 'auth', hashFields('GET', uri));
  const quotedParameters = Object.entries({ username, realm, nonce, uri, cnonce: clientNonce, response }).map(
    ([name, value]) => `${name}="${value}"`,
  );
  return `Digest ${quotedParameters.join(', ')}, algorithm=MD5, qop=auth, nc=${NONCE_COUNT}`;
}
