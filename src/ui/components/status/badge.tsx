import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, toneColorNames } from '../../theme/themes';
import { useHasLargeText } from '../../theme/use-font-scale';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Set it on a tinted background, such as a selected row, where the pill's own tint would not show. */
  isOnTint?: boolean;
}

/** A status pill. Place it in a row; a column would stretch it. */
export function Badge({ label, tone = 'neutral', icon, isOnTint = false }: BadgeProps): ReactNode {
  const color = tone === 'neutral' ? 'text' : toneColorNames[tone];
  const lineCount = useHasLargeText() ? 2 : 1;

  return (
    <View style={styles.badge(tone, isOnTint)}>
      {icon && <Icon icon={icon} size={13} strokeWidth={2.25} color={color} />}
      <Text variant="footnoteStrong" color={color} numberOfLines={lineCount} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: Tone, isOnTint: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 3,
    borderRadius: theme.radii.pill,
    backgroundColor: isOnTint ? theme.colors.surface : theme.tints[tone],
  }),
  label: { flexShrink: 1 },
}));
