export const MAX_CODE_BYTES = 8 * 1024;

const BODY_PATTERN = /^(\d+):([\w-]+)$/;

/** The text of a QR code: `<prefix><version>:<payload in base64url>`. */
interface CodeFormat<Code> {
  prefix: string;
  version: number;
  /** Throws when `payload` is malformed. */
  decodePayload: (payload: string) => Code;
}

/**
 * - `tooLarge`: the text exceeds `MAX_CODE_BYTES`.
 * - `foreign`: it does not start with `prefix`.
 * - `newerVersion`: its version is greater than `version`.
 * - `malformed`: it starts with `prefix`, but is truncated or altered.
 */
export type CodeProblem = 'tooLarge' | 'foreign' | 'newerVersion' | 'malformed';

export type CodeResult<Code> = { kind: 'valid'; code: Code } | { kind: CodeProblem };

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Ignores whitespace, which a terminal or a mail client inserts where it wraps the line. */
export function parseVersionedCode<Code>(text: string, format: CodeFormat<Code>): CodeResult<Code> {
  if (countBytes(text) > MAX_CODE_BYTES) {
    return { kind: 'tooLarge' };
  }
  const compactText = text.replace(/\s/g, '');
  if (!compactText.startsWith(format.prefix)) {
    return { kind: 'foreign' };
  }
  const [, version, payload = ''] = BODY_PATTERN.exec(compactText.slice(format.prefix.length)) ?? [];
  if (Number(version) > format.version) {
    return { kind: 'newerVersion' };
  }
  try {
    return { kind: 'valid', code: format.decodePayload(payload) };
  } catch {
    return { kind: 'malformed' };
  }
}
