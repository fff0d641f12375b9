import { clamp } from 'es-toolkit/math/clamp';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '../../haptics';
import { durationsMs, sizes } from '../../theme/tokens';
import { Icon, type IconComponent } from '../icon';

/** A drag must be this far sideways before it is this far up or down, or the list scrolls instead. */
const MIN_DRAG_DISTANCE = 8;
const MIN_ACCESSIBILITY_STEP_PERCENT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  /** The accessible name. */
  label: string;
  icon: IconComponent;
  percent: number;
  stepPercent?: number;
  isDisabled?: boolean;
  /** Called with an integer, once the finger has lifted. */
  onChange: (percent: number) => void;
}

/** A level from 0 to 100, as a bar that is tapped or dragged anywhere along its length. */
export function Slider({
  label,
  icon,
  percent,
  stepPercent = 1,
  isDisabled = false,
  onChange,
}: SliderProps): ReactNode {
  const trackWidth = useSharedValue(1);
  const drawnPercent = useSharedValue(percent);
  const fillStyle = useAnimatedStyle(() => ({ width: `${drawnPercent.get()}%`, minWidth: sizes.touchTarget }));

  useEffect(() => {
    drawnPercent.set(withTiming(percent, { duration: durationsMs.short }));
  }, [drawnPercent, percent]);

  function commitPercent(exactPercent: number): void {
    // A device with three speeds reports 33, 66 and 100, and takes 67 to mean the third.
    const newPercent = clamp(Math.floor(Math.round(exactPercent / stepPercent) * stepPercent), 0, 100);
    drawnPercent.set(withTiming(newPercent, { duration: durationsMs.short }));
    if (newPercent !== percent) {
      playSelectionHaptic();
      onChange(newPercent);
    }
  }

  const panGesture = usePanGesture({
    enabled: !isDisabled,
    activeOffsetX: [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE],
    failOffsetY: [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE],
    onUpdate: ({ x }) => {
      'worklet';
      drawnPercent.set(Math.min(Math.max((100 * x) / trackWidth.get(), 0), 100));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (canceled) {
        drawnPercent.set(percent);
      } else {
        scheduleOnRN(commitPercent, drawnPercent.get());
      }
    },
  });
  const tapGesture = useTapGesture({
    enabled: !isDisabled,
    maxDistance: MIN_DRAG_DISTANCE,
    onActivate: ({ x }) => {
      'worklet';
      scheduleOnRN(commitPercent, (100 * x) / trackWidth.get());
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={isDisabled}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const step = Math.max(stepPercent, MIN_ACCESSIBILITY_STEP_PERCENT);
          if (!isDisabled) {
            commitPercent(percent + (actionName === 'increment' ? step : -step));
          }
        }}
        onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width)}
        style={[styles.track, isDisabled && styles.disabled]}
      >
        <Animated.View style={fillStyle}>
          <View style={styles.fill(percent > 0)}>
            <Icon icon={icon} color={percent > 0 ? 'onAccent' : 'textInverse'} />
            <View style={styles.handle} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { borderRadius: theme.radii.backdrop, backgroundColor: theme.colors.surfaceRaised },
  disabled: { opacity: theme.opacities.disabled },
  fill: (isActive: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.md,
    height: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.backdrop,
    overflow: 'hidden',
    backgroundColor: isActive ? theme.colors.accent : theme.colors.textSecondary,
  }),
  handle: { width: 4, height: 18, borderRadius: theme.radii.pill, backgroundColor: theme.colors.onAccent },
}));
