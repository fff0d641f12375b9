import { type AnyAuthMethod, type ParsedKey, type Prompt, utils } from 'ssh2';

import type { Challenge, SshCredentials } from '../protocol';

export type PromptUser = (challenge: Challenge) => Promise<string[]>;

/** `serverMethods` is null before the first attempt. Resolves to undefined when nothing is left to try. */
export type GetNextAuthMethod = (serverMethods: string[] | null) => Promise<AnyAuthMethod | undefined>;

/** How PAM asks for the account's password on Linux and on BSD. */
const PASSWORD_PROMPT_PATTERN = /^password( for \S+)?:\s*$/i;

/** Asks for the passphrase of an encrypted key if none is given. Resolves to undefined if the key cannot be read. */
export async function unlockPrivateKey(
  privateKey: string,
  passphrase: string | undefined,
  promptUser: PromptUser,
): Promise<ParsedKey | undefined> {
  const key = utils.parseKey(privateKey, passphrase);
  if (!(key instanceof Error)) {
    return key;
  }
  if (passphrase === undefined && key.message.includes('no passphrase given')) {
    const [enteredPassphrase = ''] = await promptUser({ kind: 'passphrase' });
    return unlockPrivateKey(privateKey, enteredPassphrase, promptUser);
  }
  return undefined;
}

/** Tries each method that the server offers once, and sends a stored password once, since servers ban after failures. */
export function createAuthSequence(
  { username, password }: SshCredentials,
  key: ParsedKey | undefined,
  promptUser: PromptUser,
): GetNextAuthMethod {
  const attemptedMethods = new Set<string>();

  async function answerPrompts(instructions: string, prompts: Prompt[]): Promise<string[]> {
    const isPasswordPrompt = prompts.length === 1 && PASSWORD_PROMPT_PATTERN.test(prompts[0]?.prompt ?? '');
    const canUseStoredPassword = password !== undefined && !attemptedMethods.has('password');
    if (isPasswordPrompt) {
      attemptedMethods.add('password');
    }
    if (isPasswordPrompt && canUseStoredPassword) {
      return [password];
    }
    return promptUser({
      kind: 'keyboardInteractive',
      instructions,
      prompts: prompts.map(({ prompt, echo }) => ({ label: prompt.replace(/:\s*$/, ''), isSecret: echo !== true })),
    });
  }

  return async (serverMethods) => {
    if (serverMethods === null) {
      return { type: 'none', username };
    }
    const isAvailable = (method: string): boolean => serverMethods.includes(method) && !attemptedMethods.has(method);

    if (key && isAvailable('publickey')) {
      attemptedMethods.add('publickey');
      return { type: 'publickey', username, key };
    }
    if (isAvailable('keyboard-interactive')) {
      attemptedMethods.add('keyboard-interactive');
      return {
        type: 'keyboard-interactive',
        username,
        prompt: (_name, instructions, _language, prompts, finish) =>
          void answerPrompts(instructions, prompts).then(finish),
      };
    }
    if (isAvailable('password')) {
      attemptedMethods.add('password');
      const [enteredPassword = ''] = password === undefined ? await promptUser({ kind: 'password' }) : [password];
      return { type: 'password', username, password: enteredPassword };
    }
    return undefined;
  };
}
