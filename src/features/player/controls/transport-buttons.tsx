import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Spinner } from '@/ui/components/feedback/spinner';
import { Icon } from '@/ui/components/icon';
import { Text } from '@/ui/components/text';

import type { PlaybackState } from '../session/playback-state';
import { SKIP_DURATION_SEC } from '../session/timeline';
import { usePlaybackSession, usePlaybackState } from '../session-context';

const MAIN_ACTION_ICONS = { play: Play, pause: Pause, replay: Repeat };

function selectMainAction({ phase, isPaused }: PlaybackState): keyof typeof MAIN_ACTION_ICONS {
  if (phase === 'ended') {
    return 'replay';
  }
  return isPaused ? 'play' : 'pause';
}

function SkipButton({ offsetSec }: { offsetSec: number }): ReactNode {
  const { formatMessage } = useI18n();
  const { seekBy } = usePlaybackSession();
  const canSeek = usePlaybackState(({ durationSec }) => durationSec > 0);
  const count = Math.abs(offsetSec);

  return (
    <Pressable
      aria-label={formatMessage(offsetSec < 0 ? 'player.skipBack' : 'player.skipForward', { count })}
      isDisabled={!canSeek}
      onPress={() => seekBy(offsetSec)}
      style={styles.circle(56)}
    >
      <Icon icon={offsetSec < 0 ? RotateCcw : RotateCw} size={34} strokeWidth={1.5} color="onArtwork" />
      <Text variant="tabLabel" color="onArtwork" allowFontScaling={false} style={styles.skipCount}>
        {count}
      </Text>
    </Pressable>
  );
}

export function TransportButtons(): ReactNode {
  const { formatMessage } = useI18n();
  const { setPaused } = usePlaybackSession();
  const action = usePlaybackState(selectMainAction);
  const isWaiting = usePlaybackState(({ phase, isBuffering }) => phase === 'loading' || isBuffering);

  return (
    <View style={styles.row}>
      <SkipButton offsetSec={-SKIP_DURATION_SEC} />
      <Pressable
        aria-label={formatMessage(`player.${action}`)}
        onPress={() => setPaused(action === 'pause')}
        style={styles.circle(76)}
      >
        {isWaiting && action === 'pause' ? (
          <Spinner color="onArtwork" />
        ) : (
          <Icon icon={MAIN_ACTION_ICONS[action]} size={32} color="onArtwork" isFilled={action !== 'replay'} />
        )}
      </Pressable>
      <SkipButton offsetSec={SKIP_DURATION_SEC} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: { compact: 28, wide: 44 } },
  circle: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: theme.colors.artworkBorder,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.artworkControl,
  }),
  skipCount: { position: 'absolute' },
}));
