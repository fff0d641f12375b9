import {
  type PairingCode,
  type PairingCodeProblem,
  parsePairingCode,
} from '@media-control/companion-protocol/pairing-code';

interface CompanionCode {
  kind: 'companion';
  pairingCode: PairingCode;
}

/** Each kind has a branch in `parseScannedCode` and a flow in `ScannerScreen`. */
export type ScannedCode = CompanionCode;

export type CodeProblem = PairingCodeProblem;

export function parseScannedCode(text: string): ScannedCode | { kind: 'invalid'; problem: CodeProblem } {
  const result = parsePairingCode(text);
  if (result.kind !== 'valid') {
    return { kind: 'invalid', problem: result.kind };
  }
  return URL.canParse(result.code.url)
    ? { kind: 'companion', pairingCode: result.code }
    : { kind: 'invalid', problem: 'malformed' };
}
