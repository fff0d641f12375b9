import { selectRole } from './role';
import type { RuntimeState } from './runtime';

/** Why a service accepts no action. */
export type WriteBlock = 'offline' | 'unauthorised' | 'subscriptionLapsed' | 'familyMode';

export interface WriteAction {
  serviceId: string;
  /** Without it, the action is refused in family mode. */
  isAllowedForMembers?: boolean;
}

export class WriteBlockedError extends Error {
  override readonly name = 'WriteBlockedError';
  readonly writeBlock: WriteBlock;

  constructor(serviceId: string, writeBlock: WriteBlock) {
    super(`Writes to service ${serviceId} are blocked: ${writeBlock}`);
    this.writeBlock = writeBlock;
  }
}

export function selectWriteBlock(state: RuntimeState, serviceId: string): WriteBlock | undefined {
  const exceedsFreeTier = state.ownServiceIds.slice(1).includes(serviceId);
  if (state.entitlement.tier === 'free' && exceedsFreeTier) {
    return 'subscriptionLapsed';
  }

  switch (state.connectionSnapshots[serviceId]?.summary.status) {
    case 'unreachable':
      return 'offline';
    case 'unauthorised':
      return 'unauthorised';
    default:
      return undefined;
  }
}

/** Checks the role as well as the service. */
export function selectActionBlock(
  state: RuntimeState,
  { serviceId, isAllowedForMembers }: WriteAction,
): WriteBlock | undefined {
  return selectRole(state) === 'member' && !isAllowedForMembers ? 'familyMode' : selectWriteBlock(state, serviceId);
}
