import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinLabels } from '../join-labels';
import { Text } from '../text';
import { type ChartBar, getBarFraction } from './chart-bar';

/** A ranking as horizontal bars. */
export function BarChart({ bars }: { bars: readonly ChartBar[] }): ReactNode {
  return (
    <View style={styles.chart}>
      {bars.map((bar) => (
        <View
          key={bar.label}
          accessible
          role="img"
          aria-label={joinLabels([bar.label, bar.valueLabel])}
          style={styles.row}
        >
          <Text style={styles.label}>{bar.label}</Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${getBarFraction(bar, bars) * 100}%` }]} />
          </View>
          <Text variant="caption" color="textSecondary" align="right" isTabular style={styles.value}>
            {bar.valueLabel}
          </Text>
        </View>
      ))}
    </View>
  );
}

const BAR_HEIGHT = 10;

const styles = StyleSheet.create((theme, runtime) => ({
  chart: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  label: { width: 118 * runtime.fontScale, maxWidth: '50%' },
  track: { flex: 1, borderRadius: theme.radii.pill, backgroundColor: theme.colors.surfaceRaised },
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.accent,
  },
  value: { minWidth: 38 * runtime.fontScale },
}));
