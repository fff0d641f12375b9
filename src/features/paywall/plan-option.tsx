import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import type { Offering } from '@/platform/entitlement/entitlement-provider';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { Badge } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';

interface PlanOptionProps {
  offering: Offering;
  /** From 0 to 1. */
  savingFraction?: number;
  isSelected: boolean;
  isBusy: boolean;
  onSelect: () => void;
}

export function PlanOption({ offering, savingFraction, isSelected, isBusy, onSelect }: PlanOptionProps): ReactNode {
  const { formatMessage, formatPercent } = useI18n();

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      isBusy={isBusy}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} size={22} color={isSelected ? 'accent' : 'textSecondary'} />
      <View style={styles.name}>
        <Text variant="headline">{formatMessage(`paywall.${offering.kind}.name`)}</Text>
        {savingFraction !== undefined && (
          <Badge tone="success" label={formatMessage('paywall.saving', { percent: formatPercent(savingFraction) })} />
        )}
      </View>
      <View>
        <Text variant="headline" align="right">
          {offering.displayPrice}
        </Text>
        <Text variant="footnote" color="textSecondary" align="right">
          {formatMessage(`paywall.${offering.kind}.period`)}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: 14,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.card,
    borderCurve: 'continuous',
    borderWidth: 2,
    borderColor: theme.colors.surface,
    backgroundColor: theme.colors.surface,
  },
  selected: { borderColor: theme.colors.accent },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.spacing.sm },
}));
