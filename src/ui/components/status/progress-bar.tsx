import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, type Tone, toneColorNames } from '../../theme/themes';
import { durationsMs } from '../../theme/tokens';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
  height?: number;
  isOverArtwork?: boolean;
}

export function ProgressBar({
  label,
  progress,
  tone = 'accent',
  height = 4,
  isOverArtwork = false,
}: ProgressBarProps): ReactNode {
  // progress is NaN when the caller divides by a total of 0.
  const percent = Number.isNaN(progress) ? 0 : round(clamp(progress, 0, 1) * 100, 1);
  const animatedPercent = useDerivedValue(() => withTiming(percent, { duration: durationsMs.medium }));
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.bar(isOverArtwork ? 'artworkTrack' : 'surfaceRaised', height)}
    >
      <Animated.View style={fillStyle}>
        <View style={styles.bar(isOverArtwork ? 'artworkAccent' : toneColorNames[tone], height)} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (color: ColorName, height: number) => ({
    height,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[color],
  }),
}));
