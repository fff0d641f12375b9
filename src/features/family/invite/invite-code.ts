import { type CodeResult, parseVersionedCode } from '@media-control/companion-protocol/versioned-code';
import { deflateSync, inflateSync, strFromU8, strToU8 } from '@media-control/tree-shaken/fflate';
import { fromUint8Array, toUint8Array } from 'js-base64';

import { type Invite, inviteSchema } from './invite-schema';

const PREFIX = 'media-control-family:';
const FORMAT_VERSION = 1;
const MAX_JSON_SIZE_BYTES = 64 * 1024;

function decodePayload(payload: string): Invite {
  const json = inflateSync(toUint8Array(payload), { out: new Uint8Array(MAX_JSON_SIZE_BYTES) });
  return inviteSchema.parse(JSON.parse(strFromU8(json)));
}

/** Returns `media-control-family:<version>:<deflated JSON in base64url>`. Compression keeps the QR code readable. */
export function formatInviteCode(invite: Invite): string {
  const payload = fromUint8Array(deflateSync(strToU8(JSON.stringify(invite)), { level: 9 }), true);
  return `${PREFIX}${FORMAT_VERSION}:${payload}`;
}

export function parseInviteCode(text: string): CodeResult<Invite> {
  return parseVersionedCode(text, { prefix: PREFIX, version: FORMAT_VERSION, decodePayload });
}
