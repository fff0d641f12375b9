import { clamp } from 'es-toolkit/math/clamp';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatTimecode } from '@/i18n/formatters/format-timecode';
import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

import { SKIP_DURATION_SEC } from '../session/timeline';
import { usePlaybackSession, usePlaybackState } from '../session-context';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Drag {
  /** The left edge of the track in the window. `locationX` is unreliable once a touch has left its view. */
  trackPageX: number;
  positionSec: number;
}

/** Seeks when the touch ends, because every seek can restart a transcode. */
export function Scrubber({ onScrubbingChange }: { onScrubbingChange: (isScrubbing: boolean) => void }): ReactNode {
  const { formatMessage } = useI18n();
  const { seekTo, seekBy } = usePlaybackSession();
  const playedSec = usePlaybackState((state) => state.positionSec);
  const bufferedSec = usePlaybackState((state) => state.bufferedPositionSec);
  const durationSec = usePlaybackState((state) => state.durationSec);
  const [trackWidth, setTrackWidth] = useState(1);
  const [drag, setDrag] = useState<Drag>();

  const positionSec = drag?.positionSec ?? playedSec;
  const getWidth = (endSec: number): `${number}%` => `${durationSec && clamp(endSec / durationSec, 0, 1) * 100}%`;

  function updateDrag(trackPageX: number, touchPageX: number): void {
    setDrag({ trackPageX, positionSec: clamp((touchPageX - trackPageX) / trackWidth, 0, 1) * durationSec });
  }

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    updateDrag(nativeEvent.pageX - nativeEvent.locationX, nativeEvent.pageX);
    onScrubbingChange(true);
  }

  function endDrag(): void {
    setDrag(undefined);
    onScrubbingChange(false);
  }

  return (
    <>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={formatMessage('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(positionSec)}
        aria-valuetext={formatMessage('player.positionValue', {
          position: formatTimecode(positionSec),
          duration: formatTimecode(durationSec),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekBy(nativeEvent.actionName === 'increment' ? SKIP_DURATION_SEC : -SKIP_DURATION_SEC)
        }
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => durationSec > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={({ nativeEvent }) => {
          if (drag) {
            updateDrag(drag.trackPageX, nativeEvent.pageX);
          }
        }}
        onResponderRelease={() => {
          seekTo(positionSec);
          endDrag();
        }}
        onResponderTerminate={endDrag}
        style={styles.touchArea}
      >
        <View style={[styles.track, drag && styles.activeTrack]}>
          <View style={[styles.range, styles.bufferedRange, { width: getWidth(bufferedSec) }]} />
          <View style={[styles.range, styles.playedRange, { width: getWidth(positionSec) }]} />
        </View>
      </View>
      <View aria-hidden style={[styles.times, durationSec === 0 && styles.unknownTimes]}>
        <Text variant="captionStrong" color={drag ? 'artworkAccent' : 'onArtworkSecondary'} isTabular>
          {formatTimecode(positionSec)}
        </Text>
        <Text variant="captionStrong" color="onArtworkSecondary" isTabular>
          {`−${formatTimecode(durationSec - Math.floor(positionSec))}`}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  touchArea: { height: theme.sizes.touchTarget, justifyContent: 'center', cursor: 'pointer' },
  track: {
    height: 6,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.artworkTrack,
  },
  activeTrack: { height: 12 },
  range: { position: 'absolute', height: '100%' },
  bufferedRange: { backgroundColor: theme.colors.artworkTrack },
  playedRange: { backgroundColor: theme.colors.onArtwork },
  unknownTimes: { opacity: 0 },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -10, pointerEvents: 'none' },
}));
