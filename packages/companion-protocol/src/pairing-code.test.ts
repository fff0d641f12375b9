import * as fc from 'fast-check';
import { encodeURL } from 'js-base64';

import { formatPairingCode, parsePairingCode } from './pairing-code';
import { MAX_CODE_BYTES } from './versioned-code';

const CODE = { url: 'https://192.168.1.20:8920', fingerprint: 'ab'.repeat(32), token: 't'.repeat(43) };

const codeArbitrary = fc.record(
  {
    url: fc.webUrl({ authoritySettings: { withIPv4: true, withIPv6: true, withPort: true } }),
    fingerprint: fc.stringMatching(/^[0-9a-f]{64}$/),
    token: fc.stringMatching(/^[\w-]{43}$/),
  },
  { requiredKeys: ['url', 'token'] },
);

test('parses every code that it formats', async () => {
  await fc.assert(
    fc.property(codeArbitrary, (code) => {
      expect(parsePairingCode(formatPairingCode(code))).toEqual({ kind: 'valid', code });
    }),
  );
});

test('ignores a line break at any index', async () => {
  const text = formatPairingCode(CODE);

  await fc.assert(
    fc.property(fc.nat(text.length), (index) => {
      const wrappedText = `${text.slice(0, index)}\r\n  ${text.slice(index)}`;

      expect(parsePairingCode(wrappedText)).toEqual({ kind: 'valid', code: CODE });
    }),
  );
});

test('accepts no truncated code', async () => {
  await fc.assert(
    fc.property(codeArbitrary, fc.integer({ min: 1, max: 300 }), (code, removedLength) => {
      expect(parsePairingCode(formatPairingCode(code).slice(0, -removedLength)).kind).not.toBe('valid');
    }),
  );
});

test('reports arbitrary text as foreign', async () => {
  await fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl()), (text) => {
      expect(parsePairingCode(text)).toEqual({ kind: 'foreign' });
    }),
  );
});

test('reports an arbitrary JSON payload as malformed', async () => {
  await fc.assert(
    fc.property(fc.json(), (json) => {
      expect(parsePairingCode(`media-control-pair:1:${encodeURL(json)}`)).toEqual({ kind: 'malformed' });
    }),
  );
});

test.each(['ftp://nas.example', 'https://user:password@nas.example', 'nas.example'])(
  'reports the url %s as malformed',
  (url) => {
    const text = `media-control-pair:1:${encodeURL(JSON.stringify({ ...CODE, url }))}`;

    expect(parsePairingCode(text)).toEqual({ kind: 'malformed' });
  },
);

test('reports a later format version', () => {
  expect(parsePairingCode('media-control-pair:2:e30')).toEqual({ kind: 'newerVersion' });
});

test.each([
  [MAX_CODE_BYTES, 'valid'],
  [MAX_CODE_BYTES + 1, 'tooLarge'],
])('reports a text of %i bytes as %s', (sizeBytes, expectedKind) => {
  expect(parsePairingCode(formatPairingCode(CODE).padEnd(sizeBytes)).kind).toBe(expectedKind);
});

test('measures the limit in bytes, not characters', () => {
  expect(parsePairingCode('é'.repeat(5_000))).toEqual({ kind: 'tooLarge' });
});

test('refuses to format a code above the limit', () => {
  expect(() => formatPairingCode({ ...CODE, url: `https://nas.example/${'a'.repeat(7_000)}` })).toThrow(RangeError);
});
