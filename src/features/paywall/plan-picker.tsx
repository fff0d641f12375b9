import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import type { ProductKind } from '@/platform/entitlement/entitlement-provider';
import { playSelectionHaptic } from '@/ui/haptics';

import { calculateAnnualSaving } from './annual-saving';
import { PlanOption } from './plan-option';
import type { Plans } from './use-plans';

export function PlanPicker({ plans, isBusy }: { plans: Plans; isBusy: boolean }): ReactNode {
  const { formatMessage } = useI18n();
  const { offerings, selectedOffering, selectKind } = plans;

  function selectPlan(kind: ProductKind): void {
    playSelectionHaptic();
    selectKind(kind);
  }

  return (
    <View role="radiogroup" aria-label={formatMessage('paywall.plans')} style={styles.options}>
      {offerings.map((offering) => (
        <PlanOption
          key={offering.kind}
          offering={offering}
          savingFraction={offering.kind === 'annual' ? calculateAnnualSaving(offerings) : undefined}
          isSelected={offering === selectedOffering}
          isBusy={isBusy}
          onSelect={() => selectPlan(offering.kind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  options: { gap: theme.spacing.sm },
}));
