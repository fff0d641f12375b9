import { getHostName } from '@media-control/services/http/service-url';
import { getServiceDefinition } from '@media-control/services/registry';

import type { ConnectionStatus, ConnectionSummary } from '@/connections/routing/connection-summary';
import type { Service } from '@/database/schema/services';
import { isOfflineError } from '@/features/service-state/banner-content';
import { describeServiceError } from '@/features/service-state/describe-service-error';
import type { FormatMessage } from '@/i18n/catalog';
import type { I18n } from '@/i18n/create-i18n';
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

/** "Last seen 2 hours ago". Undefined unless the service is offline and has answered before. */
export function describeLastContact(
  { error, lastOkAtMs }: ConnectionSummary,
  nowMs: number,
  i18n: I18n,
): string | undefined {
  return error && isOfflineError(error) && lastOkAtMs !== null
    ? i18n.formatMessage('serviceForm.lastSeen', { age: i18n.formatAge(lastOkAtMs, nowMs) })
    : undefined;
}
