import { invariant } from 'es-toolkit/util/invariant';

import { enterFamilyMode, leaveFamilyMode } from '@/connections/family-mode-actions';
import { selectRole } from '@/connections/role';
import type { Runtime } from '@/connections/runtime';

import type { Invite } from '../invite/invite-schema';
import { attemptUnlock, createDeviceLock } from '../pin/device-lock';

export async function joinFamily(runtime: Runtime, { pinHash, ...membership }: Invite): Promise<void> {
  // A second invite would replace the PIN with one that its author knows.
  invariant(selectRole(runtime.store.getState()) === 'owner', 'The device is already in family mode');
  await enterFamilyMode(runtime, membership, createDeviceLock(pinHash));
}

/** Resolves to whether `pin` was accepted and family mode has ended. */
export async function leaveFamily(runtime: Runtime, pin: string): Promise<boolean> {
  const isAccepted = await attemptUnlock(runtime, pin);
  if (isAccepted) {
    await leaveFamilyMode(runtime);
  }
  return isAccepted;
}
