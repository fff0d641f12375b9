import { z } from '@media-control/tree-shaken/zod';
import { decode, encodeURL } from 'js-base64';

import { tokenSchema } from './pairing';
import { type CodeResult, countBytes, MAX_CODE_BYTES, parseVersionedCode } from './versioned-code';

const PREFIX = 'media-control-pair:';
const FORMAT_VERSION = 1;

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

function decodePayload(payload: string): PairingCode {
  return pairingCodeSchema.parse(JSON.parse(decode(payload)));
}

/** Returns `media-control-pair:<version>:<JSON in base64url>`. */
export function formatPairingCode(code: PairingCode): string {
  const text = `${PREFIX}${FORMAT_VERSION}:${encodeURL(JSON.stringify(pairingCodeSchema.parse(code)))}`;
  if (countBytes(text) > MAX_CODE_BYTES) {
    throw new RangeError(`code must encode to at most ${MAX_CODE_BYTES} bytes; got ${countBytes(text)}`);
  }
  return text;
}

export function parsePairingCode(text: string): CodeResult<PairingCode> {
  return parseVersionedCode(text, { prefix: PREFIX, version: FORMAT_VERSION, decodePayload });
}
