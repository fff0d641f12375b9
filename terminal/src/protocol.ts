import { z } from '@media-control/tree-shaken/zod';

const hostKeySchema = z.object({
  /** As in `authorized_keys`, for example `ssh-ed25519`. */
  keyType: z.string(),
  /** As `ssh-keygen -l` prints it: `SHA256:` and unpadded base64. */
  fingerprint: z.string(),
});

const credentialsSchema = z.object({
  username: z.string(),
  password: z.string().optional(),
  privateKey: z.string().optional(),
  passphrase: z.string().optional(),
});

const challengeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['password', 'passphrase']) }),
  z.object({
    kind: z.literal('keyboardInteractive'),
    instructions: z.string(),
    prompts: z.array(z.object({ label: z.string(), isSecret: z.boolean() })),
  }),
]);

const endReasonSchema = z.enum([
  'exited',
  'connectionLost',
  'timeout',
  'handshakeFailed',
  'authenticationFailed',
  'keyUnreadable',
  'shellRefused',
]);

const appearanceSchema = z.object({
  fontSize: z.number(),
  /** Keyed as the `theme` option of xterm.js. */
  colors: z.record(z.string(), z.string()),
  inputLabel: z.string(),
  isScreenReaderEnabled: z.boolean(),
});

const modifiersSchema = z.object({ ctrl: z.boolean(), alt: z.boolean() });

/** From the app to the page. */
export const appMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setAppearance'), appearance: appearanceSchema }),
  /** With `plain`, the socket carries the terminal's own input and output. */
  z.object({ type: z.literal('socketOpened'), protocol: z.enum(['ssh', 'plain']) }),
  z.object({ type: z.literal('socketData'), base64: z.string() }),
  /** The page answers with `connectionEnded`, unless it has sent that already. */
  z.object({ type: z.literal('socketClosed') }),
  z.object({ type: z.literal('approveHostKey') }),
  z.object({ type: z.literal('authenticate'), credentials: credentialsSchema }),
  z.object({ type: z.literal('answerChallenge'), answers: z.array(z.string()) }),
  /** `key` is a character, or a `KeyboardEvent.key` name such as `ArrowUp`. */
  z.object({ type: z.literal('pressKey'), key: z.string() }),
  z.object({ type: z.literal('setModifiers'), modifiers: modifiersSchema }),
  z.object({ type: z.literal('pasteText'), text: z.string() }),
  z.object({ type: z.literal('runCommand'), command: z.string() }),
  z.object({ type: z.literal('selectAll') }),
  z.object({ type: z.literal('copySelection') }),
  z.object({ type: z.literal('hideKeyboard') }),
]);

/** From the page to the app. */
export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  /** Answers `socketOpened`. Any message before it belongs to an earlier connection. */
  z.object({ type: z.literal('connectionStarted') }),
  z.object({ type: z.literal('socketWrite'), base64: z.string() }),
  /** The terminal has parsed the output in one `socketData` message, whose `base64` had `length` characters. */
  z.object({ type: z.literal('socketDataProcessed'), length: z.number() }),
  z.object({ type: z.literal('hostKeyPresented'), hostKey: hostKeySchema }),
  /** The server has proved that it holds the approved key. The page now waits for `authenticate`. */
  z.object({ type: z.literal('hostKeyVerified'), hostKey: hostKeySchema }),
  z.object({ type: z.literal('challenged'), challenge: challengeSchema }),
  z.object({ type: z.literal('shellOpened') }),
  z.object({ type: z.literal('connectionEnded'), reason: endReasonSchema }),
  z.object({ type: z.literal('modifiersReleased') }),
  z.object({ type: z.literal('selectionChanged'), hasSelection: z.boolean() }),
  z.object({ type: z.literal('selectionCopied'), text: z.string() }),
]);

export type AppMessage = z.infer<typeof appMessageSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type Appearance = z.infer<typeof appearanceSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type EndReason = z.infer<typeof endReasonSchema>;
export type HostKey = z.infer<typeof hostKeySchema>;
export type Modifiers = z.infer<typeof modifiersSchema>;
export type SshCredentials = z.infer<typeof credentialsSchema>;

export const NO_MODIFIERS: Modifiers = { ctrl: false, alt: false };
