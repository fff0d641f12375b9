import type { MediaRequest, NewRequest } from '@media-control/services/model/request-manager';

import { type ServiceMutation, useServiceMutation } from '@/connections/use-service-mutation';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';

import { findTargetMismatch, type RequestContext } from './request-plan';

/** Sends a request, and reports in a toast what the request manager made of it. */
export function useCreateRequest(
  service: Service,
  { title, targets }: RequestContext,
): ServiceMutation<NewRequest, MediaRequest> {
  const { formatMessage } = useI18n();

  function showOutcome(storedRequest: MediaRequest, sentRequest: NewRequest): void {
    const { status } = storedRequest;
    const message = formatMessage('requestSheet.requested.status', { status, service: service.name });
    const mismatch = findTargetMismatch(targets, sentRequest, storedRequest);

    if (mismatch) {
      const actual = mismatch.actual?.name ?? formatMessage('requestSheet.otherServer');
      const values = { service: service.name, expected: mismatch.expected.name, actual };
      showToast({ kind: 'warning', title: formatMessage('requestSheet.targetIgnored', values), message });
    } else {
      const kind = status === 'failed' || status === 'declined' ? 'warning' : 'success';
      showToast({ kind, title: formatMessage('requestSheet.requested', { title: title.name }), message });
    }
  }

  return useServiceMutation({
    serviceId: service.id,
    capability: 'requestManager',
    isAllowedForMembers: true,
    write: (manager, request: NewRequest) => manager.createRequest(request),
    onSuccess: showOutcome,
  });
}
