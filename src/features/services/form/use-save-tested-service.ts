import { getServiceDefinition, type ServiceType } from '@media-control/services/registry';
import { type Href, useRouter } from 'expo-router';

import { ROUTES } from '@/connections/routing/connection-state';
import { useRuntime } from '@/connections/runtime-context';
import { saveService } from '@/connections/service-actions';
import type { Service } from '@/database/schema/services';
import type { MessageId } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';

import {
  createDraftFromReport,
  hasPassedAddress,
  isCredentialRefused,
  type TestReport,
} from '../connection-test/test-report';
import type { CloseForm } from './use-close-form';
import { useLeaveSamplePrompt } from './use-leave-sample-prompt';
import { useNetworkNamePrompt } from './use-network-name-prompt';

function getFirstDestination(type: ServiceType): Href {
  return getServiceDefinition(type).capabilities.includes('downloadClient') ? '/downloads' : '/';
}

function getFailureMessageId(report: TestReport): MessageId {
  if (isCredentialRefused(report)) {
    return 'serviceForm.checkSignIn';
  }
  return getServiceDefinition(report.settings.type).fixedUrl
    ? 'serviceForm.checkInternet'
    : 'serviceForm.checkAddresses';
}

/** Returns a function that stores a service if its test passed, asks the questions that this raises, and leaves the form. */
export function useSaveTestedService(
  editedService: Service | undefined,
  closeForm: CloseForm,
): (name: string, report: TestReport) => Promise<void> {
  const runtime = useRuntime();
  const router = useRouter();
  const { formatMessage } = useI18n();
  const promptForNetworkName = useNetworkNamePrompt();
  const offerToLeaveSampleMode = useLeaveSamplePrompt();

  function showSavedToast(serviceName: string, { results }: TestReport): void {
    const failedRoute = ROUTES.find((route) => results[route]?.status === 'failed');
    const address = failedRoute && formatMessage(`serviceForm.address.${failedRoute}`);
    showToast({
      kind: failedRoute ? 'warning' : 'success',
      title: formatMessage('serviceForm.saved', { service: serviceName }),
      message: address && formatMessage('serviceForm.savedWithFailure', { address }),
    });
  }

  return async (name, report) => {
    if (!hasPassedAddress(report)) {
      const messageId = getFailureMessageId(report);
      showToast({ kind: 'error', title: formatMessage('serviceForm.saveFailed'), message: formatMessage(messageId) });
      return;
    }

    const draft = createDraftFromReport(name, report);
    const { activeProfile, services } = runtime.store.getState();
    await promptForNetworkName(draft.addresses.local);
    if ((await saveService(runtime, draft, editedService)) === 'limitReached') {
      router.push('/paywall?feature=services');
      return;
    }

    const hasLeftSampleMode = activeProfile?.isSample === true && (await offerToLeaveSampleMode(draft.name));
    closeForm(services.length === 0 || hasLeftSampleMode ? getFirstDestination(draft.type) : undefined);
    showSavedToast(name, report);
  };
}
