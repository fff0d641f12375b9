import type { Title } from '@media-control/services/model/title';
import { secondsInMinute } from 'date-fns/constants';
import { compact } from 'es-toolkit/array/compact';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { formatGenre } from '@/features/titles/format-genre';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Scrim } from '@/ui/components/media/scrim';
import { Badge, type BadgeProps } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';

import { useTitleLayout } from './use-title-layout';

const MAX_GENRE_COUNT = 2;
export const HEADER_CLEARANCE = 110;

export function TitleHero({ title, statusBadge }: { title: Title; statusBadge: BadgeProps | undefined }): ReactNode {
  const { formatDuration, formatMessage } = useI18n();
  const { isDark } = useUnistyles().theme;
  const { hasTwoColumns, minHeroHeight, posterWidth } = useTitleLayout();
  const facts = joinDetails([
    title.year,
    title.runtimeMinutes ? formatDuration(title.runtimeMinutes * secondsInMinute) : undefined,
    title.certification,
  ]);
  const genres = title.genres
    .slice(0, MAX_GENRE_COUNT)
    .map((genre) => formatGenre(genre, formatMessage))
    .join(', ');

  return (
    <View style={styles.hero(minHeroHeight)}>
      <TitleArtwork shape="hero" image={title.backdrop ?? title.poster} style={styles.backdrop} />
      <Scrim edge="top" extent={HEADER_CLEARANCE} opacity={0.5} />
      <View style={styles.summary}>
        <Scrim color="background" />
        {/* Most artwork is dark, so the light theme's dark text needs a denser scrim. */}
        {!isDark && <Scrim color="background" extent="85%" />}
        <TitleArtwork shape="poster" width={posterWidth} image={title.poster} />
        <View style={styles.text}>
          <Text role="heading" variant={hasTwoColumns ? 'display' : 'title'}>
            {title.name}
          </Text>
          <Text variant={hasTwoColumns ? 'body' : 'caption'}>
            {hasTwoColumns ? joinDetails([facts, genres]) : compact([facts, genres]).join('\n')}
          </Text>
          <View style={styles.badges}>
            {title.rating !== undefined && <RatingBadge rating={title.rating} />}
            {statusBadge && <Badge {...statusBadge} />}
          </View>
        </View>
      </View>
    </View>
  );
}

function RatingBadge({ rating }: { rating: number }): ReactNode {
  const { formatMessage, formatRating } = useI18n();
  const label = formatRating(rating);

  return (
    <View accessible role="img" aria-label={formatMessage('title.rating', { rating: label })}>
      <Badge icon={Star} label={label} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  hero: (minHeight: number) => ({ minHeight, justifyContent: 'flex-end' }),
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: { compact: 14, wide: theme.spacing.xl },
    paddingTop: HEADER_CLEARANCE,
    paddingBottom: theme.spacing.xs,
    paddingHorizontal: theme.screenInset,
  },
  // Pixel rounding would otherwise leave the image's last row uncovered by the scrim.
  backdrop: { marginBottom: 1 },
  text: { flex: 1, gap: theme.spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: theme.spacing.xs },
}));
