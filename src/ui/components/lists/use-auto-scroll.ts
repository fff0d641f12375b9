import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type FrameInfo,
  measure,
  scrollTo,
  type SharedValue,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomInset } from '../../navigation/navigation-metrics';
import { spacing } from '../../theme/tokens';
import { clampScrollDistance, getEdgeProximity, type VerticalRange } from './sort-geometry';

const MAX_SPEED_POINTS_PER_MS = 0.8;

export interface AutoScroll {
  /** The distance scrolled since `start`. */
  distance: SharedValue<number>;
  /** Input: the vertical centre of the dragged row, from `list.top` as passed to `start`. */
  dragY: SharedValue<number>;
  /** A worklet. `list` is in window coordinates. */
  start: (list: VerticalRange) => void;
  /** A worklet. */
  stop: () => void;
}

/**
 * Scrolls a scroll view while a row of its `SortableList` is held at an edge. Call it where the scroll view mounts.
 * With automatic insets, set `scrollToOverflowEnabled`: iOS otherwise clamps `scrollTo` to a range that excludes them.
 * The scroll view must not extend under the header.
 */
export function useAutoScroll(scrollViewRef: AnimatedRef<Animated.ScrollView>): AutoScroll {
  const maxVisibleY = useWindowDimensions().height - useBottomInset();
  const scrollOffset = useScrollOffset(scrollViewRef);
  const origin = useSharedValue<{ offset: number; list: VerticalRange; viewport: VerticalRange } | null>(null);
  const distance = useSharedValue(0);
  const dragY = useSharedValue(0);

  // Reanimated registers the callback on the UI thread again whenever its identity changes.
  const scrollFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const measurements = origin.get();
      if (measurements === null || timeSincePreviousFrame === null) {
        return;
      }
      const { offset, list, viewport } = measurements;
      const speed = MAX_SPEED_POINTS_PER_MS * getEdgeProximity(viewport, list.top + dragY.get());
      const newDistance = clampScrollDistance(distance.get() + speed * timeSincePreviousFrame, list, viewport);
      if (newDistance !== distance.get()) {
        distance.set(newDistance);
        scrollTo(scrollViewRef, 0, offset + newDistance, false);
      }
    },
    [distance, dragY, origin, scrollViewRef],
  );
  const { setActive } = useFrameCallback(scrollFrame, false);

  function startAutoScroll(list: VerticalRange): void {
    'worklet';
    const frame = measure(scrollViewRef);
    if (frame === null) {
      return;
    }
    const top = frame.pageY + spacing.sm;
    const bottom = Math.min(frame.pageY + frame.height, maxVisibleY) - spacing.sm;
    origin.set({ offset: scrollOffset.get(), list, viewport: { top, bottom } });
    scheduleOnRN(setActive, true);
  }

  function stopAutoScroll(): void {
    'worklet';
    origin.set(null);
    distance.set(0);
    scheduleOnRN(setActive, false);
  }

  return { distance, dragY, start: startAutoScroll, stop: stopAutoScroll };
}
