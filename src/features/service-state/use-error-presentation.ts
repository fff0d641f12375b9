import type { ServiceError } from '@media-control/services/http/service-error';
import { useRouter } from 'expo-router';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useRuntime } from '@/connections/runtime-context';
import { confirmHomeNetwork } from '@/connections/service-actions';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';

import { describeServiceError, type ErrorDescription } from './describe-service-error';

interface ErrorPresentation extends ErrorDescription {
  action: { label: string; isLoading: boolean; onPress: () => void };
}

/** Describes a saved service's failure, with the button that performs its remedy. */
export function useErrorPresentation(service: Service, error: ServiceError): ErrorPresentation {
  const runtime = useRuntime();
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { isRefreshing, startRefresh } = useRefresh();
  const description = describeServiceError(error, service.name, formatMessage);

  function applyRemedy(): void {
    if (description.remedy === 'retry') {
      startRefresh();
    } else if (description.remedy === 'confirmNetwork') {
      void confirmHomeNetwork(runtime, service.profileId);
    } else {
      router.push(`/services/edit/${service.id}`);
    }
  }

  return {
    ...description,
    action: { label: formatMessage(`remedy.${description.remedy}`), isLoading: isRefreshing, onPress: applyRemedy },
  };
}
