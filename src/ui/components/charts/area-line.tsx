import { area, curveMonotoneX, line } from '@media-control/tree-shaken/d3-shape';
import { type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '../../theme/themes';

export const STROKE_WIDTH = 2;

interface AreaLineProps {
  points: [x: number, y: number][];
  /** The y coordinate of the area's lower edge. */
  bottom: number;
  color?: ColorName;
}

/** A smooth line over a fading area. Place it inside an `Svg`. */
export function AreaLine({ points, bottom, color = 'accent' }: AreaLineProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.3} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area().y0(bottom).curve(curveMonotoneX)(points) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={line().curve(curveMonotoneX)(points) ?? ''}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
      />
    </>
  );
}
