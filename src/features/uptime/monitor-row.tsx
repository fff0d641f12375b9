import type { Monitor, MonitorStatus } from '@media-control/services/model/uptime-monitor';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { DetailText } from '@/ui/components/detail-text';
import type { IconComponent } from '@/ui/components/icon';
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
  const certificateExpiry = describeCertificateExpiry(monitor, i18n);

  return (
    <View accessible style={styles.row}>
      <IconTile icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />
      <View style={styles.titles}>
        <Text variant="headline">{name}</Text>
        <DetailText
          details={[formatMessage(`uptime.status.${status}`), certificateExpiry ?? host]}
          color={certificateExpiry ? 'warning' : 'textSecondary'}
        />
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
  titles: { flex: 1 },
}));
