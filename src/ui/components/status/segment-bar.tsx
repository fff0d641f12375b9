import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, toneColorNames } from '../../theme/themes';

/** With more segments than this, gaps would be wider than the segments. */
const MAX_SEPARATED_COUNT = 30;

interface SegmentBarProps {
  /** One for each item. `neutral` is an empty segment. */
  tones: readonly Tone[];
  height?: number;
}

/** The states of several items. It is hidden from screen readers: the adjacent text has the figure. */
export function SegmentBar({ tones, height = 4 }: SegmentBarProps): ReactNode {
  const isSeparated = tones.length <= MAX_SEPARATED_COUNT;

  return (
    <View aria-hidden style={[styles.bar, isSeparated ? styles.separated : styles.rounded, { height }]}>
      {tones.map((tone, index) => (
        <View key={index} style={[styles.segment(tone), isSeparated && styles.rounded]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { flexDirection: 'row', overflow: 'hidden' },
  separated: { gap: theme.spacing.xxs },
  rounded: { borderRadius: theme.radii.pill },
  segment: (tone: Tone) => ({
    flex: 1,
    backgroundColor: theme.colors[tone === 'neutral' ? 'surfaceRaised' : toneColorNames[tone]],
  }),
}));
