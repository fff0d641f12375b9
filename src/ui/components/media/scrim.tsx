import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { addAlpha } from '../../theme/color';
import { MIN_SCRIM_ALPHA } from '../../theme/palettes';

const DIRECTIONS = {
  top: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
  bottom: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 } },
  left: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
};

interface ScrimProps {
  /** The edge of the parent at which the scrim is opaque. */
  edge?: keyof typeof DIRECTIONS;
  /** The distance from `edge` at which the scrim is transparent. Text has AA contrast in the first half. */
  extent?: number | `${number}%`;
  /** Use `onArtwork` text over `artworkScrim`, and the theme's `text` over the others. */
  color?: 'artworkScrim' | 'background' | 'surface';
  opacity?: number;
}

export function Scrim({
  edge = 'bottom',
  extent = '100%',
  color = 'artworkScrim',
  opacity = 1,
}: ScrimProps): ReactNode {
  const scrimColor = useUnistyles().theme.colors[color];
  const createStop = (alpha: number): string => addAlpha(scrimColor, alpha * opacity);
  const frame = edge === 'left' ? { top: 0, bottom: 0, width: extent } : { left: 0, right: 0, height: extent };

  return (
    <LinearGradient
      {...DIRECTIONS[edge]}
      colors={[
        createStop(1),
        createStop(0.9),
        createStop(MIN_SCRIM_ALPHA),
        createStop(0.3),
        createStop(0.08),
        createStop(0),
      ]}
      locations={[0, 0.25, 0.5, 0.7, 0.87, 1]}
      style={{ position: 'absolute', pointerEvents: 'none', [edge]: 0, ...frame }}
    />
  );
}
