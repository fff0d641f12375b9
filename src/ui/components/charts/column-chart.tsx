import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinLabels } from '../join-labels';
import { Text } from '../text';
import { type ChartBar, getBarFraction } from './chart-bar';

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 2;

/** A sequence as vertical bars, of which the tallest is emphasised. A phone has room for eight. */
export function ColumnChart({ bars }: { bars: readonly ChartBar[] }): ReactNode {
  return (
    <View style={styles.chart}>
      {bars.map((bar) => (
        <View
          key={bar.label}
          accessible
          role="img"
          aria-label={joinLabels([bar.label, bar.valueLabel])}
          style={styles.column}
        >
          {bar.value > 0 && <ColumnLabel text={bar.valueLabel} />}
          <View style={styles.bar(getBarFraction(bar, bars))} />
          <ColumnLabel text={bar.label} />
        </View>
      ))}
    </View>
  );
}

function ColumnLabel({ text }: { text: string }): ReactNode {
  return (
    <Text variant="footnote" color="textSecondary" align="center" numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: theme.spacing.xs },
  bar: (fraction: number) => ({
    height: Math.max(fraction * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
    marginHorizontal: theme.spacing.xs,
    borderRadius: theme.radii.thumbnail,
    backgroundColor: theme.colors.accent,
    opacity: fraction === 1 ? 1 : 0.4,
  }),
}));
