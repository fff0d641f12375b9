import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TitleArtwork } from '@/features/titles/title-artwork';
import { useI18n } from '@/i18n/use-i18n';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Card } from '@/ui/components/layout/card';
import { ASPECT_RATIOS } from '@/ui/components/media/card-layout';
import { Text } from '@/ui/components/text';

import { describeTaste } from '../figures/describe-taste';
import type { TasteProfile } from '../figures/taste-profile';

const POSTER_WIDTH = 54;
const POSTER_OVERLAP = 27;
const POSTER_ANGLE_DEGREES = 8;

export function TasteCard({ profile, viewerName }: { profile: TasteProfile; viewerName?: string }): ReactNode {
  const i18n = useI18n();
  // The last poster is drawn on top.
  const posters = [...profile.posters].reverse();
  const middleIndex = (posters.length - 1) / 2;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {viewerName === undefined
            ? i18n.formatMessage('stats.taste.own')
            : i18n.formatMessage('stats.taste.viewer', { name: viewerName })}
        </Text>
        <Text variant="heading">{describeTaste(profile, i18n)}</Text>
      </View>
      <View style={styles.posters}>
        {posters.map(({ titleKey, image }, index) => (
          <View key={titleKey} style={styles.poster((index - middleIndex) * POSTER_ANGLE_DEGREES)}>
            <TitleArtwork image={image} shape="poster" width={POSTER_WIDTH} />
          </View>
        ))}
      </View>
    </Card>
  );
}

export function TasteCardSkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton style={styles.card}>
        <View style={styles.skeletonLines}>
          <SkeletonBlock width="35%" height={10} />
          <SkeletonBlock width="80%" height={16} />
          <SkeletonBlock width="60%" height={16} />
        </View>
        <SkeletonBlock width={POSTER_WIDTH} aspectRatio={ASPECT_RATIOS.poster} radius="thumbnail" />
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 124 * runtime.fontScale, gap: theme.spacing.xxs },
  skeletonLines: { flex: 1, gap: 10 },
  posters: { flexDirection: 'row', paddingLeft: POSTER_OVERLAP + theme.spacing.xs, paddingRight: theme.spacing.xs },
  poster: (angleDegrees: number) => ({
    marginLeft: -POSTER_OVERLAP,
    borderRadius: theme.radii.thumbnail,
    boxShadow: `0 4px 12px ${theme.colors.shadow}`,
    transform: [{ rotate: `${angleDegrees}deg` }],
  }),
}));
