import {
  createSshFormSchema,
  createSshFormValues,
  isPrivateKey,
  readSshSettings,
  type SshFormValues,
} from './ssh-form-values';

function createValues(overrides: Partial<SshFormValues>): SshFormValues {
  return {
    ...createSshFormValues(),
    name: 'atlas',
    local: 'atlas',
    username: 'alex',
    password: 'secret',
    ...overrides,
  };
}

test.each([
  ['atlas.local', 'ssh://atlas.local:22'],
  ['home.example.com:2222', 'ssh://home.example.com:2222'],
  ['fd00::1', 'ssh://[fd00::1]:22'],
  ['[fd00::1]:2222', 'ssh://[fd00::1]:2222'],
])('stores the host %s as %s and shows it again unchanged', (remote, url) => {
  const settings = readSshSettings(createSshFormSchema((id) => id).parse(createValues({ remote })));

  expect(settings.addresses.remote).toEqual({ url });
  expect(createSshFormValues({ ...settings, name: 'atlas' }).remote).toBe(remote);
});

test.each<[Partial<SshFormValues>, string]>([
  [{ local: '' }, 'serviceValidation.noAddress'],
  [{ local: 'alex@atlas' }, 'sshForm.invalidHost'],
  [{ local: 'http://atlas' }, 'sshForm.invalidHost'],
  [{ local: '192.168.1.300' }, 'sshForm.invalidHost'],
  [{ local: 'atlas:0' }, 'sshForm.invalidHost'],
  [{ port: '65536' }, 'sshForm.invalidPort'],
  [{ password: '' }, 'serviceValidation.required'],
  [{ authKind: 'sshKey' }, 'sshForm.key.required'],
])('rejects %j with %s', (overrides, messageId) => {
  const { error } = createSshFormSchema((id) => id).safeParse(createValues(overrides));

  expect(error?.issues).toMatchObject([{ message: messageId }]);
});

test('drops a typed password when another way to sign in is chosen', () => {
  expect(readSshSettings(createValues({ authKind: 'sshPrompts' })).secrets).toEqual({
    credentials: { username: 'alex' },
  });
});

test.each(['ssh-ed25519 AAAAC3Nz alex@laptop', '-----BEGIN OPENSSH PRIVATE KEY-----\nb3Blbn'])(
  'does not take %j for a private key',
  (text) => {
    expect(isPrivateKey(text)).toBe(false);
  },
);
