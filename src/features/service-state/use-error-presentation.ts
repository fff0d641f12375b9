import { ServiceError } from '@media-control/services/http/service-error';
import { useRouter } from 'expo-router';

import { isCompanion } from '@/connections/companion-service';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useRuntime } from '@/connections/runtime-context';
import { confirmHomeNetwork } from '@/connections/service-actions';
import { useRole } from '@/connections/use-role';
import type { Service } from '@/database/schema/services';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';

import { describeServiceError, type ErrorDescription } from './describe-service-error';
import { adaptRemedyToRole, getRemedyHref } from './remedies';

interface ErrorPresentation extends ErrorDescription {
  action: { label: string; isLoading: boolean; onPress: () => void };
}

/** A connection stores only that the credential was refused. For a companion, that always means a revocation. */
function refineRefusal(service: Service, error: ServiceError): ServiceError {
  return error.kind === 'unauthorised' && isCompanion(service)
    ? new ServiceError(error.kind, error.message, { reason: 'deviceRevoked' })
    : error;
}

/** Describes a saved service's failure, with the button that performs its remedy. */
export function useErrorPresentation(service: Service, error: ServiceError): ErrorPresentation {
  const runtime = useRuntime();
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { isRefreshing, startRefresh } = useRefresh();
  const showStorageError = useShowStorageError();
  const role = useRole();
  const ownerDescription = describeServiceError(refineRefusal(service, error), service.name, formatMessage);
  const description = adaptRemedyToRole(ownerDescription, role, service, formatMessage);

  function applyRemedy(): void {
    if (description.remedy === 'retry') {
      startRefresh();
    } else if (description.remedy === 'confirmNetwork') {
      confirmHomeNetwork(runtime, service.profileId).catch(showStorageError);
    } else {
      router.push(getRemedyHref(description.remedy, service));
    }
  }

  return {
    ...description,
    action: { label: formatMessage(`remedy.${description.remedy}`), isLoading: isRefreshing, onPress: applyRemedy },
  };
}
