import { range } from 'es-toolkit/math/range';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ASPECT_RATIOS } from './card-layout';
import { type ArtworkSource, CoverImage } from './cover-image';

const POSTER_GAP = 10;
const ROTATION_DEGREES = 10;
const ROTATION_SINE = Math.sin((ROTATION_DEGREES * Math.PI) / 180);

interface PosterWallProps {
  /** Repeated when the parent has room for more. */
  sources: readonly ArtworkSource[];
  posterWidth: number;
}

/** A tilted grid of posters that covers its parent. Hidden from screen readers. */
export function PosterWall({ sources, posterWidth }: PosterWallProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const posterHeight = posterWidth / ASPECT_RATIOS.poster;
  const columnOffset = posterHeight / 4;
  const columnCount = Math.ceil((width + height * ROTATION_SINE) / (posterWidth + POSTER_GAP));
  const rowCount = Math.ceil((height + width * ROTATION_SINE + 2 * columnOffset) / (posterHeight + POSTER_GAP));

  return (
    <View aria-hidden style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View style={styles.grid}>
        {range(columnCount).map((columnIndex) => (
          <View key={columnIndex} style={styles.column(columnIndex % 2 === 0 ? -columnOffset : columnOffset)}>
            {range(rowCount).map((rowIndex) => (
              <View key={rowIndex} style={styles.poster(posterWidth, posterHeight)}>
                <CoverImage source={sources[(columnIndex * rowCount + rowIndex) % sources.length]} fallback={null} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  grid: { flexDirection: 'row', gap: POSTER_GAP, transform: [{ rotate: `-${ROTATION_DEGREES}deg` }] },
  column: (translateY: number) => ({ gap: POSTER_GAP, transform: [{ translateY }] }),
  poster: (width: number, height: number) => ({
    width,
    height,
    overflow: 'hidden',
    borderRadius: theme.radii.poster,
    backgroundColor: theme.colors.artworkBorder,
  }),
}));
