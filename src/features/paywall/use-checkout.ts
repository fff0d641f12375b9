import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { useRouter } from 'expo-router';

import { saveEntitlement } from '@/connections/entitlement';
import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import type { EntitlementProvider, ProductKind, PurchaseResult } from '@/platform/entitlement/entitlement-provider';
import { showToast } from '@/ui/components/feedback/show-toast';

type CheckoutAction = ProductKind | 'restore';
type CheckoutResult = PurchaseResult | { status: 'nothingToRestore' };

export type CheckoutFailure = Exclude<CheckoutResult['status'], 'purchased'> | 'unreachable';

export interface Checkout {
  runningAction?: CheckoutAction;
  /** Why the last action did not unlock Pro. */
  failure?: CheckoutFailure;
  startAction: (action: CheckoutAction) => void;
}

async function runAction(provider: EntitlementProvider, action: CheckoutAction): Promise<CheckoutResult> {
  if (action !== 'restore') {
    return provider.purchase(action);
  }
  const entitlement = await provider.restore();
  return entitlement.tier === 'pro' ? { status: 'purchased', entitlement } : { status: 'nothingToRestore' };
}

/** Buys or restores Pro, then closes the screen. */
export function useCheckout(): Checkout {
  const runtime = useRuntime();
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { mutate, data, variables, isPending, isError } = useMutation({
    mutationFn: (action: CheckoutAction) => runAction(runtime.platform.entitlementProvider, action),
    async onSuccess(result) {
      if (result.status === 'purchased') {
        // Pro applies even if the cache cannot be written, and the next launch asks the store again.
        await saveEntitlement(runtime, result.entitlement).catch(noop);
      }
    },
  });

  function closeIfPurchased({ status }: CheckoutResult): void {
    if (status === 'purchased') {
      router.back();
      showToast({ kind: 'success', title: formatMessage('paywall.unlocked') });
    }
  }

  const status = isError ? 'unreachable' : data?.status;
  return {
    runningAction: isPending ? variables : undefined,
    failure: status === 'purchased' ? undefined : status,
    // A callback of `mutate` does not run after unmounting, so a late answer cannot close another screen.
    startAction: (action) => mutate(action, { onSuccess: closeIfPurchased }),
  };
}
