import { getHostName } from '@media-control/services/http/service-url';
import { getServiceDefinition } from '@media-control/services/registry';

import type { ConnectionStatus, ConnectionSummary } from '@/connections/routing/connection-summary';
import type { Service } from '@/database/schema/services';
import { describeServiceError } from '@/features/service-state/describe-service-error';
import type { FormatMessage } from '@/i18n/catalog';
import { joinDetails } from '@/i18n/join-details';
import type { Tone } from '@/ui/theme/themes';

export const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  unknown: 'neutral',
  ok: 'success',
  unreachable: 'warning',
  unauthorised: 'danger',
};

export function describeRoute(
  service: Service,
  { error, activeRoute, latencyMs }: ConnectionSummary,
  formatMessage: FormatMessage,
): string {
  if (error) {
    return describeServiceError(error, service.name, formatMessage).title;
  }
  const { displayName, fixedUrl } = getServiceDefinition(service.type);
  if (activeRoute === 'none') {
    return displayName;
  }
  return joinDetails([
    fixedUrl ? getHostName(fixedUrl) : formatMessage(`serviceForm.address.${activeRoute}`),
    latencyMs === undefined ? undefined : formatMessage('serviceTest.latency', { latencyMs }),
  ]);
}
