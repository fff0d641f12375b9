import type { ImageReference } from '@media-control/services/model/image';
import type { PlayableItem } from '@media-control/services/model/media-server';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getWatchProgress } from '@/features/home/cards/playable-item';
import { getPlayerHref } from '@/features/titles/player-link';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { ArtworkProgress } from '@/ui/components/media/artwork-progress';
import { CornerBadge } from '@/ui/components/media/corner-badge';
import { PlayBadge } from '@/ui/components/media/play-badge';

interface EpisodeThumbnailProps {
  item: PlayableItem | undefined;
  name: string;
  /** Shown dimmed when `item` is undefined. */
  seriesBackdrop: ImageReference | undefined;
}

/** The episode's play button, if a media server has the episode. */
export function EpisodeThumbnail({ item, name, seriesBackdrop }: EpisodeThumbnailProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  if (!item) {
    return (
      <View style={styles.thumbnail}>
        <TitleArtwork shape="backdrop" image={seriesBackdrop} style={seriesBackdrop && styles.dimmed} />
      </View>
    );
  }
  const label = formatMessage('title.watched');
  const progress = getWatchProgress(item);

  return (
    <Pressable
      aria-label={formatMessage('player.playItem', { name })}
      onPress={() => router.push(getPlayerHref(item))}
      style={styles.thumbnail}
    >
      <TitleArtwork shape="backdrop" image={item.thumbnail}>
        <PlayBadge />
        {item.isPlayed && <CornerBadge badge={{ icon: Check, tone: 'success', label }} />}
        {progress !== undefined && <ArtworkProgress label={name} progress={progress} />}
      </TitleArtwork>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  thumbnail: { width: '34%', maxWidth: 140, borderRadius: theme.radii.backdrop },
  dimmed: { opacity: theme.opacities.disabled },
}));
