import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { PRODUCT_KINDS } from '@/platform/entitlement/products';
import { Button } from '@/ui/components/controls/button';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { sizes } from '@/ui/theme/tokens';

import { CheckoutBanner } from './checkout-banner';
import { LegalLinks } from './legal-links';
import { PlanPicker } from './plan-picker';
import type { Checkout } from './use-checkout';
import type { Plans } from './use-plans';

export function PurchaseOptions({ plans, checkout }: { plans: Plans; checkout: Checkout }): ReactNode {
  const { formatMessage } = useI18n();
  const { runningAction, failure, startAction } = checkout;

  return (
    <>
      {plans.offerings.length > 0 ? (
        <PlanPicker plans={plans} isBusy={runningAction !== undefined} />
      ) : (
        <>
          {plans.isLoading ? <PlanSkeleton /> : <StoreErrorMessage onRetry={plans.reloadOfferings} />}
          {failure === 'nothingToRestore' && <CheckoutBanner failure={failure} />}
        </>
      )}
      <Button
        variant="plain"
        size="medium"
        label={formatMessage('paywall.restore')}
        isLoading={runningAction === 'restore'}
        isDisabled={runningAction !== undefined && runningAction !== 'restore'}
        onPress={() => startAction('restore')}
      />
      <LegalLinks />
    </>
  );
}

function PlanSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {PRODUCT_KINDS.map((kind) => (
        <SkeletonBlock key={kind} height={57} radius="card" />
      ))}
      <SkeletonBlock height={sizes.button} />
    </Skeleton>
  );
}

function StoreErrorMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <StateMessage
      layout="notice"
      icon={CloudOff}
      tone="warning"
      title={formatMessage('paywall.unreachable.title')}
      message={formatMessage('paywall.unreachable.message')}
      action={{ label: formatMessage('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // The padding reserves the height of the renewal terms.
  skeleton: { gap: theme.spacing.sm, paddingBottom: 48 },
}));
