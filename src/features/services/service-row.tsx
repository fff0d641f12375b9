import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useConnectionSummary } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { getHostKeyQuery } from '@/features/terminal/host-key-query';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import { useNowMs } from '@/ui/use-now-ms';

import { describeLastContact, describeRoute, STATUS_TONES } from './describe-connection';
import { ServiceLogo } from './service-logo';

/** A saved service with its live status, route and latency. */
export function ServiceRow({ service, onPress }: { service: Service; onPress?: () => void }): ReactNode {
  const i18n = useI18n();
  const nowMs = useNowMs();
  const summary = useConnectionSummary(service.id);
  const status = summary?.status ?? 'unknown';
  // The address probe does not see the host key, so its status alone would call a blocked server connected.
  const hasHostKeyChanged = Boolean(useQuery(getHostKeyQuery(useRuntime().database, service)).data?.changedKey);
  const isBlocked = hasHostKeyChanged || summary?.error?.details.reason === 'certificateChanged';
  const connectionText =
    summary && (describeLastContact(summary, nowMs, i18n) ?? describeRoute(service, summary, i18n.formatMessage));

  return (
    <ListRow
      leading={<ServiceLogo type={service.type} />}
      title={service.name}
      subtitle={hasHostKeyChanged ? i18n.formatMessage('hostKey.changed.title') : connectionText}
      trailing={
        isBlocked ? (
          <Badge tone="danger" label={i18n.formatMessage('serviceForm.status.blocked')} />
        ) : (
          <Badge tone={STATUS_TONES[status]} label={i18n.formatMessage(`serviceForm.status.${status}`)} />
        )
      }
      onPress={onPress}
    />
  );
}
