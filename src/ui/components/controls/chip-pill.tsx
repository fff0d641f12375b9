import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import { type Tone, toneColorNames } from '../../theme/themes';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';

export interface ChipPillProps {
  label: string;
  icon?: IconComponent;
  iconTone?: Tone;
  trailingIcon?: IconComponent;
  count?: number;
  isSelected?: boolean;
}

const PILL_HEIGHT = 36;

/** The visible part of Chip and MenuChip. */
export function ChipPill({
  label,
  icon,
  iconTone = 'neutral',
  trailingIcon,
  count,
  isSelected = false,
}: ChipPillProps): ReactNode {
  const { formatNumber } = useI18n();
  const selectedColor = isSelected ? 'textInverse' : undefined;

  return (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon icon={icon} size={16} color={selectedColor ?? toneColorNames[iconTone]} />}
      <Text variant="label" color={selectedColor} numberOfLines={1}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="label" color={selectedColor ?? 'accent'} isTabular>
          {formatNumber(count)}
        </Text>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={selectedColor ?? 'textSecondary'} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: theme.sizes.touchTarget,
    minHeight: PILL_HEIGHT,
    marginVertical: (theme.sizes.touchTarget - PILL_HEIGHT) / 2,
    paddingHorizontal: 14,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surface,
  },
  selected: { backgroundColor: theme.colors.text },
}));
