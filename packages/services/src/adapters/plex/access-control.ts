import type { AccessControl } from '../../model/access-control';
import type { Share } from './account';
import type { PlexApi } from './api';

/** Access to a Plex server is a share on plex.tv. */
export function createAccessControl(api: PlexApi): AccessControl {
  async function listShares(): Promise<Share[]> {
    return api.account.listShares(await api.getMachineId());
  }

  return {
    async listAccounts() {
      return (await listShares()).map(({ invitedId, invited }) => ({
        id: String(invitedId),
        name: invited?.title ?? String(invitedId),
      }));
    },

    async revokeAccess({ accountId }) {
      const share = (await listShares()).find(({ invitedId }) => String(invitedId) === accountId);
      if (share) {
        await api.account.deleteShare(share);
      }
    },
  };
}
