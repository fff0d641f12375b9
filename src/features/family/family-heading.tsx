import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SHOWCASE_POSTERS } from '@/connections/showcase-posters';
import { PosterWall } from '@/ui/components/media/poster-wall';
import { Text } from '@/ui/components/text';

const SIZES = {
  regular: { maxWallHeight: 140, posterWidth: 72, maxTextWidth: 340, titleVariant: 'title' },
  large: { maxWallHeight: 540, posterWidth: 112, maxTextWidth: 720, titleVariant: 'largeTitle' },
} as const;
const MIN_WALL_HEIGHT = 120;
/** The part of the window's height that the poster wall leaves to the rest of the screen. */
const RESERVED_HEIGHT = 534;
const ILLUSTRATION_OVERLAP = 52;

interface FamilyHeadingProps {
  illustration: ReactNode;
  /** Draws posters behind the upper half of `illustration`, which must then be round. */
  hasPosters?: boolean;
  size?: keyof typeof SIZES;
  title: string;
  message: string;
}

export function FamilyHeading({
  illustration,
  hasPosters = false,
  size = 'regular',
  title,
  message,
}: FamilyHeadingProps): ReactNode {
  const { maxWallHeight, posterWidth, maxTextWidth, titleVariant } = SIZES[size];
  const wallHeight = clamp(useWindowDimensions().height - RESERVED_HEIGHT, MIN_WALL_HEIGHT, maxWallHeight);

  return (
    <View style={styles.heading}>
      {hasPosters && (
        <View style={[styles.posters, { height: wallHeight }]}>
          <PosterWall sources={SHOWCASE_POSTERS} posterWidth={posterWidth} />
        </View>
      )}
      <View style={hasPosters && styles.ring}>{illustration}</View>
      <View style={[styles.text, { maxWidth: maxTextWidth }]}>
        <Text role="heading" variant={titleVariant} align="center">
          {title}
        </Text>
        <Text variant="paragraph" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { alignItems: 'center' },
  posters: {
    alignSelf: 'stretch',
    marginBottom: -ILLUSTRATION_OVERLAP,
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderCurve: 'continuous',
    backgroundColor: theme.colors.artworkScrim,
  },
  ring: { padding: 6, borderRadius: theme.radii.pill, backgroundColor: theme.colors.background },
  text: { width: '100%', gap: theme.spacing.sm, paddingVertical: theme.spacing.md },
}));
