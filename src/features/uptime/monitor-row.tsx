import type { Monitor, MonitorStatus } from '@media-control/services/model/uptime-monitor';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import type { IconComponent } from '@/ui/components/icon';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';

import { describeCertificateExpiry, STATUS_TONES } from './describe-monitors';

const STATUS_ICONS: Record<MonitorStatus, IconComponent> = {
  up: Check,
  down: X,
  pending: RotateCw,
  maintenance: Wrench,
  unknown: Minus,
};

export function MonitorRow({ monitor }: { monitor: Monitor }): ReactNode {
  const i18n = useI18n();
  const { formatMessage, formatNumber } = i18n;
  const { name, status, host, responseTimeMs, uptimeFraction } = monitor;

  return (
    <ListRow
      leading={<IconTile icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />}
      title={name}
      subtitle={joinDetails([
        formatMessage(`uptime.status.${status}`),
        describeCertificateExpiry(monitor, i18n) ?? host,
      ])}
      trailing={
        <View>
          {responseTimeMs !== undefined && (
            <Text variant="bodyMedium" align="right" isTabular>
              {formatMessage('serviceTest.latency', { latencyMs: Math.round(responseTimeMs) })}
            </Text>
          )}
          {uptimeFraction !== undefined && (
            <Text variant="caption" color="textSecondary" align="right" isTabular>
              {formatNumber(uptimeFraction, { style: 'percent', maximumFractionDigits: 2 })}
            </Text>
          )}
        </View>
      }
    />
  );
}
