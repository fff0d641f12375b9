import { invariant } from 'es-toolkit';

import { enterFamilyMode, leaveFamilyMode } from '@/connections/family-mode-actions';
import { selectRole } from '@/connections/role';
import type { Runtime } from '@/connections/runtime';

import type { Invite } from '../invite/invite-schema';
import { attemptUnlock, createDeviceLock, deleteDeviceLock } from '../pin/device-lock';

export async function joinFamily(runtime: Runtime, { pinHash, ...membership }: Invite): Promise<void> {
  // A second invite would replace the PIN with one that its author knows.
  invariant(selectRole(runtime.store.getState()) === 'owner', 'The device is already in family mode');
  await createDeviceLock(runtime.platform.secretStore, pinHash);
  await enterFamilyMode(runtime, membership);
}

/** Resolves to whether `pin` was accepted and family mode has ended. */
export async function leaveFamily(runtime: Runtime, pin: string): Promise<boolean> {
  const isAccepted = await attemptUnlock(runtime.platform, pin);
  if (isAccepted) {
    await leaveFamilyMode(runtime);
    await deleteDeviceLock(runtime.platform.secretStore);
  }
  return isAccepted;
}
