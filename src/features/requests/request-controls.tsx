import type { MediaRequest } from '@media-control/services/model/request-manager';
import type { ReactNode } from 'react';

import { useService } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';

import { RequestButtons } from './request-buttons';
import { useRequestActions } from './use-request-actions';

/** Approve and Decline, or else Cancel, for a pending or failed request. Renders nothing without the permission. */
export function RequestControls({ request }: { request: MediaRequest }): ReactNode {
  const service = useService(request.serviceId);
  const isUnresolved = request.status === 'pending' || request.status === 'failed';
  return service && isUnresolved && <ServiceRequestControls service={service} request={request} />;
}

function ServiceRequestControls({ service, request }: { service: Service; request: MediaRequest }): ReactNode {
  return <RequestButtons actions={useRequestActions(service, request)} />;
}
