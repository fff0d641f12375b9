import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../text';
import { Card } from './card';

export interface Stat {
  label: string;
  value: string;
}

const MIN_STAT_WIDTH = 48;

export function StatGroup({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <Card isPadded={false} style={styles.group}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="heading" isTabular>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  stat: { flexGrow: 1, flexShrink: 1, minWidth: MIN_STAT_WIDTH * runtime.fontScale },
}));
