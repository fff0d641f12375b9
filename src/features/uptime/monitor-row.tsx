import type { Monitor, MonitorStatus } from '@media-control/services/model/uptime-monitor';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import type { IconComponent } from '@/ui/components/icon';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';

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
  const isNarrow = useIsNarrow();
  const { formatMessage, formatNumber } = i18n;
  const { name, status, host, responseTimeMs, uptimeFraction } = monitor;
  const certificateExpiry = describeCertificateExpiry(monitor, i18n);
  const statusLabel = formatMessage(`uptime.status.${status}`);
  const detail = certificateExpiry ?? host;
  const captionColor = certificateExpiry ? 'warning' : 'textSecondary';

  return (
    <View accessible style={styles.row}>
      <IconTile icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />
      <View style={styles.fill}>
        <View style={styles.columns}>
          <View style={styles.fill}>
            <Text variant="headline">{name}</Text>
            <Text variant="caption" color={captionColor}>
              {isNarrow ? statusLabel : joinDetails([statusLabel, detail])}
            </Text>
          </View>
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
        </View>
        {isNarrow && detail !== undefined && (
          <Text variant="caption" color={captionColor}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  fill: { flex: 1 },
}));
