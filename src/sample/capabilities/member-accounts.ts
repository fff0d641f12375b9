import { ServiceError } from '@media-control/services/http/service-error';
import type { MemberAccounts } from '@media-control/services/model/member-accounts';

export function createMemberAccounts(): MemberAccounts {
  const accountIds = new Set<string>();

  function assertAccountExists(accountId: string): void {
    if (!accountIds.has(accountId)) {
      throw new ServiceError('rejected', `No account has accountId ${accountId}`, { reason: 'notFound' });
    }
  }

  return {
    async createAccount({ memberId }) {
      accountIds.add(memberId);
      return { accountId: memberId };
    },
    setPermissions: async ({ accountId }) => assertAccountExists(accountId),
    async issueSignIn({ accountId, name, password }) {
      assertAccountExists(accountId);
      return { authKind: 'password', credentials: { username: name, password } };
    },
    async deleteAccount({ accountId }) {
      accountIds.delete(accountId);
    },
  };
}
