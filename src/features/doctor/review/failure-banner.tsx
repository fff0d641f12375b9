import { ServiceError } from '@media-control/services/http/service-error';
import type { ReactNode } from 'react';

import { useService } from '@/connections/use-services';
import type { FixFailure } from '@/database/schema/findings';
import { describeServiceError } from '@/features/service-state/describe-service-error';
import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/components/feedback/banner';

export function FailureBanner({ failure: { serviceId, kind, reason } }: { failure: FixFailure }): ReactNode {
  const { formatMessage } = useI18n();
  const serviceName = useService(serviceId)?.name ?? '';
  const error = new ServiceError(kind, `A fix failed on service ${serviceId}`, { reason });
  const { icon, title, message } = describeServiceError(error, serviceName, formatMessage);
  return <Banner icon={icon} tone="danger" title={title} message={message} />;
}
