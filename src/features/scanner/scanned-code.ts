import { type PairingCode, parsePairingCode } from '@media-control/companion-protocol/pairing-code';
import type { CodeProblem } from '@media-control/companion-protocol/versioned-code';

import { parseInviteCode } from '@/features/family/invite/invite-code';
import type { Invite } from '@/features/family/invite/invite-schema';

interface CompanionCode {
  kind: 'companion';
  pairingCode: PairingCode;
}

interface FamilyCode {
  kind: 'family';
  invite: Invite;
}

/** Each kind has a branch in `parseScannedCode` and a flow in `ScannerScreen`. */
export type ScannedCode = CompanionCode | FamilyCode;

export function parseScannedCode(text: string): ScannedCode | { kind: 'invalid'; problem: CodeProblem } {
  const inviteResult = parseInviteCode(text);
  if (inviteResult.kind !== 'foreign') {
    return inviteResult.kind === 'valid'
      ? { kind: 'family', invite: inviteResult.code }
      : { kind: 'invalid', problem: inviteResult.kind };
  }

  const result = parsePairingCode(text);
  if (result.kind !== 'valid') {
    return { kind: 'invalid', problem: result.kind };
  }
  return URL.canParse(result.code.url)
    ? { kind: 'companion', pairingCode: result.code }
    : { kind: 'invalid', problem: 'malformed' };
}
