import { MAX_PAIRING_CODE_BYTES, type PairingCodeProblem } from '@media-control/companion-protocol/pairing-code';
import { deflateSync, inflateSync, strFromU8, strToU8 } from '@media-control/tree-shaken/fflate';
import { attempt } from 'es-toolkit/util/attempt';
import { fromUint8Array, toUint8Array } from 'js-base64';

import { type Invite, inviteSchema } from './invite-schema';

const PREFIX = 'media-control-family:';
const FORMAT_VERSION = 1;
const BODY_PATTERN = /^(\d+):([\w-]+)$/;
const MAX_JSON_SIZE_BYTES = 64 * 1024;

export type InviteCodeResult = { kind: 'valid'; invite: Invite } | { kind: PairingCodeProblem };

function decodePayload(payload: string): unknown {
  const json = inflateSync(toUint8Array(payload), { out: new Uint8Array(MAX_JSON_SIZE_BYTES) });
  return JSON.parse(strFromU8(json));
}

/** Returns `media-control-family:<version>:<deflated JSON in base64url>`. Compression keeps the QR code readable. */
export function formatInviteCode(invite: Invite): string {
  const payload = fromUint8Array(deflateSync(strToU8(JSON.stringify(invite)), { level: 9 }), true);
  return `${PREFIX}${FORMAT_VERSION}:${payload}`;
}

/** Ignores whitespace, which a mail client inserts where it wraps the line. */
export function parseInviteCode(text: string): InviteCodeResult {
  if (text.length > MAX_PAIRING_CODE_BYTES) {
    return { kind: 'tooLarge' };
  }
  const code = text.replace(/\s/g, '');
  if (!code.startsWith(PREFIX)) {
    return { kind: 'foreign' };
  }
  const [, version, payload = ''] = BODY_PATTERN.exec(code.slice(PREFIX.length)) ?? [];
  if (Number(version) > FORMAT_VERSION) {
    return { kind: 'newerVersion' };
  }
  const [, invite] = attempt(() => inviteSchema.parse(decodePayload(payload)));
  return invite ? { kind: 'valid', invite } : { kind: 'malformed' };
}
