import { type ReactNode, useEffect } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import { durationsMs, radii } from '../../theme/tokens';

const MIN_OPACITY = 0.55;
const REPEAT_INDEFINITELY = -1;

/** Pulses the SkeletonBlocks inside it in step, and is one "Loading" element for a screen reader. */
export function Skeleton({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const { formatMessage } = useI18n();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(MIN_OPACITY, { duration: durationsMs.long });
    opacity.set(withRepeat(fadeOut, REPEAT_INDEFINITELY, true, undefined, ReduceMotion.System));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={formatMessage('common.loading')} style={pulseStyle}>
      <View style={style}>{children}</View>
    </Animated.View>
  );
}

interface SkeletonBlockProps extends Pick<ViewStyle, 'width' | 'height' | 'aspectRatio'> {
  radius?: keyof typeof radii;
}

export function SkeletonBlock({ radius = 'pill', ...dimensions }: SkeletonBlockProps): ReactNode {
  return <View style={[styles.block, { ...dimensions, borderRadius: radii[radius] }]} />;
}

const styles = StyleSheet.create((theme) => ({
  block: { backgroundColor: theme.colors.surfaceRaised },
}));
