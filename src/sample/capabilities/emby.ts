import type { Capabilities } from '@media-control/services/model/capabilities';

import { ALEX, ROBIN, SAM } from '../scene/viewers';
import type { GetState } from '../state/state';
import { createMediaServer } from './media-server';

/** A second media server, on which family members use existing accounts. Its library is empty. */
export function createEmby(getState: GetState): Pick<Capabilities, 'mediaServer' | 'accessControl'> {
  let accounts = [ROBIN, SAM];

  return {
    mediaServer: {
      ...createMediaServer(() => ({ ...getState(), files: [], sessions: [] })),
      listViewers: async () => [ALEX],
    },
    accessControl: {
      listAccounts: async () => accounts,
      async revokeAccess({ accountId }) {
        accounts = accounts.filter(({ id }) => id !== accountId);
      },
    },
  };
}
