import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '../../theme/themes';
import { Text } from '../text';
import { AreaLine } from './area-line';

const HEIGHT = 132;
/** Centres the outer grid lines on their labels. */
const VERTICAL_INSET = 8;
const DOT_RADIUS = 3.5;
const GRID_FRACTIONS = [1, 0.5, 0];

interface LineSeries {
  color: ColorName;
  /** From left to right. `position` is from 0 to 1. */
  points: { position: number; value: number }[];
}

interface LineChartProps {
  series: readonly LineSeries[];
  /** The top of the vertical axis, which starts at 0. */
  maxValue: number;
  formatValue: (value: number) => string;
  startLabel: string;
  endLabel: string;
}

/** Values over time. It is hidden from screen readers: the adjacent text has the figures. */
export function LineChart({ series, maxValue, formatValue, startLabel, endLabel }: LineChartProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const [width, setWidth] = useState(0);
  const getY = (fraction: number): number => VERTICAL_INSET + (1 - fraction) * (HEIGHT - 2 * VERTICAL_INSET);

  function renderSeries({ color, points }: LineSeries): ReactNode {
    const coordinates = points.map(({ position, value }): [number, number] => [
      position * (width - DOT_RADIUS),
      getY(value / maxValue),
    ]);
    const latest = coordinates.at(-1);
    return (
      <Fragment key={color}>
        <AreaLine points={coordinates} bottom={getY(0)} color={color} />
        {latest && <Circle cx={latest[0]} cy={latest[1]} r={DOT_RADIUS} fill={colors[color]} />}
      </Fragment>
    );
  }

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={styles.canvas}>
          <Svg width={width} height={HEIGHT}>
            {GRID_FRACTIONS.map((fraction) => (
              <Line
                key={fraction}
                x1={0}
                x2={width}
                y1={getY(fraction)}
                y2={getY(fraction)}
                stroke={colors.separator}
              />
            ))}
            {series.map(renderSeries)}
          </Svg>
        </View>
        <View style={styles.horizontalAxis}>
          <AxisLabel>{startLabel}</AxisLabel>
          <AxisLabel>{endLabel}</AxisLabel>
        </View>
      </View>
      <View style={styles.verticalAxis}>
        {GRID_FRACTIONS.map((fraction) => (
          <AxisLabel key={fraction}>{formatValue(fraction * maxValue)}</AxisLabel>
        ))}
      </View>
    </View>
  );
}

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="footnote" color="textSecondary" isTabular>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  chart: { flexDirection: 'row', gap: theme.spacing.sm },
  plot: { flex: 1, paddingTop: HEIGHT },
  // Out of the layout flow, so that the measured width can shrink.
  canvas: { position: 'absolute', top: 0 },
  horizontalAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  verticalAxis: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
}));
