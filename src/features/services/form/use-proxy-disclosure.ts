import { useEffect, useState } from 'react';
import type { UseFormSetFocus } from 'react-hook-form';

import type { ServiceFormValues } from './form-schema';

export interface ProxyDisclosure {
  isExpanded: boolean;
  setExpanded: (isExpanded: boolean) => void;
  /** Focusing the first field also scrolls it into view. */
  expandAndFocus: () => void;
}

/** Whether the proxy fields are shown. */
export function useProxyDisclosure(setFocus: UseFormSetFocus<ServiceFormValues>): ProxyDisclosure {
  const [state, setState] = useState({ isExpanded: false, shouldFocus: false });

  // The field can be focused only after it has mounted.
  useEffect(() => {
    if (state.shouldFocus) {
      setFocus('proxy.username');
    }
  }, [state, setFocus]);

  return {
    isExpanded: state.isExpanded,
    setExpanded: (isExpanded) => setState({ isExpanded, shouldFocus: false }),
    expandAndFocus: () => setState({ isExpanded: true, shouldFocus: true }),
  };
}
