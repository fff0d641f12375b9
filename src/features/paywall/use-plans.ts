import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import type { Offering, ProductKind } from '@/platform/entitlement/entitlement-provider';

export interface Plans {
  /** Empty while the store is loading or unreachable. */
  offerings: Offering[];
  selectedOffering: Offering | undefined;
  isLoading: boolean;
  selectKind: (kind: ProductKind) => void;
  reloadOfferings: () => void;
}

/** The store's offerings, and the one that the user has selected. */
export function usePlans({ isEnabled }: { isEnabled: boolean }): Plans {
  const { entitlementProvider } = useRuntime().platform;
  const [preferredKind, setPreferredKind] = useState<ProductKind>('annual');
  const query = useQuery({
    queryKey: ['offerings'],
    queryFn: () => entitlementProvider.getOfferings(),
    enabled: isEnabled,
  });
  const offerings = query.data ?? [];

  return {
    offerings,
    selectedOffering: offerings.find(({ kind }) => kind === preferredKind) ?? offerings[0],
    isLoading: query.isFetching,
    selectKind: setPreferredKind,
    reloadOfferings: () => void query.refetch(),
  };
}
