import Airplay from 'lucide-react-native/icons/airplay';
import Cast from 'lucide-react-native/icons/cast';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TitleArtwork } from '@/features/titles/title-artwork';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { Icon } from '@/ui/components/icon';
import { ASPECT_RATIOS } from '@/ui/components/media/card-layout';
import { Text } from '@/ui/components/text';

import { usePlaybackSession, usePlaybackState } from '../session-context';
import { usePlayerLayout } from '../use-player-layout';

const MIN_ARTWORK_WIDTH = 160;
const MAX_ARTWORK_WIDTH = 560;
/** The height of the window that the other controls need. */
const RESERVED_HEIGHT = 590;

/** Takes the picture's place while a TV plays. */
export function ReceiverStatus(): ReactNode {
  const { formatMessage } = useI18n();
  const { height } = useWindowDimensions();
  const { contentWidth } = usePlayerLayout();
  const { castSender } = usePlaybackSession().players;
  const output = usePlaybackState((state) => state.output);
  const thumbnail = usePlaybackState(({ item }) => item?.thumbnail);

  if (output.kind === 'device') {
    return null;
  }
  const artworkWidth = Math.min(contentWidth, MAX_ARTWORK_WIDTH, (height - RESERVED_HEIGHT) * ASPECT_RATIOS.backdrop);
  const isCasting = output.kind === 'chromecast';

  return (
    <View style={styles.status}>
      {artworkWidth >= MIN_ARTWORK_WIDTH && <TitleArtwork shape="backdrop" image={thumbnail} width={artworkWidth} />}
      <View style={[styles.pill, isCasting && styles.pillWithButton, { maxWidth: contentWidth }]}>
        <Icon icon={isCasting ? Cast : Airplay} size={18} color="artworkAccent" />
        <Text variant="label" color="onArtwork" numberOfLines={1} style={styles.label}>
          {formatMessage(`player.output.${output.kind}`, output)}
        </Text>
        {isCasting && (
          <IconButton
            variant="plain"
            color="onArtwork"
            icon={X}
            label={formatMessage('player.stopCasting')}
            onPress={() => castSender?.disconnectReceiver()}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  status: { alignItems: 'center', gap: theme.spacing.lg, marginTop: -60, marginBottom: theme.spacing.xl },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.artworkControl,
  },
  pillWithButton: { paddingRight: 0 },
  label: { flexShrink: 1, marginLeft: theme.spacing.sm },
}));
