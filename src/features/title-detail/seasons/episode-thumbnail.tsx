import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TitleArtwork } from '@/features/titles/title-artwork';
import { useI18n } from '@/i18n/use-i18n';
import { ASPECT_RATIOS } from '@/ui/components/media/card-layout';
import { CornerBadge } from '@/ui/components/media/corner-badge';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';

import type { Episode } from './merge-seasons';

const THUMBNAIL_WIDTH = 100;

/** Hidden from screen readers: the row's text has the same facts. */
export function EpisodeThumbnail({ episode: { episodeNumber, playableItem } }: { episode: Episode }): ReactNode {
  const { formatMessage } = useI18n();
  const label = formatMessage('title.watched');

  if (!playableItem) {
    return (
      <View aria-hidden style={styles.placeholder}>
        <Text variant="heading" color="textSecondary" allowFontScaling={false}>
          {episodeNumber}
        </Text>
      </View>
    );
  }
  const { thumbnail, isPlayed, positionSec, durationSec } = playableItem;
  return (
    <View aria-hidden>
      <TitleArtwork shape="backdrop" width={THUMBNAIL_WIDTH} image={thumbnail}>
        {isPlayed && <CornerBadge badge={{ icon: Check, tone: 'success', label }} />}
        {positionSec > 0 && durationSec !== undefined && (
          <View style={styles.progress}>
            <ProgressBar label={label} progress={positionSec / durationSec} isOverArtwork />
          </View>
        )}
      </TitleArtwork>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  placeholder: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: ASPECT_RATIOS.backdrop,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.backdrop,
    backgroundColor: theme.colors.surfaceRaised,
  },
  progress: { position: 'absolute', left: theme.spacing.sm, right: theme.spacing.sm, bottom: 6 },
}));
