import { z } from '@media-control/tree-shaken/zod';

import { ServiceError, toServiceError } from '../../http/service-error';
import type { MemberAccounts } from '../../model/member-accounts';
import { parseJson } from '../../parsing/parse-json';
import type { SeerrApi } from './api';
import { getMemberPermissionBits } from './permissions';

const USERS_PATH = '/api/v1/user';

const loginSettingsSchema = z.object({ localLogin: z.boolean().catch(true) });
const createdUserSchema = z.object({ id: z.number() });

/** A local user signs in with an email address. RFC 2606 reserves this domain, so no mail reaches anyone. */
function getMemberEmail(memberId: string): string {
  return `${memberId.toLowerCase()}@family.invalid`;
}

function getUserPath(accountId: string): string {
  return `${USERS_PATH}/${encodeURIComponent(accountId)}`;
}

export function createMemberAccounts(api: SeerrApi): MemberAccounts {
  return {
    async createAccount({ memberId, name, password }) {
      const { localLogin } = await api.requestJson(loginSettingsSchema, { path: '/api/v1/settings/public' });
      if (!localLogin) {
        throw new ServiceError('rejected', 'The setting localLogin is false', { reason: 'localSignInDisabled' });
      }
      // Without a password Seerr emails a generated one, and fails when it cannot send mail.
      const json = { email: getMemberEmail(memberId), username: name, password };
      const response = await api.sendWrite({ method: 'POST', path: USERS_PATH, json });
      return { accountId: String(parseJson(createdUserSchema, response).id) };
    },

    async setPermissions({ accountId, ...permissions }) {
      const json = { permissions: getMemberPermissionBits(permissions) };
      const path = `${getUserPath(accountId)}/settings/permissions`;
      await api.sendWrite({ method: 'POST', path, json, requiresResponseBody: true });
    },

    async issueSignIn({ accountId, memberId, password }) {
      const json = { newPassword: password };
      await api.sendWrite({ method: 'POST', path: `${getUserPath(accountId)}/settings/password`, json });
      return { authKind: 'password', credentials: { username: getMemberEmail(memberId), password } };
    },

    async deleteAccount({ accountId }) {
      try {
        await api.sendWrite({ method: 'DELETE', path: getUserPath(accountId), requiresResponseBody: true });
      } catch (error) {
        if (toServiceError(error).details.status !== 404) {
          throw error;
        }
      }
    },
  };
}
