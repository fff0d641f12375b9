import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { AreaLine, STROKE_WIDTH } from './area-line';

interface SparklineProps {
  /** Oldest first, and evenly spaced. */
  values: readonly number[];
  height: number;
  /** The vertical axis runs from 0 to this or to the largest value, whichever is greater. */
  axisMax?: number;
}

function getPoints({ values, height, axisMax = 0 }: SparklineProps, width: number): [number, number][] {
  // A line needs two points, so a single value spans the width.
  const plottedValues = values.length === 1 ? [...values, ...values] : values;
  const maxValue = Math.max(...plottedValues, axisMax, Number.EPSILON);
  const baseline = height - STROKE_WIDTH / 2;
  return plottedValues.map((value, index) => [
    (width * index) / (plottedValues.length - 1),
    baseline - ((height - STROKE_WIDTH) * value) / maxValue,
  ]);
}

/** A trend without axes, as wide as its parent. It is hidden from screen readers: the adjacent text has the figure. */
export function Sparkline({ values, height, axisMax }: SparklineProps): ReactNode {
  const [width, setWidth] = useState(0);
  const points = getPoints({ values, height, axisMax }, width);

  return (
    <View aria-hidden style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={styles.canvas}>
        <Svg width={width} height={height}>
          <AreaLine points={points} bottom={height} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Out of the layout flow, so that the measured width can shrink.
  canvas: { position: 'absolute' },
});
