import { toServiceError } from '@media-control/services/http/service-error';
import { useRouter } from 'expo-router';

import { WriteBlockedError } from '@/connections/write-gate';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';

import { describeServiceError } from './describe-service-error';

/** Returns a function that reports a failed or blocked write in a toast. */
export function useShowWriteError(): (service: Service, error: unknown) => void {
  const router = useRouter();
  const { formatMessage } = useI18n();

  return (service, error) => {
    if (error instanceof WriteBlockedError) {
      const paywallAction = {
        label: formatMessage('writeBlock.renew'),
        onPress: () => router.push({ pathname: '/paywall', params: { feature: 'services' } }),
      };
      showToast({
        kind: 'warning',
        title: formatMessage(`writeBlock.${error.writeBlock}`, { service: service.name }),
        action: error.writeBlock === 'subscriptionLapsed' ? paywallAction : undefined,
      });
      return;
    }
    const { title, message } = describeServiceError(toServiceError(error), service.name, formatMessage);
    showToast({ kind: 'error', title, message });
  };
}
