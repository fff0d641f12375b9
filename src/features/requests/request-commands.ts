import type { MediaRequest, RequestPermissions } from '@media-control/services/model/request-manager';

export type RequestCommand = 'approve' | 'decline' | 'cancel';

/** A manager may delete any request. Anyone else may delete only their own, and only while it is pending. */
export function listAllowedCommands(request: MediaRequest, permissions: RequestPermissions): RequestCommand[] {
  const isPending = request.status === 'pending';
  if (permissions.canManageRequests) {
    return isPending ? ['approve', 'decline', 'cancel'] : ['cancel'];
  }
  return isPending && request.requestedByUserId === permissions.userId ? ['cancel'] : [];
}

/** Returns `requests` as the request manager lists them after `command` has succeeded on `requestId`. */
export function applyCommand(requests: MediaRequest[], requestId: string, command: RequestCommand): MediaRequest[] {
  if (command === 'cancel') {
    return requests.filter(({ id }) => id !== requestId);
  }
  const status = command === 'approve' ? 'approved' : 'declined';
  return requests.map((request) => (request.id === requestId ? { ...request, status } : request));
}
