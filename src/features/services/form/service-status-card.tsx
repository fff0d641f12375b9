import { getServiceDefinition } from '@media-control/services/registry';
import type { ReactNode } from 'react';

import type { ConnectionStatus, ConnectionSummary } from '@/connections/routing/connection-summary';
import type { Service } from '@/database/schema/services';
import { describeServiceError } from '@/features/service-state/describe-service-error';
import type { FormatMessage } from '@/i18n/catalog';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import type { Tone } from '@/ui/theme/themes';

import { ServiceLogo } from '../service-logo';

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  unknown: 'neutral',
  ok: 'success',
  unreachable: 'warning',
  unauthorised: 'danger',
};

function describeRoute(
  service: Service,
  { error, activeRoute, latencyMs }: ConnectionSummary,
  formatMessage: FormatMessage,
): string {
  if (error) {
    return describeServiceError(error, service.name, formatMessage).title;
  }
  if (activeRoute === 'none') {
    return getServiceDefinition(service.type).displayName;
  }
  return joinDetails([
    formatMessage(`serviceForm.address.${activeRoute}`),
    latencyMs === undefined ? undefined : formatMessage('serviceTest.latency', { latencyMs }),
  ]);
}

/** The live status of the service as it is saved, whatever the form's values are. */
export function ServiceStatusCard({ service, summary }: { service: Service; summary: ConnectionSummary }): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <Card role="status" isPadded={false}>
      <ListRow
        leading={<ServiceLogo type={service.type} />}
        title={service.name}
        subtitle={describeRoute(service, summary, formatMessage)}
        trailing={
          <Badge tone={STATUS_TONES[summary.status]} label={formatMessage(`serviceForm.status.${summary.status}`)} />
        }
      />
    </Card>
  );
}
