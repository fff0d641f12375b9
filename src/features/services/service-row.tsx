import type { ReactNode } from 'react';

import { useConnectionSummary } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';

import { describeRoute, STATUS_TONES } from './describe-connection';
import { ServiceLogo } from './service-logo';

/** A saved service with its live status, route and latency. */
export function ServiceRow({ service, onPress }: { service: Service; onPress?: () => void }): ReactNode {
  const { formatMessage } = useI18n();
  const summary = useConnectionSummary(service.id);
  const status = summary?.status ?? 'unknown';

  return (
    <ListRow
      leading={<ServiceLogo type={service.type} />}
      title={service.name}
      subtitle={summary && describeRoute(service, summary, formatMessage)}
      trailing={<Badge tone={STATUS_TONES[status]} label={formatMessage(`serviceForm.status.${status}`)} />}
      onPress={onPress}
    />
  );
}
