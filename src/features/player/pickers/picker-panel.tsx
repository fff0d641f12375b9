import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

import { FadeLayer } from '../fade-layer';
import { usePlaybackSession, usePlaybackState } from '../session-context';
import { usePlayerLayout } from '../use-player-layout';
import { OptionList } from './option-list';
import { listQualityOptions, listRateOptions, listTrackOptions, type PickerName } from './picker-options';

interface PickerProps {
  name: PickerName;
  onClose: () => void;
}

function PickerOptions({ name, onClose }: PickerProps): ReactNode {
  const i18n = useI18n();
  const session = usePlaybackSession();
  const source = usePlaybackState((state) => state.source);
  const quality = usePlaybackState((state) => state.quality);
  const playbackRate = usePlaybackState((state) => state.playbackRate);

  switch (name) {
    case 'subtitles':
      return (
        <OptionList
          options={[
            { value: undefined, label: i18n.formatMessage('player.subtitlesOff') },
            ...listTrackOptions(source?.subtitleTracks ?? [], i18n),
          ]}
          value={source?.selection.subtitleTrackId}
          onChange={session.selectSubtitleTrack}
          onClose={onClose}
        />
      );
    case 'audio':
      return (
        <OptionList
          options={listTrackOptions(source?.audioTracks ?? [], i18n)}
          value={source?.selection.audioTrackId}
          onChange={session.selectAudioTrack}
          onClose={onClose}
        />
      );
    case 'quality':
      return (
        <OptionList
          options={listQualityOptions(i18n)}
          value={quality}
          onChange={session.setQuality}
          onClose={onClose}
        />
      );
    case 'speed':
      return (
        <OptionList
          options={listRateOptions(i18n)}
          value={playbackRate}
          onChange={session.setPlaybackRate}
          onClose={onClose}
        />
      );
  }
}

/** A list over the video, which keeps playing. */
export function PickerPanel({ name, onClose }: PickerProps): ReactNode {
  const { formatMessage } = useI18n();
  const { margins, isWide } = usePlayerLayout();

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <FadeLayer>
      <View
        style={[
          styles.frame,
          { paddingTop: margins.top, paddingBottom: margins.bottom, paddingHorizontal: margins.left },
        ]}
      >
        <Pressable
          role="button"
          aria-label={formatMessage('player.picker.dismiss')}
          onPress={onClose}
          style={styles.dismissArea}
        />
        <View style={[styles.panel, isWide && styles.narrowPanel]}>
          <Text role="heading" variant="headline" color="onArtwork" style={styles.title}>
            {formatMessage(`player.picker.${name}`)}
          </Text>
          <PickerOptions name={name} onClose={onClose} />
        </View>
      </View>
    </FadeLayer>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
  dismissArea: { position: 'absolute', inset: 0, cursor: 'auto' },
  panel: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.colors.artworkBorder,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.artworkPanel,
  },
  narrowPanel: { width: 330 },
  title: { paddingHorizontal: 20, paddingTop: theme.spacing.lg, paddingBottom: 10 },
}));
