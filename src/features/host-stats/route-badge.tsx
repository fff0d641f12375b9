import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';

import { useConnectionSummary } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { describeRoute, STATUS_TONES } from '@/features/services/describe-connection';
import { useI18n } from '@/i18n/use-i18n';
import { Badge } from '@/ui/components/status/badge';

/** The address through which `service` is reached, with its latency, or else its status. */
export function RouteBadge({ service }: { service: Service }): ReactNode {
  const { formatMessage } = useI18n();
  const summary = useConnectionSummary(service.id);
  const status = summary?.status ?? 'unknown';

  return summary?.status === 'ok' ? (
    <Badge
      tone="success"
      icon={summary.activeRoute === 'local' ? Wifi : Globe}
      label={describeRoute(service, summary, formatMessage)}
    />
  ) : (
    <Badge tone={STATUS_TONES[status]} icon={CloudOff} label={formatMessage(`serviceForm.status.${status}`)} />
  );
}
