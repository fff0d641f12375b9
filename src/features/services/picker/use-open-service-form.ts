import type { ServiceType } from '@media-control/services/registry';
import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { canAddService } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';

/** Opens the form of a new service. At the free limit it opens the Paywall first, and the form follows a purchase. */
export function useOpenServiceForm(): (type: ServiceType) => void {
  const router = useRouter();
  const isFocused = useIsFocused();
  const isWithinLimit = useRuntimeState(canAddService);
  const pendingTypeRef = useRef<ServiceType>(undefined);

  const openPendingForm = useEffectEvent(() => {
    const type = pendingTypeRef.current;
    pendingTypeRef.current = undefined;
    if (type && isWithinLimit) {
      router.push(`/services/add/${type}`);
    }
  });

  useEffect(() => {
    if (isFocused) {
      openPendingForm();
    }
  }, [isFocused]);

  return (type) => {
    if (isWithinLimit) {
      router.push(`/services/add/${type}`);
    } else {
      pendingTypeRef.current = type;
      router.push('/paywall?feature=services');
    }
  };
}
