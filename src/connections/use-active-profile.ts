import type { Profile } from '@/database/schema/profiles';

import { useRuntimeState } from './runtime-context';

/** Undefined during Onboarding. */
export function useActiveProfile(): Profile | undefined {
  return useRuntimeState(({ activeProfile }) => activeProfile);
}
