import type { Pool, PoolUsage } from '@media-control/services/model/storage-host';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { Badge } from '@/ui/components/status/badge';
import { KeyFigure } from '@/ui/components/status/key-figure';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';

import {
  describeFreeSpace,
  describeUsedFraction,
  getUsageTone,
  getUsedFraction,
  HEALTH_TONES,
} from './describe-storage';

export function PoolCard({ pool }: { pool: Pool }): ReactNode {
  const { formatMessage, formatPercent } = useI18n();
  const { name, hostName, layout, health, usage, scan } = pool;

  return (
    <Card accessible style={styles.card}>
      <View style={styles.line}>
        <View style={styles.titles}>
          <Text variant="headline">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([layout, hostName])}
          </Text>
        </View>
        <Badge tone={HEALTH_TONES[health]} label={formatMessage(`storage.health.${health}`)} />
      </View>
      {usage && <UsageFigure usage={usage} />}
      {scan && (
        <Text variant="captionStrong" color="accent" isTabular>
          {joinDetails([formatMessage(`storage.scan.${scan.kind}`), formatPercent(scan.progress)])}
        </Text>
      )}
      {(health === 'degraded' || health === 'failed') && scan?.kind !== 'rebuild' && (
        <Text variant="caption">{formatMessage('storage.poolAdvice')}</Text>
      )}
    </Card>
  );
}

function UsageFigure({ usage }: { usage: PoolUsage }): ReactNode {
  const i18n = useI18n();
  const usedFraction = describeUsedFraction(usage, i18n);

  return (
    <>
      <KeyFigure {...describeFreeSpace(usage, i18n)} />
      <View aria-hidden>
        <ProgressBar label={usedFraction} progress={getUsedFraction(usage)} tone={getUsageTone(usage)} height={8} />
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary">
          {i18n.formatByteProgress(usage.usedBytes, usage.totalBytes)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {usedFraction}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
  },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: theme.spacing.sm },
}));
