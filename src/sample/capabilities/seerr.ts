import type { Capabilities } from '@media-control/services/model/capabilities';
import type { RequestManager } from '@media-control/services/model/request-manager';

import { dispatchRequest } from '../pipeline/requests';
import type { GetState } from '../state/state';
import { createMemberAccounts, type SampleAccount } from './member-accounts';
import { createRequestManager, createRequestRecord } from './request-manager';
import { toMediaRequest, toMediaRequests } from './request-manager-mapping';

/** The methods whose result depends on who calls them. */
type UserMethods = Pick<RequestManager, 'getPermissions' | 'listRequests' | 'countPendingRequests' | 'createRequest'>;

function createMemberMethods(getState: GetState, { name, requiresApproval }: SampleAccount): UserMethods {
  const requester = { id: name.toLowerCase(), name, isDefault: false };

  return {
    getPermissions: async () => ({
      userId: requester.id,
      canRequest: { movie: true, tv: true },
      canRequest4k: { movie: false, tv: false },
      canSelectTarget: true,
      canManageRequests: false,
    }),
    countPendingRequests: async () => 0,
    async listRequests(options) {
      const ownRequests = getState().requests.filter((request) => request.requester.id === requester.id);
      return toMediaRequests(ownRequests).slice(0, options?.limit);
    },
    async createRequest(newRequest) {
      const state = getState();
      const request = { ...createRequestRecord(state, newRequest), requester };
      state.requests.unshift(request);
      if (!requiresApproval) {
        dispatchRequest(state, request);
      }
      return toMediaRequest(request);
    },
  };
}

/** Acts as the member that `getMemberName` returns, or else as the administrator. */
export function createSeerr(
  getState: GetState,
  getMemberName?: () => string | undefined,
): Pick<Capabilities, 'requestManager' | 'memberAccounts'> {
  const accountsById = new Map<string, SampleAccount>();
  const administratorManager = createRequestManager(getState);

  function getUserMethods(): UserMethods {
    const name = getMemberName?.();
    if (name === undefined) {
      return administratorManager;
    }
    // Family mode outlasts a launch, and the sample's accounts do not.
    const account = [...accountsById.values()].find((candidate) => candidate.name === name);
    return createMemberMethods(getState, account ?? { name, requiresApproval: true });
  }

  return {
    memberAccounts: createMemberAccounts(accountsById),
    requestManager: {
      ...administratorManager,
      getPermissions: () => getUserMethods().getPermissions(),
      countPendingRequests: () => getUserMethods().countPendingRequests(),
      listRequests: (options) => getUserMethods().listRequests(options),
      createRequest: (request) => getUserMethods().createRequest(request),
    },
  };
}
