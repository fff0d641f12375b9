import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SHOWCASE_POSTERS } from '@/connections/showcase-posters';
import { PosterWall } from '@/ui/components/media/poster-wall';
import { Text } from '@/ui/components/text';

const POSTER_WALL_HEIGHT = 140;
const ILLUSTRATION_OVERLAP = 52;

interface FamilyHeadingProps {
  illustration: ReactNode;
  /** Draws posters behind the upper half of `illustration`, which must then be round. */
  hasPosters?: boolean;
  title: string;
  message: string;
}

export function FamilyHeading({ illustration, hasPosters = false, title, message }: FamilyHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {hasPosters && (
        <View style={styles.posters}>
          <PosterWall sources={SHOWCASE_POSTERS} posterWidth={72} />
        </View>
      )}
      <View style={hasPosters && styles.ring}>{illustration}</View>
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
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
    height: POSTER_WALL_HEIGHT,
    marginBottom: -ILLUSTRATION_OVERLAP,
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderCurve: 'continuous',
    backgroundColor: theme.colors.artworkScrim,
  },
  ring: { padding: 6, borderRadius: theme.radii.pill, backgroundColor: theme.colors.background },
  text: { width: '100%', maxWidth: 340, gap: theme.spacing.sm, paddingVertical: theme.spacing.md },
}));
