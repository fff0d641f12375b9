import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatItemNumber } from '@/features/titles/format-item-number';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

import { PickerButtons } from '../pickers/picker-buttons';
import type { PickerName } from '../pickers/picker-options';
import { usePlaybackState } from '../session-context';
import { usePlayerLayout } from '../use-player-layout';
import { Scrubber } from './scrubber';

interface BottomBarProps {
  onOpenPicker: (name: PickerName) => void;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

export function BottomBar({ onOpenPicker, onScrubbingChange }: BottomBarProps): ReactNode {
  const i18n = useI18n();
  const { isLarge, isSingleLine } = usePlayerLayout();
  const item = usePlaybackState((state) => state.item);
  const pickerButtons = <PickerButtons onOpenPicker={onOpenPicker} />;

  return (
    <>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          {item?.episode && (
            <Text variant={isLarge ? 'body' : 'caption'} color="onArtworkSecondary" numberOfLines={1}>
              {joinDetails([formatItemNumber(item, i18n), item.episode.name])}
            </Text>
          )}
          {item && (
            <Text
              role="heading"
              variant={isLarge ? 'title' : 'heading'}
              color="onArtwork"
              numberOfLines={isSingleLine ? 1 : 2}
            >
              {item.titleName}
            </Text>
          )}
        </View>
        {isSingleLine && pickerButtons}
      </View>
      <Scrubber onScrubbingChange={onScrubbingChange} />
      {!isSingleLine && <View style={styles.buttonRow}>{pickerButtons}</View>}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  titleRow: { flexDirection: 'row', alignItems: 'flex-end' },
  title: { flex: 1 },
  buttonRow: { marginTop: theme.spacing.lg },
}));
