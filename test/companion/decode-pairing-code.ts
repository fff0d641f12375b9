import { type PairingCode, parsePairingCode } from '@media-control/companion-protocol/pairing-code';
import { invariant } from 'es-toolkit/util/invariant';

export function decodePairingCode(text: string): PairingCode {
  const result = parsePairingCode(text);
  invariant(result.kind === 'valid', `Expected a valid pairing code; got ${result.kind}`);
  return result.code;
}
