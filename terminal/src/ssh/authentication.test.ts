import { invariant } from 'es-toolkit/util/invariant';
import { type AnyAuthMethod, utils } from 'ssh2';

import { createAuthSequence, unlockPrivateKey } from './authentication';

const CREDENTIALS = { username: 'alex', password: 'stored' };
const SERVER_METHODS = ['publickey', 'password', 'keyboard-interactive'];
const ENCRYPTED_KEY = utils.generateKeyPairSync('ecdsa', {
  bits: 256,
  passphrase: 'entered',
  cipher: 'aes256-ctr',
  rounds: 1,
}).private;

const promptUser = async () => ['entered'];

function sendPrompt(method: AnyAuthMethod | undefined, prompt: string) {
  invariant(method?.type === 'keyboard-interactive', 'Expected the keyboard-interactive method');
  return new Promise((resolve) => method.prompt('', '', '', [{ prompt, echo: false }], resolve));
}

test.each([
  ['Password: ', 'stored'],
  ['Password for alex@atlas:', 'stored'],
  ['Verification code: ', 'entered'],
  ['One-time password: ', 'entered'],
])('answers the prompt %j with the %s value', async (prompt, expected) => {
  const getNextMethod = createAuthSequence(CREDENTIALS, undefined, promptUser);

  await expect(sendPrompt(await getNextMethod(SERVER_METHODS), prompt)).resolves.toEqual([expected]);
});

test('does not send a refused password again by another method', async () => {
  const getNextMethod = createAuthSequence(CREDENTIALS, undefined, promptUser);
  await sendPrompt(await getNextMethod(SERVER_METHODS), 'Password: ');

  await expect(getNextMethod(SERVER_METHODS)).resolves.toBeUndefined();
});

test('prompts for a password that is not stored', async () => {
  const getNextMethod = createAuthSequence({ username: 'alex' }, undefined, promptUser);

  await expect(getNextMethod(['password'])).resolves.toMatchObject({ type: 'password', password: 'entered' });
});

test('prompts for the passphrase of an encrypted key', async () => {
  await expect(unlockPrivateKey(ENCRYPTED_KEY, undefined, promptUser)).resolves.toMatchObject({
    type: 'ecdsa-sha2-nistp256',
  });
});

test('returns no key for a wrong passphrase', async () => {
  await expect(unlockPrivateKey(ENCRYPTED_KEY, 'wrong', promptUser)).resolves.toBeUndefined();
});
