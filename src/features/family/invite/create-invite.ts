import type { MemberSignIn } from '@media-control/services/model/member-accounts';
import { getServiceDefinition } from '@media-control/services/registry';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';

import type { MemberService } from '@/connections/family-mode-actions';
import type { PinHash } from '@/connections/family-secrets';
import type { FamilyMember } from '@/database/schema/family';
import type { Service } from '@/database/schema/services';

import type { Family } from '../setup/family';
import type { Invite } from './invite-schema';

function createMemberService(family: Family, member: FamilyMember, service: Service): MemberService {
  const memberSecrets = family.secrets.members[member.id];
  const emptySignIn: MemberSignIn = { authKind: getServiceDefinition(service.type).authKinds[0], credentials: {} };
  const { authKind, credentials } = memberSecrets?.signIns[service.id] ?? emptySignIn;
  const proxy = family.proxiedServiceIds.includes(service.id) ? memberSecrets?.proxy : undefined;
  const rules = family.rules.filter(({ serviceId }) => serviceId === service.id);

  return {
    ...pick(service, ['type', 'name', 'addresses', 'instanceId']),
    authKind,
    secrets: { ...proxy, credentials },
    rules: rules.map((rule) => omit(rule, ['id', 'profileId', 'serviceId'])),
  };
}

/** `family` has none of the owner's service secrets, so none can reach the invite. */
export function createInvite(family: Family, member: FamilyMember, pinHash: PinHash): Invite {
  return {
    memberName: member.name,
    isSample: family.isSample,
    pinHash,
    services: family.sharedServices.map((service) => createMemberService(family, member, service)),
  };
}
