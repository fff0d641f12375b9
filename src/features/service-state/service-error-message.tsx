import type { ServiceError } from '@media-control/services/http/service-error';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { StateMessage, type StateMessageProps } from '@/ui/components/feedback/state-message';

import { useErrorPresentation } from './use-error-presentation';

interface ServiceErrorMessageProps extends Pick<StateMessageProps, 'layout'> {
  service: Service;
  error: ServiceError;
}

/** Takes the place of content that could not be loaded. */
export function ServiceErrorMessage({ service, error, layout }: ServiceErrorMessageProps): ReactNode {
  const { icon, tone, title, message, action } = useErrorPresentation(service, error);
  return <StateMessage layout={layout} icon={icon} tone={tone} title={title} message={message} action={action} />;
}
