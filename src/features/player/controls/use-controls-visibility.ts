import { useEffect, useState } from 'react';

import { useNativeViews } from '@/ui/native-views/native-views';

import { hasLocalPicture } from '../session/playback-state';
import { usePlaybackState } from '../session-context';

const HIDE_DELAY_MS = 4_000;

interface ControlsVisibility {
  isVisible: boolean;
  /** Also restarts the delay after which the controls hide. */
  showControls: () => void;
  hideControls: () => void;
}

function useIsScreenReaderEnabled(): boolean {
  const { isScreenReaderEnabled } = useNativeViews();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => void isScreenReaderEnabled().then(setIsEnabled), [isScreenReaderEnabled]);
  return isEnabled;
}

/** The controls hide by themselves only while a video plays on this device, and never while `isInteracting`. */
export function useControlsVisibility({ isInteracting }: { isInteracting: boolean }): ControlsVisibility {
  const hasPicture = usePlaybackState(hasLocalPicture);
  const isPaused = usePlaybackState((state) => state.isPaused);
  // Each call stores a new object, which restarts the effect's timer.
  const [request, setRequest] = useState({ isVisible: true });
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const canHide = hasPicture && !isPaused && !isInteracting && !isScreenReaderEnabled;

  useEffect(() => {
    if (!request.isVisible || !canHide) {
      return;
    }
    const timer = setTimeout(() => setRequest({ isVisible: false }), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [request, canHide]);

  return {
    isVisible: request.isVisible || !hasPicture,
    showControls: () => setRequest({ isVisible: true }),
    hideControls: () => setRequest({ isVisible: false }),
  };
}
