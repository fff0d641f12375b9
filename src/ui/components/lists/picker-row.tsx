import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import { useNativeViews } from '../../native-views/native-views';
import { useHasLargeText } from '../../theme/use-font-scale';
import { createChoiceMenuItems, type SingleChoiceProps } from '../controls/options';
import { Icon } from '../icon';
import { joinLabels } from '../join-labels';
import { Text } from '../text';
import { ListRow, type ListRowProps } from './list-row';

interface PickerRowProps<Value>
  extends SingleChoiceProps<Value>, Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'isDisabled'> {}

export function PickerRow<Value>({
  options,
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: PickerRowProps<Value>): ReactNode {
  const { Menu } = useNativeViews();
  const { formatMessage } = useI18n();
  const hasLargeText = useHasLargeText();
  const valueLabel = options.find((option) => option.value === value)?.label ?? formatMessage('common.notSet');

  if (isDisabled || options.length === 0) {
    return <ListRow {...rowProps} value={valueLabel} />;
  }

  const menu = (
    <Menu label={joinLabels([rowProps.title, valueLabel])} items={createChoiceMenuItems({ options, value, onChange })}>
      <View style={[styles.trigger, hasLargeText && styles.largeTextTrigger]}>
        <Text variant="bodyLarge" color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {valueLabel}
        </Text>
        <Icon icon={ChevronsUpDown} size={16} color="textSecondary" />
      </View>
    </Menu>
  );
  return <ListRow {...rowProps} control={menu} />;
}

const styles = StyleSheet.create((theme) => ({
  // Android's menu host takes the size of its content, so the row cannot constrain the trigger.
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: theme.spacing.md,
    minWidth: 96,
    maxWidth: { compact: 160, wide: 300 },
    minHeight: theme.sizes.row,
    paddingVertical: theme.spacing.sm,
  },
  // It wraps below the title, where it may take the width of a small phone's card.
  largeTextTrigger: { maxWidth: { compact: 256, wide: 300 } },
  value: { flexShrink: 1 },
}));
