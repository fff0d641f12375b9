import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { CountBadge } from '@/ui/components/status/count-badge';
import { Text } from '@/ui/components/text';

import type { Destination } from './destinations';
import { useDestinationBadge } from './use-destination-badge';

interface SidebarItemProps {
  destination: Destination;
  isSelected: boolean;
  onPress: () => void;
}

export function SidebarItem({ destination, isSelected, onPress }: SidebarItemProps): ReactNode {
  const { formatMessage } = useI18n();
  const { count, accessibleName } = useDestinationBadge(destination);

  return (
    <Pressable
      role="tab"
      aria-label={accessibleName}
      aria-selected={isSelected}
      style={[styles.item, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Icon icon={destination.icon} size={22} color={isSelected ? 'accent' : 'textSecondary'} />
      <Text variant="bodyMedium" color={isSelected ? 'accent' : 'text'} style={styles.label}>
        {formatMessage(destination.labelId)}
      </Text>
      <CountBadge count={count} />
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.backdrop,
  },
  selected: { backgroundColor: theme.colors.surfaceRaised },
  label: { flex: 1 },
}));
