import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { playSelectionHaptic } from '../../haptics';
import { ChipPill, type ChipPillProps } from './chip-pill';
import { Pressable } from './pressable';

interface ChipProps extends ChipPillProps {
  onPress: () => void;
}

/** A filter when `isSelected` is defined, otherwise a shortcut. */
export function Chip({ onPress, ...pillProps }: ChipProps): ReactNode {
  function handlePress(): void {
    if (pillProps.isSelected !== undefined) {
      playSelectionHaptic();
    }
    onPress();
  }

  return (
    <Pressable aria-selected={pillProps.isSelected} onPress={handlePress} style={styles.chip}>
      <ChipPill {...pillProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  // ChipRow would clip a focus ring outside the touch target.
  chip: { borderRadius: theme.radii.pill, outlineOffset: -2 },
}));
