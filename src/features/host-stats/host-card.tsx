import { range } from 'es-toolkit/math/range';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { getSectionHref, type TileProps } from '@/features/command-centre/command-section';
import { useI18n } from '@/i18n/use-i18n';
import { Sparkline } from '@/ui/components/charts/sparkline';
import { Pressable } from '@/ui/components/controls/pressable';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Card } from '@/ui/components/layout/card';
import { Grid } from '@/ui/components/layout/grid';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { Text } from '@/ui/components/text';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { describeHost } from './describe-host';
import { listHostCharts } from './host-charts';
import { listReadings, type SampledHost } from './host-samples';
import { HostTile } from './host-stats-overview';
import { HOST_POLL_INTERVAL_MS, hostsQuery } from './queries';
import { RouteBadge } from './route-badge';
import { useHostSamples } from './use-host-samples';

const SPARKLINE_POINT_COUNT = 40;
const MIN_TREND_WIDTH = 84;

/** The Overview's large tile: the first host of `service`, with its live trends. */
export function HostCard({ section, service }: TileProps): ReactNode {
  const router = useRouter();
  const i18n = useI18n();
  const { data: hosts, isLoading } = useServiceQuery(
    hostsQuery,
    { service, parameters: {} },
    { pollIntervalMs: HOST_POLL_INTERVAL_MS },
  );
  const host = hosts?.[0];

  if (!host) {
    return isLoading ? (
      <HostCardSkeleton />
    ) : (
      <View>
        <HostTile section={section} service={service} />
      </View>
    );
  }
  return (
    <Pressable style={styles.pressable} onPress={() => router.push(getSectionHref({ section, service }))}>
      <Card style={styles.content}>
        <View>
          <View style={styles.header}>
            <Text variant="headline" style={styles.name}>
              {host.name}
            </Text>
            <RouteBadge service={service} />
          </View>
          <Text variant="caption" color="textSecondary" isTabular>
            {describeHost(host, i18n) || service.name}
          </Text>
        </View>
        <HostTrends service={service} host={host} />
      </Card>
    </Pressable>
  );
}

function HostTrends({ service, host }: { service: Service; host: SampledHost }): ReactNode {
  const i18n = useI18n();
  const isWide = useIsWide();
  const maxColumnCount = useColumnCount(MIN_TREND_WIDTH);
  const samples = useHostSamples(service, host);
  const charts = listHostCharts(samples).slice(0, isWide ? 4 : 3);

  return (
    charts.length > 0 && (
      <Grid columnCount={Math.min(charts.length, maxColumnCount)}>
        {charts.map(({ titleId, series: [{ metric }], minAxisMax, formatValue }) => {
          const values = listReadings(samples, metric).map(({ value }) => value);
          return (
            <View key={metric}>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {i18n.formatMessage(titleId)}
              </Text>
              <Text variant="heading" isTabular numberOfLines={1} adjustsFontSizeToFit style={styles.figure}>
                {formatValue(values.at(-1) ?? 0, i18n)}
              </Text>
              <Sparkline values={values.slice(-SPARKLINE_POINT_COUNT)} height={isWide ? 56 : 34} axisMax={minAxisMax} />
            </View>
          );
        })}
      </Grid>
    )
  );
}

function HostCardSkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton style={styles.content}>
        <SkeletonBlock width="25%" height={16} />
        <SkeletonBlock width="50%" height={10} />
        <Grid columnCount={3}>
          {range(3).map((index) => (
            <SkeletonBlock key={index} height={82} radius="poster" />
          ))}
        </Grid>
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  pressable: { borderRadius: theme.radii.card },
  content: { gap: theme.spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  figure: { marginBottom: theme.spacing.xs },
}));
