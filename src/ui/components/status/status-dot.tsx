import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, toneColorNames } from '../../theme/themes';

const DOT_SIZE = 9;

/** It is hidden from screen readers: the adjacent text names the status. */
export function StatusDot({ tone }: { tone: Tone }): ReactNode {
  return <View aria-hidden style={styles.dot(tone)} />;
}

const styles = StyleSheet.create((theme) => ({
  dot: (tone: Tone) => ({
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[toneColorNames[tone]],
  }),
}));
