import { encode } from 'js-base64';

export interface BasicCredentials {
  username: string;
  password: string;
}

/** Returns the value of an Authorization header, with the credentials encoded as UTF-8 (RFC 7617). */
export function formatBasicAuthorization({ username, password }: BasicCredentials): string {
  return `Basic ${encode(`${username}:${password}`)}`;
}
