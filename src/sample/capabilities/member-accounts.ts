import type { MemberAccounts } from '@media-control/services/model/member-accounts';

import { requireValue } from '../errors';

export interface SampleAccount {
  name: string;
  requiresApproval: boolean;
}

export function createMemberAccounts(accountsById = new Map<string, SampleAccount>()): MemberAccounts {
  function getAccount(accountId: string): SampleAccount {
    return requireValue(accountsById.get(accountId), `Account ${accountId}`);
  }

  return {
    async createAccount({ memberId, name }) {
      accountsById.set(memberId, { name, requiresApproval: true });
      return { accountId: memberId };
    },
    async setPermissions({ accountId, requiresApproval }) {
      getAccount(accountId).requiresApproval = requiresApproval;
    },
    async issueSignIn({ accountId, password }) {
      return { authKind: 'password', credentials: { username: getAccount(accountId).name, password } };
    },
    async deleteAccount({ accountId }) {
      accountsById.delete(accountId);
    },
  };
}
