import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollThreshold {
  isPastThreshold: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Tracks whether a scroll view is beyond `thresholdOffset`. It renders again only when the answer changes. */
export function useScrollThreshold(thresholdOffset: number): ScrollThreshold {
  const [isPastThreshold, setIsPastThreshold] = useState(false);

  return {
    isPastThreshold,
    onScroll: ({ nativeEvent }) => {
      setIsPastThreshold(nativeEvent.contentOffset.y > thresholdOffset);
    },
  };
}
