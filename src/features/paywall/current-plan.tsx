import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { refreshEntitlement } from '@/connections/entitlement';
import { useRuntime } from '@/connections/runtime-context';
import type { I18n } from '@/i18n/create-i18n';
import { useI18n } from '@/i18n/use-i18n';
import type { Entitlement } from '@/platform/entitlement/entitlement-provider';
import { Button } from '@/ui/components/controls/button';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';

import { CheckoutBanner } from './checkout-banner';

type ProEntitlement = Extract<Entitlement, { tier: 'pro' }>;

function describeBilling({ source, expiresAtMs }: ProEntitlement, { formatMessage, formatDate }: I18n): string {
  if (expiresAtMs !== null) {
    return formatMessage('paywall.pro.paidUntil', { date: formatDate(expiresAtMs) });
  }
  return formatMessage(source === 'lifetime' ? 'paywall.pro.noExpiry' : 'paywall.pro.billedByStore');
}

/** Offers no product: the store would charge for it in addition to a running subscription. */
export function CurrentPlan({ entitlement }: { entitlement: ProEntitlement }): ReactNode {
  const runtime = useRuntime();
  const i18n = useI18n();
  const { formatMessage } = i18n;
  const management = useMutation({
    mutationFn: () => runtime.platform.entitlementProvider.openSubscriptionManagement(entitlement.source),
    onSuccess: () => refreshEntitlement(runtime),
  });

  return (
    <>
      <ListGroup>
        <ListRow
          title={formatMessage(`paywall.${entitlement.source}.status`)}
          subtitle={describeBilling(entitlement, i18n)}
          trailing={<Badge tone="success" icon={Check} label={formatMessage('paywall.pro.active')} />}
        />
      </ListGroup>
      {management.isError && <CheckoutBanner failure="unreachable" />}
      {entitlement.source !== 'lifetime' && (
        <Button
          variant="secondary"
          label={formatMessage('paywall.pro.manage')}
          isLoading={management.isPending}
          onPress={() => management.mutate()}
        />
      )}
    </>
  );
}
