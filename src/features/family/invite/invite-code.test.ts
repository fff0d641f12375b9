import type { MemberService } from '@/connections/family-mode-actions';

import { formatInviteCode, parseInviteCode } from './invite-code';
import type { Invite } from './invite-schema';

function createInvite(serviceFields: Partial<MemberService> = {}): Invite {
  const service: MemberService = {
    type: 'seerr',
    name: 'Seerr',
    addresses: { remote: { url: 'https://seerr.test', fingerprint: 'ab'.repeat(32) } },
    instanceId: 'instance',
    authKind: 'password',
    secrets: { credentials: { username: 'member@family.invalid', password: 'password' } },
    rules: [{ name: 'Anime', mediaType: 'tv', genreId: 'anime', serverId: 1 }],
    ...serviceFields,
  };
  return {
    memberName: 'Zoë',
    isSample: false,
    pinHash: { salt: 'a'.repeat(24), digest: 'b'.repeat(24) },
    services: [service],
  };
}

const CODE = formatInviteCode(createInvite());

test('parses the code that it formats', () => {
  expect(parseInviteCode(CODE)).toEqual({ kind: 'valid', code: createInvite() });
});

test('ignores line breaks', () => {
  expect(parseInviteCode(`${CODE.slice(0, 70)}\r\n${CODE.slice(70)}\n`).kind).toBe('valid');
});

test.each([
  ['another app’s code', 'https://example.com', 'foreign'],
  ['a truncated code', CODE.slice(0, -12), 'malformed'],
  ['a later format', CODE.replace(':1:', ':2:'), 'newerVersion'],
  ['more than 8 KB', CODE.padEnd(8193, 'a'), 'tooLarge'],
  ['a payload that inflates beyond 64 KB', formatInviteCode(createInvite({ name: 'a'.repeat(100_000) })), 'malformed'],
  ['a service that cannot be shared', formatInviteCode(createInvite({ type: 'radarr' })), 'malformed'],
  ['a service without an address', formatInviteCode(createInvite({ addresses: {} })), 'malformed'],
  [
    'an address that is not HTTP',
    formatInviteCode(createInvite({ addresses: { local: { url: 'file:///' } } })),
    'malformed',
  ],
])('refuses %s', (_, text, expectedKind) => {
  expect(parseInviteCode(text)).toEqual({ kind: expectedKind });
});
