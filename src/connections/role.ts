import type { RuntimeState } from './runtime';

/** `member` applies while the device is in family mode. */
export type Role = 'owner' | 'member';

/** Holds the services of an invite. It exists only in family mode, and is never synced. */
export const MEMBER_PROFILE_ID = 'family-member';

export function selectRole({ familyMode }: Pick<RuntimeState, 'familyMode'>): Role {
  return familyMode ? 'member' : 'owner';
}
