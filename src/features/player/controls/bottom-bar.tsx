import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PickerButtons } from '../pickers/picker-buttons';
import type { PickerName } from '../pickers/picker-options';
import { usePlayerLayout } from '../use-player-layout';
import { ItemTitle } from './item-title';
import { Scrubber } from './scrubber';

interface BottomBarProps {
  onOpenPicker: (name: PickerName) => void;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

export function BottomBar({ onOpenPicker, onScrubbingChange }: BottomBarProps): ReactNode {
  const { isWide } = usePlayerLayout();
  const scrubber = <Scrubber onScrubbingChange={onScrubbingChange} />;

  if (isWide) {
    return (
      <View style={styles.row}>
        <View style={styles.scrubberBesideButtons}>{scrubber}</View>
        <PickerButtons onOpenPicker={onOpenPicker} />
      </View>
    );
  }
  return (
    <>
      <ItemTitle />
      <View style={styles.scrubberAboveButtons}>{scrubber}</View>
      <PickerButtons onOpenPicker={onOpenPicker} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row' },
  scrubberBesideButtons: { flex: 1 },
  scrubberAboveButtons: { marginBottom: theme.spacing.lg },
}));
