import { useLocalSearchParams } from 'expo-router';

import { useServices } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';

/** The companion that the `serviceId` parameter names, or else the profile's first. */
export function useRouteCompanion(): Service | undefined {
  const { serviceId } = useLocalSearchParams<{ serviceId?: string }>();
  const companions = useServices('companion');
  return companions.find(({ id }) => id === serviceId) ?? companions[0];
}
