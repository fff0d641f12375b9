import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { SwitchProps } from '@/ui/native-views/native-views';

export function PreviewSwitch({ label, value, isDisabled, onValueChange }: SwitchProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabledTrack]}
      onPress={() => onValueChange(!value)}
    >
      <View style={styles.thumb} />
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { width: 51, padding: 2, borderRadius: theme.radii.pill, backgroundColor: theme.colors.surfaceRaised },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: theme.colors.accent },
  disabledTrack: { opacity: theme.opacities.disabled },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.switchThumb,
    boxShadow: `0 1px 3px ${theme.colors.shadow}`,
  },
}));
