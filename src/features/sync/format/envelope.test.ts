import { MAX_BLOB_SIZE_BYTES } from '@media-control/services/model/sync-store';
import { attempt } from 'es-toolkit/util/attempt';
import * as fc from 'fast-check';

import { fastCryptography } from '@test/fakes/fast-cryptography';

import { createKey, deriveKey, type EncryptionKey } from './encryption-key';
import { decryptEnvelope, encryptEnvelope, parseEnvelope } from './envelope';

const PLAINTEXT = 'Fichier privé 🎬';
const PASSPHRASE = 'caf\u00E9 au lait';

let key: EncryptionKey;
let text: string;

beforeAll(async () => {
  key = await createKey(fastCryptography, PASSPHRASE);
  text = encryptEnvelope(fastCryptography, PLAINTEXT, key);
});

async function decryptText(fileText: string, passphrase = PASSPHRASE) {
  const envelope = parseEnvelope(fileText);
  return decryptEnvelope(envelope, await deriveKey(fastCryptography, passphrase, envelope.kdf));
}

test.each([
  { change: 'no change', transformText: () => text },
  { change: 'a byte order mark', transformText: () => `\uFEFF${text}` },
  { change: 'CRLF line endings', transformText: () => text.replaceAll('\n', '\r\n') },
  { change: 'trailing white space', transformText: () => text.replaceAll('\n', ' \t\n\n') },
])('decrypts a file with $change', async ({ transformText }) => {
  await expect(decryptText(transformText())).resolves.toBe(PLAINTEXT);
});

test('accepts the passphrase in another Unicode normalisation form', async () => {
  await expect(decryptText(text, 'cafe\u0301 au lait')).resolves.toBe(PLAINTEXT);
});

test('rejects a wrong passphrase', async () => {
  await expect(decryptText(text, 'cafe au lait')).rejects.toMatchObject({ kind: 'wrongPassphrase' });
});

test('uses a new nonce for each envelope', () => {
  const secondText = encryptEnvelope(fastCryptography, PLAINTEXT, key);

  expect(parseEnvelope(secondText).cipher.nonce).not.toBe(parseEnvelope(text).cipher.nonce);
});

test.each([
  { file: 'an empty file', kind: 'foreignFile', createText: () => '' },
  { file: 'other JSON', kind: 'foreignFile', createText: () => '{"version":1}' },
  { file: 'a truncated file', kind: 'damaged', createText: () => text.slice(0, -40) },
  { file: 'version 2', kind: 'newerFormat', createText: () => '{"format":"media-control-backup","version":2}' },
  { file: 'a file over 20 MB', kind: 'tooLarge', createText: () => text.padEnd(MAX_BLOB_SIZE_BYTES + 1) },
])('rejects $file as $kind', async ({ kind, createText }) => {
  await expect(decryptText(createText())).rejects.toMatchObject({ kind });
});

test.each([{ memoryKib: 4 * 1024 * 1024 }, { memoryKib: 8 }, { passCount: 1_000 }, { laneCount: 255 }])(
  'rejects the KDF parameter %j before deriving a key',
  (cost) => {
    const craftedText = encryptEnvelope(fastCryptography, PLAINTEXT, { ...key, kdf: { ...key.kdf, ...cost } });

    expect(() => parseEnvelope(craftedText)).toThrow('does not match its schema');
  },
);

test.each(['AAAA AAAA', 'AAA', 'AA-_'])('rejects the ciphertext %p, which is not padded Base64', (ciphertext) => {
  const craftedText = JSON.stringify({ ...parseEnvelope(text), ciphertext });

  expect(() => parseEnvelope(craftedText)).toThrow('does not match its schema');
});

test('detects any one changed character without the passphrase', async () => {
  await fc.assert(
    fc.property(fc.nat(text.length - 1), (index) => {
      fc.pre(text[index] !== 'A');
      const [error] = attempt(() => parseEnvelope(`${text.slice(0, index)}A${text.slice(index + 1)}`));

      expect(error).toMatchObject({ kind: expect.stringMatching(/damaged|foreignFile/) });
    }),
  );
});
