import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { playSelectionHaptic } from '../../haptics';
import { Icon } from '../icon';
import { ListRow, type ListRowProps } from './list-row';

interface CheckboxRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'isDisabled'> {
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckboxRow({ isChecked, onToggle, ...rowProps }: CheckboxRowProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onToggle();
  }

  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      hasChevron={false}
      trailing={
        <View style={[styles.box, isChecked ? styles.checked : styles.unchecked]}>
          {isChecked && <Icon icon={Check} size={15} strokeWidth={3} color="onAccent" />}
        </View>
      }
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  box: { minWidth: 24, minHeight: 24, alignItems: 'center', justifyContent: 'center', borderRadius: theme.radii.pill },
  checked: { backgroundColor: theme.colors.accent },
  unchecked: { borderWidth: 1.5, borderColor: theme.colors.textSecondary },
}));
