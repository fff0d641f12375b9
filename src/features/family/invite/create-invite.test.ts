import { invariant } from 'es-toolkit/util/invariant';

import { MEMBER_PROFILE_ID } from '@/connections/role';
import { saveService } from '@/connections/service-actions';
import { listRoutingRules, upsertRoutingRule } from '@/database/repositories/routing-rule-repository';
import { createFakeStack } from '@dev/fake-services/fake-stack';
import { createServiceDraft } from '@test/connected-platform';
import { createRoutingRule } from '@test/factories/requests';
import { createFamily, loadFirstMember } from '@test/family';
import { addAnimeRule, getSeerrTarget, getService, startMember, startOwner } from '@test/family-runtimes';
import { getServiceAt } from '@test/start-test-runtime';

import { changeFamilySetup } from '../setup/family-actions';
import { formatInviteCode, parseInviteCode } from './invite-code';

async function putSeerrBehindProxy({ owner, stack }: Awaited<ReturnType<typeof startOwner>>) {
  const secrets = {
    credentials: stack.services.seerr.credentials,
    customHeaders: { 'X-Access': 'owner-header' },
    proxyCredentials: { username: 'owner-proxy-user', password: 'owner-proxy-password' },
  };
  await saveService(owner, createServiceDraft('seerr', { secrets }), getService(owner, 'seerr'));
}

describe('an invite', () => {
  test('holds no owner credential once decoded', async () => {
    const device = await startOwner();
    const { services, state } = device.stack;
    await putSeerrBehindProxy(device);
    const { invite } = await createFamily(device.owner);
    const ownerSecrets = [
      ...[services.seerr, services.jellyfin, services.radarr].flatMap(({ credentials }) => Object.values(credentials)),
      ...state.jellyfinLogins.filter(({ user }) => user.isAdmin).map(({ token }) => token),
      'owner-header',
      'owner-proxy-user',
      'owner-proxy-password',
    ];

    const decodedJson = JSON.stringify(parseInviteCode(formatInviteCode(invite)));

    expect(decodedJson).toContain('http://seerr.test');
    expect(ownerSecrets.filter((secret) => decodedJson.includes(secret))).toEqual([]);
  });

  test('gives the member’s proxy credential only to services behind a proxy', async () => {
    const device = await startOwner();
    await putSeerrBehindProxy(device);
    const proxyCredentials = { username: 'nora', password: 'member-proxy-password' };

    const { invite } = await createFamily(device.owner, { proxy: { proxyCredentials } });

    expect(invite.services.map(({ secrets }) => secrets.proxyCredentials)).toEqual([proxyCredentials, undefined]);
  });

  test('omits a service with only an all-powerful key, even if the setup allows it', async () => {
    const { owner } = await startOwner();
    await createFamily(owner);

    await changeFamilySetup(owner, { allowedServiceIds: owner.store.getState().ownServiceIds });

    const { invite } = await loadFirstMember(owner);
    expect(invite.services.map(({ type }) => type)).toEqual(['seerr', 'jellyfin']);
  });

  test('keeps the order of rules across two request managers', async () => {
    const url = 'http://second-seerr.test';
    const { seerr } = createFakeStack().services;
    const { owner } = await startOwner({ [url]: seerr });
    const secrets = { credentials: seerr.credentials };
    await saveService(owner, createServiceDraft('seerr', { addresses: { local: { url } }, secrets }));
    const { id: serviceId, profileId } = getServiceAt(owner, 3);
    await upsertRoutingRule(owner.database, createRoutingRule({ name: 'Second manager', serviceId, profileId }));
    await addAnimeRule(owner);
    const decoded = parseInviteCode(formatInviteCode((await createFamily(owner)).invite));
    invariant(decoded.kind === 'valid', 'Expected a valid invite code');

    const member = await startMember(owner, decoded.code);

    expect(await listRoutingRules(member.database, MEMBER_PROFILE_ID)).toMatchObject([
      { name: 'Second manager' },
      { name: 'Anime' },
    ]);
  });

  test('gives the member the owner’s routing rules', async () => {
    const { owner } = await startOwner();
    await addAnimeRule(owner);

    const member = await startMember(owner, (await createFamily(owner)).invite);

    expect(await listRoutingRules(member.database, MEMBER_PROFILE_ID)).toMatchObject([
      { name: 'Anime', serverId: 1, serviceId: getSeerrTarget(member).serviceId },
    ]);
  });
});
