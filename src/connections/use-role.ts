import { type Role, selectRole } from './role';
import { useRuntimeState } from './runtime-context';

export function useRole(): Role {
  return useRuntimeState(selectRole);
}

/** Undefined for the owner. */
export function useMemberName(): string | undefined {
  return useRuntimeState(({ familyMode }) => familyMode?.memberName);
}
