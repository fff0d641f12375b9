import { getServiceDefinition } from '@media-control/services/registry';
import type { ReactNode } from 'react';

import type { ConnectionStatus, ConnectionSummary } from '@/connections/routing/connection-summary';
import { useConnectionSummary } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { describeServiceError } from '@/features/service-state/describe-service-error';
import type { FormatMessage } from '@/i18n/catalog';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import type { Tone } from '@/ui/theme/themes';

import { ServiceLogo } from './service-logo';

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
