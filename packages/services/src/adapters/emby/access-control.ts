import { ServiceError } from '../../http/service-error';
import type { AccessControl } from '../../model/access-control';
import type { MediaBrowserApi } from '../media-browser/api';
import { listEnabledUsers } from '../media-browser/authentication';
import type { User } from '../media-browser/schemas';
import { updateUserPolicy } from '../media-browser/users';

export function createAccessControl(api: MediaBrowserApi): AccessControl {
  function listUsers(): Promise<User[]> {
    return api.runAuthenticated((http) => listEnabledUsers(api.dialect, http));
  }

  return {
    async listAccounts() {
      const users = await listUsers();
      return users.filter((user) => !user.Policy?.IsAdministrator).map((user) => ({ id: user.Id, name: user.Name }));
    },

    // Disabling a user also revokes their tokens.
    async revokeAccess({ accountId }) {
      const user = (await listUsers()).find(({ Id }) => Id === accountId);
      if (user?.Policy?.IsAdministrator) {
        throw new ServiceError('rejected', `User ${accountId} is an administrator`, {
          reason: 'accountIsAdministrator',
        });
      }
      if (user) {
        await updateUserPolicy(api, accountId, { IsDisabled: true });
      }
    },
  };
}
