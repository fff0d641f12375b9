import { inspect } from 'node:util';

import type { Platform } from '@/platform/platform';

const CONSOLE_METHODS = ['debug', 'info', 'log', 'warn', 'error'] as const;

/** The characters that `secret` alone determines, when it starts `offset` bytes into a group of three. */
function encodeBase64Fragment(secret: string, offset: number, encoding: 'base64' | 'base64url'): string {
  const bytes = Buffer.from(secret).subarray((3 - offset) % 3);
  return bytes.subarray(0, bytes.length - (bytes.length % 3)).toString(encoding);
}

function listEncodings(secret: string): string[] {
  return [
    secret,
    encodeURIComponent(secret),
    ...[0, 1, 2].flatMap((offset) => [
      encodeBase64Fragment(secret, offset, 'base64'),
      encodeBase64Fragment(secret, offset, 'base64url'),
    ]),
  ];
}

/** Records every SQL statement with its parameters and all console output, until the mocks are restored. */
export function createSecretRecorder(platform: Platform) {
  const sqlSpy = jest.spyOn(platform, 'executeSql');
  const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));

  /** Returns the `secrets` that occur in any encoding, in the recorded output or in `otherOutput`. */
  function findLeakedSecrets(secrets: string[], otherOutput: unknown[] = []): string[] {
    const loggedValues = [...consoleSpies.flatMap(({ mock }) => mock.calls), ...otherOutput];
    const text = [
      ...sqlSpy.mock.calls.flat(2),
      ...loggedValues.map((value) => inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null })),
    ].join('\n');
    return secrets.filter((secret) => listEncodings(secret).some((encoding) => text.includes(encoding)));
  }
  return { findLeakedSecrets };
}
