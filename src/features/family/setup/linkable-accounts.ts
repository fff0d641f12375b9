import type { AccountWithAccess } from '@media-control/services/model/access-control';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { FamilyMember } from '@/database/schema/family';

/**
 * The accounts that `member` can be linked to. Another member's is left out, because removing either member would
 * revoke it. The member's own stays listed when `accounts` lacks it, as it does while the server is offline.
 */
export function listLinkableAccounts(
  accounts: AccountWithAccess[],
  { member, members, serviceId }: { member: FamilyMember; members: FamilyMember[]; serviceId: string },
): AccountWithAccess[] {
  const usedIds = members.filter(({ id }) => id !== member.id).map((other) => other.accounts[serviceId]?.accountId);
  const { accountId, linkedName } = member.accounts[serviceId] ?? {};
  const ownAccounts = accountId && linkedName ? [{ id: accountId, name: linkedName }] : [];
  return uniqBy([...accounts.filter(({ id }) => !usedIds.includes(id)), ...ownAccounts], ({ id }) => id);
}
