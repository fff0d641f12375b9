import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { describeAvailability } from '@/features/requests/availability';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { useOpenTitle } from '@/features/titles/use-open-title';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { CornerBadge } from '@/ui/components/media/corner-badge';
import { Scrim } from '@/ui/components/media/scrim';
import { Text } from '@/ui/components/text';
import { useIsWide } from '@/ui/theme/use-is-wide';

import type { DiscoverTitle } from '../discover-title';
import { RequestShortcut } from './request-shortcut';

export const TRENDING_CARD_HEIGHT = 300;

export function TrendingCard({ title, rank }: { title: DiscoverTitle; rank: number }): ReactNode {
  const { formatMessage, formatRating } = useI18n();
  const isWide = useIsWide();
  const openTitle = useOpenTitle();
  const { name, year, mediaType, rating, overview } = title;
  const badge = describeAvailability(title.availability, formatMessage);
  const rankLabel = formatMessage('discover.rank', { rank });
  const details = joinDetails([year, formatMessage(`mediaType.${mediaType}`)]);

  return (
    <>
      <Pressable onPress={() => openTitle(title)} style={styles.card}>
        <TitleArtwork shape="fill" image={title.backdrop ?? title.poster} />
        <View style={styles.badges}>
          <View style={styles.rank}>
            <Icon icon={TrendingUp} size={14} strokeWidth={2.75} color="artworkAccent" />
            <Text variant="footnoteStrong" color="onArtwork">
              {rankLabel}
            </Text>
          </View>
          {badge && <CornerBadge badge={{ ...badge, isLabelVisible: true }} />}
        </View>
        <View style={styles.caption}>
          <Scrim extent="200%" />
          <Text variant={isWide ? 'title' : 'heading'} color="onArtwork" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="captionStrong" color="onArtwork">
            {joinDetails([details, rating ? `★ ${formatRating(rating)}` : undefined])}
          </Text>
          {overview !== undefined && (
            <Text variant="caption" color="onArtworkSecondary" numberOfLines={2}>
              {overview}
            </Text>
          )}
        </View>
      </Pressable>
      {!badge && (
        <View style={styles.shortcut}>
          <RequestShortcut title={title} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: TRENDING_CARD_HEIGHT,
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderCurve: 'continuous',
    // The scrim ends in the dark theme's background colour, which would hide the card's lower edge.
    borderWidth: 1,
    borderColor: theme.colors.separator,
  },
  badges: { zIndex: 1, alignItems: 'flex-start', margin: 6, padding: 6 },
  rank: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.artworkBadge,
  },
  caption: { gap: theme.spacing.xs, padding: theme.spacing.lg, paddingTop: 0 },
  shortcut: { position: 'absolute', top: 10, right: 10 },
}));
