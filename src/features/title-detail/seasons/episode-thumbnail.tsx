import type { PlayableItem } from '@media-control/services/model/media-server';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TitleArtwork } from '@/features/titles/title-artwork';
import { useI18n } from '@/i18n/use-i18n';
import { CornerBadge } from '@/ui/components/media/corner-badge';
import { ProgressBar } from '@/ui/components/status/progress-bar';

/** Hidden from screen readers: the row's accessible name says whether the episode is watched. */
export function EpisodeThumbnail({ item }: { item: PlayableItem | undefined }): ReactNode {
  const label = useI18n().formatMessage('title.watched');
  const progress = item?.durationSec ? item.positionSec / item.durationSec : 0;

  return (
    <View aria-hidden style={styles.thumbnail}>
      <TitleArtwork shape="backdrop" image={item?.thumbnail}>
        {item?.isPlayed && <CornerBadge badge={{ icon: Check, tone: 'success', label }} />}
        {progress > 0 && (
          <View style={styles.progress}>
            <ProgressBar label={label} progress={progress} isOverArtwork />
          </View>
        )}
      </TitleArtwork>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  thumbnail: { width: '34%', maxWidth: 140 },
  progress: { position: 'absolute', left: theme.spacing.sm, right: theme.spacing.sm, bottom: 6 },
}));
