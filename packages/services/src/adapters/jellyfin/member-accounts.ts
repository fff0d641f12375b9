import type { HttpRequest } from '../../http/http-request';
import { ServiceError } from '../../http/service-error';
import type { MemberAccounts } from '../../model/member-accounts';
import type { AdapterContext } from '../../model/service-definition';
import type { MediaBrowserApi } from '../media-browser/api';
import { userListSchema, userSchema } from '../media-browser/schemas';
import { getUserPath, updateUserPolicy } from '../media-browser/users';
import { quickConnect } from './quick-connect';

/** Jellyfin refuses a user name with any other character. */
const INVALID_NAME_CHARACTERS = /[^\p{L}\p{Mn}\p{Nd} '._-]/gu;
const FALLBACK_NAME = 'Family';

const MEMBER_POLICY = {
  IsAdministrator: false,
  EnableContentDeletion: false,
  EnableContentDeletionFromFolders: [],
  EnableCollectionManagement: false,
  EnableSubtitleManagement: false,
  EnableLiveTvManagement: false,
  EnableRemoteControlOfOtherUsers: false,
};

function findUnusedName(name: string, existingNames: string[]): string {
  const baseName = name.replace(INVALID_NAME_CHARACTERS, '').trim() || FALLBACK_NAME;
  const usedNames = new Set(existingNames.map((existingName) => existingName.toLowerCase()));
  let candidate = baseName;
  for (let suffix = 2; usedNames.has(candidate.toLowerCase()); suffix += 1) {
    candidate = `${baseName} ${suffix}`;
  }
  return candidate;
}

export function createMemberAccounts({ http, device }: AdapterContext, api: MediaBrowserApi): MemberAccounts {
  async function sendWrite(request: HttpRequest): Promise<void> {
    await api.runAuthenticated((client) => client.sendRequest(request));
  }

  return {
    async createAccount({ name, password }) {
      const existingNames = (await api.requestJson(userListSchema, { path: '/Users' })).map(({ Name }) => Name);
      const json = { Name: findUnusedName(name, existingNames), Password: password };
      const user = await api.requestJson(userSchema, { method: 'POST', path: '/Users/New', json });
      return { accountId: user.Id };
    },

    setPermissions: ({ accountId }) => updateUserPolicy(api, accountId, MEMBER_POLICY),

    async issueSignIn({ accountId, memberId, name }) {
      const memberDevice = { ...device, id: memberId, name };
      const challenge = await quickConnect.startChallenge(http, memberDevice);
      await sendWrite({
        method: 'POST',
        path: '/QuickConnect/Authorize',
        query: { code: challenge.code, userId: accountId },
      });
      const token = await challenge.pollToken();
      if (token === null) {
        throw new ServiceError('rejected', `Quick Connect did not authorise user ${accountId}`);
      }

      // A server that ignores userId issues a token of the administrator who approved the code.
      const tokenClient = api.dialect.createTokenClient(http, memberDevice, token);
      const user = await tokenClient.requestJson(userSchema, { path: '/Users/Me' });
      if (user.Id !== accountId) {
        throw new ServiceError('rejected', `Expected a token of user ${accountId}; got one of ${user.Id}`, {
          reason: 'versionTooOld',
        });
      }
      return { authKind: 'code', credentials: { token } };
    },

    async deleteAccount({ accountId }) {
      const users = await api.requestJson(userListSchema, { path: '/Users' });
      if (users.some(({ Id }) => Id === accountId)) {
        await sendWrite({ method: 'DELETE', path: getUserPath(accountId) });
      }
    },
  };
}
