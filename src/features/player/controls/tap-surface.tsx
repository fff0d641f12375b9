import FastForward from 'lucide-react-native/icons/fast-forward';
import Rewind from 'lucide-react-native/icons/rewind';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { Text } from '@/ui/components/text';

import { SKIP_DURATION_SEC } from '../session/timeline';
import { usePlaybackSession } from '../session-context';

const DOUBLE_TAP_TIMEOUT_MS = 250;
const REPEATED_TAP_TIMEOUT_MS = 700;

interface TapSurfaceProps {
  areControlsVisible: boolean;
  onTap: () => void;
}

/** A double tap skips backward on the left half and forward on the right, and so does each tap that follows it. */
export function TapSurface({ areControlsVisible, onTap }: TapSurfaceProps): ReactNode {
  const { formatMessage } = useI18n();
  const { width } = useWindowDimensions();
  const { seekBy } = usePlaybackSession();
  const [skippedSec, setSkippedSec] = useState(0);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function waitForNextTap(timeoutMs: number, onTimeout: () => void): void {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
      onTimeout();
    }, timeoutMs);
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    if (timerRef.current === undefined) {
      waitForNextTap(DOUBLE_TAP_TIMEOUT_MS, onTap);
      return;
    }
    const offsetSec = nativeEvent.pageX < width / 2 ? -SKIP_DURATION_SEC : SKIP_DURATION_SEC;
    seekBy(offsetSec);
    setSkippedSec(skippedSec + offsetSec);
    waitForNextTap(REPEATED_TAP_TIMEOUT_MS, () => setSkippedSec(0));
  }

  return (
    <Pressable
      role="button"
      aria-label={formatMessage(areControlsVisible ? 'player.hideControls' : 'player.showControls')}
      onPress={handlePress}
      style={styles.surface}
    >
      {skippedSec !== 0 && !areControlsVisible && (
        <View style={[styles.indicator, skippedSec < 0 ? styles.backward : styles.forward]}>
          <Icon icon={skippedSec < 0 ? Rewind : FastForward} size={24} color="onArtwork" isFilled />
          <Text variant="captionStrong" color="onArtwork" isTabular>
            {formatMessage('player.seconds', { count: Math.abs(skippedSec) })}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: { position: 'absolute', inset: 0, justifyContent: 'center', paddingHorizontal: '12%', cursor: 'auto' },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 80,
    minHeight: 80,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.artworkControl,
  },
  backward: { alignSelf: 'flex-start' },
  forward: { alignSelf: 'flex-end' },
}));
