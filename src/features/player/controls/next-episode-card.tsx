import type { PlayableItem } from '@media-control/services/model/media-server';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatItemNumber } from '@/features/titles/format-item-number';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { Pressable } from '@/ui/components/controls/pressable';
import { PlayBadge } from '@/ui/components/media/play-badge';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';

import { COUNTDOWN_DURATION_SEC } from '../session/timeline';
import { usePlaybackSession } from '../session-context';
import { usePlayerLayout } from '../use-player-layout';

const MAX_CARD_WIDTH = 380;
// In landscape, a wider card would reach the play button.
const LANDSCAPE_WIDTH_RATIO = 0.47;

export function NextEpisodeCard({ item, remainingSec }: { item: PlayableItem; remainingSec: number }): ReactNode {
  const i18n = useI18n();
  const { contentWidth, isLandscape } = usePlayerLayout();
  const availableWidth = isLandscape ? contentWidth * LANDSCAPE_WIDTH_RATIO : contentWidth;
  const { playNextItem, cancelCountdown } = usePlaybackSession();
  const name = joinDetails([formatItemNumber(item, i18n), item.episode?.name]);
  const countdown = i18n.formatMessage('player.countdown', { count: remainingSec });

  return (
    <View style={[styles.card, { width: Math.min(availableWidth, MAX_CARD_WIDTH) }]}>
      <Pressable
        aria-label={i18n.formatMessage('player.playItem', { name })}
        onPress={playNextItem}
        style={styles.episode}
      >
        <TitleArtwork shape="backdrop" image={item.thumbnail} width={88}>
          <PlayBadge />
        </TitleArtwork>
        <View style={styles.text}>
          <Text variant="footnote" color="onArtworkSecondary" numberOfLines={1} isTabular>
            {countdown}
          </Text>
          <Text variant="label" color="onArtwork" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <ProgressBar
            label={countdown}
            progress={1 - remainingSec / COUNTDOWN_DURATION_SEC}
            height={3}
            isOverArtwork
          />
        </View>
      </Pressable>
      <IconButton
        variant="plain"
        color="onArtwork"
        icon={X}
        label={i18n.formatMessage('player.cancelCountdown')}
        onPress={cancelCountdown}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: theme.spacing.sm,
    paddingRight: 0,
    borderWidth: 1,
    borderColor: theme.colors.artworkBorder,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.artworkPanel,
  },
  episode: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    borderRadius: theme.radii.backdrop,
  },
  text: { flex: 1 },
  name: { marginBottom: 5 },
}));
