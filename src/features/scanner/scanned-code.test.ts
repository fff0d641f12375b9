import { formatPairingCode } from '@media-control/companion-protocol/pairing-code';

import { parseScannedCode } from './scanned-code';

const pairingCode = { url: 'https://192.168.1.20:9470', token: 't'.repeat(43) };
const text = formatPairingCode(pairingCode);

test('reads a companion code that has spaces and line ends in it', () => {
  const wrappedText = `  ${text.slice(0, 40)}\r\n ${text.slice(40)}\n`;

  expect(parseScannedCode(wrappedText)).toEqual({ kind: 'companion', pairingCode });
});

test.each([
  { name: 'a web address', input: 'https://example.com/menu', problem: 'foreign' },
  { name: 'a truncated code', input: text.slice(0, -10), problem: 'malformed' },
  { name: 'an invalid host', input: formatPairingCode({ ...pairingCode, url: 'https://[nas' }), problem: 'malformed' },
  { name: 'more than 8 KB', input: text.padEnd(8 * 1024 + 1), problem: 'tooLarge' },
])('refuses $name as $problem', ({ input, problem }) => {
  expect(parseScannedCode(input)).toEqual({ kind: 'invalid', problem });
});
