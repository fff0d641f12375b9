import * as crypto from 'node:crypto';

import { type ParsedKey, utils } from 'ssh2';

import { generateSshKeyPair } from './generate-ssh-key-pair';

const MESSAGE = 'session identifier';

function parseKey(text: string): ParsedKey {
  const key = utils.parseKey(text);
  if (key instanceof Error) {
    throw key;
  }
  return key;
}

test('the public key verifies a signature by the private key', () => {
  const { privateKey, publicKey } = generateSshKeyPair(crypto);

  const signature = parseKey(privateKey).sign(MESSAGE);

  expect(parseKey(publicKey).verify(MESSAGE, signature)).toBe(true);
});

test('the private key contains the public key', () => {
  const { privateKey, publicKey } = generateSshKeyPair(crypto);

  expect(parseKey(privateKey).getPublicSSH()).toEqual(parseKey(publicKey).getPublicSSH());
});

test('the public key is a line for authorized_keys', () => {
  expect(generateSshKeyPair(crypto).publicKey).toMatch(/^ssh-ed25519 [A-Za-z\d+/]{68} media-control$/);
});

test('each call generates another key', () => {
  expect(generateSshKeyPair(crypto).publicKey).not.toBe(generateSshKeyPair(crypto).publicKey);
});
