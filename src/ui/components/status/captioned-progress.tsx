import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../text';
import { ProgressBar } from './progress-bar';

/** A bar with `caption` beside it. Both take the success tone when `progress` reaches 1. */
export function CaptionedProgress({ caption, progress }: { caption: string; progress: number }): ReactNode {
  const isComplete = progress >= 1;

  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar label={caption} progress={progress} tone={isComplete ? 'success' : 'accent'} />
      </View>
      <Text variant="captionStrong" color={isComplete ? 'success' : 'textSecondary'}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, paddingVertical: theme.spacing.xs },
  bar: { flex: 1 },
}));
