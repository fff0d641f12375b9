import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '../layout/card';
import { SkeletonBlock } from './skeleton';

const CHIP_WIDTHS = [52, 88, 96];
const BAR_WIDTHS = ['100%', '75%', '55%'] as const;

/** The placeholder of a `ChipRow`, inside a `Skeleton`. */
export function SkeletonChips(): ReactNode {
  return (
    <View style={styles.chips}>
      {CHIP_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={36} />
      ))}
    </View>
  );
}

/** The placeholder of a `SectionHeader`, inside a `Skeleton`. */
export function SkeletonHeading(): ReactNode {
  return (
    <View style={styles.heading}>
      <SkeletonBlock width={104} height={15} />
    </View>
  );
}

/** The placeholder of a `ChartCard` with a `BarChart`, inside a `Skeleton`. */
export function SkeletonBarChart(): ReactNode {
  return (
    <Card style={styles.chart}>
      <SkeletonBlock width={120} height={15} />
      {BAR_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={12} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: 'row', gap: theme.spacing.sm, paddingVertical: theme.spacing.xs },
  chart: { gap: theme.spacing.lg },
  heading: { paddingTop: theme.spacing.sm, paddingLeft: theme.spacing.xs },
}));
