import type { NewRequest } from '@media-control/services/model/request-manager';
import { invariant } from 'es-toolkit/util/invariant';

import { readFromService, writeToService } from '@/connections/call-service';
import type { Runtime } from '@/connections/runtime';
import { upsertRoutingRule } from '@/database/repositories/routing-rule-repository';
import type { Invite } from '@/features/family/invite/invite-schema';

import { UNREQUESTED_MOVIE } from './adapters/seerr';
import { createConnectedPlatform } from './connected-platform';
import { PRO_ENTITLEMENT } from './fakes/create-fake-platform';
import type { FakeServer } from './fakes/fake-stack-transport';
import { createFamily, createMemberPlatform } from './family';
import { startTestRuntime } from './start-test-runtime';

export function getService({ store }: Runtime, type: 'seerr' | 'jellyfin') {
  const service = store.getState().services.find((candidate) => candidate.type === type);
  invariant(service, `The active profile has no ${type} service`);
  return service;
}

export async function startOwner(extraServers?: Record<string, FakeServer>) {
  const device = await createConnectedPlatform(['seerr', 'jellyfin', 'radarr'], { extraServers });
  const owner = await startTestRuntime(device.platform);
  owner.store.setState({ entitlement: PRO_ENTITLEMENT });
  return { ...device, owner };
}

export async function startMember(owner: Runtime, invite: Invite) {
  return startTestRuntime(await createMemberPlatform(owner.platform, invite));
}

export async function startFamily() {
  const device = await startOwner();
  const { member, invite } = await createFamily(device.owner);
  return { ...device, invite, memberId: member.id, member: await startMember(device.owner, invite) };
}

export function getSeerrTarget(runtime: Runtime) {
  return { serviceId: getService(runtime, 'seerr').id, capability: 'requestManager' } as const;
}

export function requestMovie(member: Runtime, fields: Partial<NewRequest> = {}) {
  const target = { ...getSeerrTarget(member), isAllowedForMembers: true };
  return writeToService(member, target, (manager) => manager.createRequest({ ...UNREQUESTED_MOVIE, ...fields }));
}

export function listRequests(runtime: Runtime) {
  return readFromService(runtime, getSeerrTarget(runtime), (manager) => manager.listRequests());
}

export async function addAnimeRule(owner: Runtime) {
  const { id: serviceId, profileId } = getService(owner, 'seerr');
  await upsertRoutingRule(owner.database, {
    id: 'rule',
    profileId,
    serviceId,
    name: 'Anime',
    mediaType: 'movie',
    serverId: 1,
  });
}
