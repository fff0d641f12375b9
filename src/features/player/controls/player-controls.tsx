import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Spinner } from '@/ui/components/feedback/spinner';
import { Scrim } from '@/ui/components/media/scrim';
import { sizes } from '@/ui/theme/tokens';

import { FadeLayer } from '../fade-layer';
import type { PickerName } from '../pickers/picker-options';
import { PickerPanel } from '../pickers/picker-panel';
import { hasLocalSubtitles } from '../session/playback-state';
import { usePlaybackState } from '../session-context';
import { usePlayerLayout } from '../use-player-layout';
import { BottomBar } from './bottom-bar';
import { ReceiverStatus } from './receiver-status';
import { TapSurface } from './tap-surface';
import { TimelinePrompt } from './timeline-prompt';
import { TopBar } from './top-bar';
import { TransportButtons } from './transport-buttons';
import { useControlsVisibility } from './use-controls-visibility';

const SCRIM_OPACITY = 0.7;

interface PlayerControlsProps {
  /** Receives the height that the video has to leave free at the bottom of the window. */
  onVideoInsetChange: (inset: number) => void;
}

/** Everything over the video. While a receiver plays, the same controls are its remote control. */
export function PlayerControls({ onVideoInsetChange }: PlayerControlsProps): ReactNode {
  const { margins, isLandscape } = usePlayerLayout();
  const [pickerName, setPickerName] = useState<PickerName>();
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const isBuffering = usePlaybackState((state) => state.isBuffering);
  const { isVisible, showControls, hideControls } = useControlsVisibility({
    isInteracting: isScrubbing || pickerName !== undefined,
  });
  const { top, bottom, left, right } = margins;

  // The system draws subtitles into the video, where the bottom bar would cover them.
  const hasSubtitles = usePlaybackState(hasLocalSubtitles);
  const videoInset = hasSubtitles && isVisible && isLandscape ? bottom + bottomBarHeight : 0;
  useEffect(() => onVideoInsetChange(videoInset), [videoInset, onVideoInsetChange]);

  /** Keeps the controls up while they are in use, and leaves the touch to its target. */
  function observeTouch(): boolean {
    showControls();
    return false;
  }

  if (pickerName) {
    return <PickerPanel name={pickerName} onClose={() => setPickerName(undefined)} />;
  }
  return (
    <>
      <TapSurface areControlsVisible={isVisible} onTap={isVisible ? hideControls : showControls} />
      {isVisible && (
        <FadeLayer>
          {!hasSubtitles && <View style={styles.dimmer} />}
          <Scrim edge="top" extent={2 * (top + sizes.touchTarget)} opacity={SCRIM_OPACITY} />
          {videoInset === 0 && <Scrim extent={2 * (bottom + bottomBarHeight)} opacity={SCRIM_OPACITY} />}
          <View onStartShouldSetResponderCapture={observeTouch} style={[styles.bar, { top, left, right }]}>
            <TopBar />
          </View>
          <View onStartShouldSetResponderCapture={observeTouch} style={styles.centre}>
            <ReceiverStatus />
            <TransportButtons />
          </View>
          <View
            onStartShouldSetResponderCapture={observeTouch}
            onLayout={({ nativeEvent }) => setBottomBarHeight(nativeEvent.layout.height)}
            style={[styles.bar, { bottom, left, right }]}
          >
            <BottomBar onOpenPicker={setPickerName} onScrubbingChange={setIsScrubbing} />
          </View>
        </FadeLayer>
      )}
      {!isVisible && isBuffering && (
        <View style={[styles.centre, styles.spinner]}>
          <Spinner color="onArtwork" />
        </View>
      )}
      <TimelinePrompt bottomOffset={isVisible ? bottomBarHeight : 0} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  dimmer: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    opacity: 0.3,
    backgroundColor: theme.colors.videoBackground,
  },
  bar: { position: 'absolute' },
  centre: { alignItems: 'center', margin: 'auto' },
  spinner: { padding: theme.spacing.lg, borderRadius: theme.radii.pill, backgroundColor: theme.colors.artworkControl },
}));
