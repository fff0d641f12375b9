import { decode, encodeURL } from 'js-base64';
import { z } from 'zod';

import { tokenSchema } from './pairing';

export const MAX_PAIRING_CODE_BYTES = 8 * 1024;

const PREFIX = 'media-control-pair:';
const FORMAT_VERSION = 1;
const BODY_PATTERN = /^(\d+):([\w-]+)$/;

const pairingCodeSchema = z.object({
  /** The companion's base URL. */
  url: z.string().regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/),
  /** The SHA-256 of its certificate in lower-case hex. Absent when the owner's proxy terminates TLS. */
  fingerprint: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .optional(),
  /** The single-use pairing token. */
  token: tokenSchema,
});

export type PairingCode = z.infer<typeof pairingCodeSchema>;

/**
 * - `tooLarge`: the text exceeds `MAX_PAIRING_CODE_BYTES`.
 * - `foreign`: it is not a pairing code.
 * - `newerVersion`: it has a format that this version cannot read.
 * - `malformed`: it starts as a pairing code, but is truncated or altered.
 */
export type PairingCodeProblem = 'tooLarge' | 'foreign' | 'newerVersion' | 'malformed';

export type PairingCodeResult = { kind: 'valid'; code: PairingCode } | { kind: PairingCodeProblem };

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function decodePayload(payload: string): unknown {
  try {
    return JSON.parse(decode(payload));
  } catch {
    return undefined;
  }
}

/** Returns `media-control-pair:<version>:<JSON in base64url>`. */
export function formatPairingCode(code: PairingCode): string {
  const text = `${PREFIX}${FORMAT_VERSION}:${encodeURL(JSON.stringify(pairingCodeSchema.parse(code)))}`;
  if (countBytes(text) > MAX_PAIRING_CODE_BYTES) {
    throw new RangeError(`code must encode to at most ${MAX_PAIRING_CODE_BYTES} bytes; got ${countBytes(text)}`);
  }
  return text;
}

/** Ignores whitespace, which a terminal inserts where it wraps the line. */
export function parsePairingCode(text: string): PairingCodeResult {
  if (countBytes(text) > MAX_PAIRING_CODE_BYTES) {
    return { kind: 'tooLarge' };
  }
  const compactText = text.replace(/\s/g, '');
  if (!compactText.startsWith(PREFIX)) {
    return { kind: 'foreign' };
  }
  const [, version, payload = ''] = BODY_PATTERN.exec(compactText.slice(PREFIX.length)) ?? [];
  if (Number(version) > FORMAT_VERSION) {
    return { kind: 'newerVersion' };
  }
  const { data: code } = pairingCodeSchema.safeParse(decodePayload(payload));
  return code ? { kind: 'valid', code } : { kind: 'malformed' };
}
