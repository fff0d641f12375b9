import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRuntimeState } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';

import { CurrentPlan } from './current-plan';
import { PAID_FEATURES } from './paid-features';
import { PaywallLayout } from './paywall-layout';
import { PurchaseFooter } from './purchase-footer';
import { PurchaseOptions } from './purchase-options';
import { useCheckout } from './use-checkout';
import { usePlans } from './use-plans';

export function PaywallScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const routeParameters = useLocalSearchParams<{ feature?: string }>();
  const entitlement = useRuntimeState((state) => state.entitlement);
  // A purchase unmounts PurchaseOptions before the checkout has closed the screen, so its state is held here.
  const checkout = useCheckout();
  const isPro = entitlement.tier === 'pro';
  const plans = usePlans({ isEnabled: !isPro });
  const feature = PAID_FEATURES.find(({ id }) => id === routeParameters.feature);

  if (isPro) {
    return (
      <PaywallLayout headline={formatMessage('paywall.pro.headline')}>
        <CurrentPlan entitlement={entitlement} />
      </PaywallLayout>
    );
  }
  return (
    <PaywallLayout
      headline={formatMessage(feature ? `paywall.${feature.id}.headline` : 'paywall.headline')}
      footer={plans.selectedOffering && <PurchaseFooter offering={plans.selectedOffering} checkout={checkout} />}
      hasBanner={checkout.failure !== undefined}
    >
      <PurchaseOptions plans={plans} checkout={checkout} />
    </PaywallLayout>
  );
}
