import { createHash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so its hash needs neither a salt nor a slow function. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
