import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/ui/theme/tokens';

import { NO_ZOOM, panImage, scaleImage, toggleZoom, type ZoomLayout } from './zoom';

const MAX_TAP_DISTANCE = 24;

interface ZoomViewProps {
  layout: ZoomLayout;
  /** A drag pans the content only while this is true, and otherwise belongs to the parent. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  children: ReactNode;
}

/** Zooms `children` with a pinch or a double tap. */
export function ZoomView({ layout, isZoomed, onZoomChange, onTap, children }: ZoomViewProps): ReactNode {
  const zoom = useSharedValue(NO_ZOOM);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const pinchGesture = usePinchGesture({
    onActivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, true);
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(scaleImage(zoom.get(), scaleChange, { x: focalX, y: focalY }, layout));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    },
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.set(panImage(zoom.get(), { x: changeX, y: changeY }, layout));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const targetZoom = toggleZoom(zoom.get(), { x, y }, layout);
      zoom.set(withTiming(targetZoom, { duration: durationsMs.short }));
      scheduleOnRN(onZoomChange, targetZoom.scale > 1);
    },
  });
  const singleTapGesture = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onTap);
    },
  });
  const tapGestures = useExclusiveGestures(doubleTapGesture, singleTapGesture);
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, tapGestures);

  // The outer view is not transformed, so that the gestures' coordinates are those of the viewport.
  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={{ ...layout.viewport, overflow: 'hidden' }}>
        <Animated.View style={[layout.viewport, { pointerEvents: 'none' }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
