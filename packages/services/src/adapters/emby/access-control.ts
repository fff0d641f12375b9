import { z } from 'zod';

import type { AccessControl } from '../../model/access-control';
import type { MediaBrowserApi } from '../media-browser/api';
import { listEnabledUsers } from '../media-browser/authentication';
import type { User } from '../media-browser/schemas';

const userPolicySchema = z.object({ Policy: z.record(z.string(), z.unknown()) });

export function createAccessControl(api: MediaBrowserApi): AccessControl {
  function listUsers(): Promise<User[]> {
    return api.runAuthenticated((http) => listEnabledUsers(api.dialect, http));
  }

  return {
    async listAccounts() {
      const users = await listUsers();
      return users.filter((user) => !user.Policy?.IsAdministrator).map((user) => ({ id: user.Id, name: user.Name }));
    },

    // Disabling a user also revokes their tokens. The route replaces the whole policy, so the current one is its base.
    async revokeAccess({ accountId }) {
      if ((await listUsers()).some((user) => user.Id === accountId)) {
        const path = `/Users/${encodeURIComponent(accountId)}`;
        const { Policy } = await api.requestJson(userPolicySchema, { path });
        const json = { ...Policy, IsDisabled: true };
        await api.runAuthenticated((http) => http.sendRequest({ method: 'POST', path: `${path}/Policy`, json }));
      }
    },
  };
}
