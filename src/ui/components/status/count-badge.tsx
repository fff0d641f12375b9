import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../text';

const MAX_SHOWN_COUNT = 99;

/** The number of things that need attention. Its parent's accessible name has to say what they are. */
export function CountBadge({ count }: { count: number }): ReactNode {
  return (
    count > 0 && (
      <View aria-hidden style={styles.badge}>
        <Text variant="footnoteStrong" color="onAccent" isTabular maxFontSizeMultiplier={1.3}>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.warning,
  },
}));
