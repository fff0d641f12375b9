import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import Gauge from 'lucide-react-native/icons/gauge';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon, type IconComponent } from '@/ui/components/icon';
import { Text } from '@/ui/components/text';

import { usePlaybackState } from '../session-context';
import { usePlayerLayout } from '../use-player-layout';
import { PICKER_NAMES, type PickerName } from './picker-options';

/** Four labels share the width of a phone. */
const MAX_FONT_SCALE = 1.3;

const PICKER_ICONS: Record<PickerName, IconComponent> = {
  subtitles: Captions,
  audio: AudioLines,
  quality: SlidersHorizontal,
  speed: Gauge,
};

export function PickerButtons({ onOpenPicker }: { onOpenPicker: (name: PickerName) => void }): ReactNode {
  const { formatMessage } = useI18n();
  const { isWide } = usePlayerLayout();
  const source = usePlaybackState((state) => state.source);
  const quality = usePlaybackState((state) => state.quality);
  const playbackRate = usePlaybackState((state) => state.playbackRate);

  const states: Record<PickerName, { isDisabled: boolean; isActive: boolean }> = {
    subtitles: {
      isDisabled: !source?.subtitleTracks.length,
      isActive: source?.selection.subtitleTrackId !== undefined,
    },
    audio: { isDisabled: !source?.audioTracks.length, isActive: false },
    quality: { isDisabled: source?.stream.kind !== 'service', isActive: quality !== 'auto' },
    speed: { isDisabled: !source, isActive: playbackRate !== 1 },
  };

  return (
    <View style={styles.row}>
      {PICKER_NAMES.map((name) => {
        const color = states[name].isActive ? 'artworkAccent' : 'onArtwork';
        return (
          <Pressable
            key={name}
            isDisabled={states[name].isDisabled}
            onPress={() => onOpenPicker(name)}
            style={[styles.button, isWide ? styles.compactButton : styles.stretchedButton]}
          >
            <Icon icon={PICKER_ICONS[name]} size={22} color={color} />
            <Text
              variant="footnoteStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatMessage(`player.picker.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    minHeight: theme.sizes.button,
    borderRadius: theme.radii.backdrop,
  },
  // The top margin aligns the icons with the scrubber's track.
  compactButton: { minWidth: theme.sizes.touchTarget, marginTop: 6, marginLeft: theme.spacing.xl },
  stretchedButton: { flex: 1 },
}));
