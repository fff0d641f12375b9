import type { DomainCount } from '@media-control/services/model/dns-blocker';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { ChartCard } from '@/ui/components/charts/chart-card';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';

const BAR_TONES = { blocked: 'accent', allowed: 'neutral' } as const;

interface TopDomainsProps {
  kind: keyof typeof BAR_TONES;
  domains: DomainCount[];
}

/** Unlike in a BarChart, each label has the full width, because domains are long. */
export function TopDomains({ kind, domains }: TopDomainsProps): ReactNode {
  const { formatMessage, formatNumber } = useI18n();
  const maxQueryCount = Math.max(1, ...domains.map(({ queryCount }) => queryCount));

  return (
    <ChartCard title={formatMessage(`dns.domains.${kind}`)}>
      {domains.length === 0 && <Text color="textSecondary">{formatMessage('dns.domains.empty')}</Text>}
      {domains.map(({ domain, queryCount }) => (
        <View key={domain} accessible style={styles.entry}>
          <View style={styles.labels}>
            <Text numberOfLines={1} ellipsizeMode="middle" style={styles.domain}>
              {domain}
            </Text>
            <Text variant="caption" color="textSecondary" isTabular>
              {formatNumber(queryCount)}
            </Text>
          </View>
          <View aria-hidden>
            <ProgressBar label={domain} progress={queryCount / maxQueryCount} tone={BAR_TONES[kind]} />
          </View>
        </View>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  entry: { gap: theme.spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: theme.spacing.md },
  domain: { flex: 1 },
}));
