import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import type { Offering, ProductKind } from '@/platform/entitlement/entitlement-provider';
import { Button } from '@/ui/components/controls/button';
import { Text } from '@/ui/components/text';
import { playSelectionHaptic } from '@/ui/haptics';

import { calculateAnnualSaving } from './annual-saving';
import { CheckoutBanner } from './checkout-banner';
import { PlanOption } from './plan-option';
import type { Checkout } from './use-checkout';

export function PlanPicker({ offerings, checkout }: { offerings: Offering[]; checkout: Checkout }): ReactNode {
  const { formatMessage } = useI18n();
  const [preferredKind, setPreferredKind] = useState<ProductKind>('annual');
  const selected = offerings.find(({ kind }) => kind === preferredKind) ?? offerings[0];
  const { runningAction, failure, startAction } = checkout;

  function selectKind(kind: ProductKind): void {
    playSelectionHaptic();
    setPreferredKind(kind);
  }

  return (
    <>
      <View role="radiogroup" aria-label={formatMessage('paywall.plans')} style={styles.options}>
        {offerings.map((offering) => (
          <PlanOption
            key={offering.kind}
            offering={offering}
            saving={offering.kind === 'annual' ? calculateAnnualSaving(offerings) : undefined}
            isSelected={offering === selected}
            isBusy={runningAction !== undefined}
            onSelect={() => selectKind(offering.kind)}
          />
        ))}
      </View>
      {failure && <CheckoutBanner failure={failure} />}
      {selected && (
        <>
          <Button
            label={formatMessage(`paywall.${selected.kind}.action`, { price: selected.displayPrice })}
            isLoading={runningAction === selected.kind}
            // A second purchase beside a pending one would be charged as well.
            isDisabled={runningAction === 'restore' || failure === 'pending'}
            onPress={() => startAction(selected.kind)}
          />
          <Text variant="footnote" color="textSecondary" align="center" style={styles.terms}>
            {formatMessage(`paywall.${selected.kind}.terms`, { price: selected.displayPrice })}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  options: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
  terms: { paddingHorizontal: theme.spacing.xl },
}));
