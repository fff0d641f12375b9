import type { ServiceError } from '@media-control/services/http/service-error';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { describeServiceError } from '@/features/service-state/describe-service-error';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { DetailText } from '@/ui/components/detail-text';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Icon } from '@/ui/components/icon';
import { Card } from '@/ui/components/layout/card';
import { IconTile } from '@/ui/components/status/icon-tile';
import { KeyFigure } from '@/ui/components/status/key-figure';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { SegmentBar } from '@/ui/components/status/segment-bar';
import { Text } from '@/ui/components/text';
import { type Tone, toneColorNames } from '@/ui/theme/themes';

import { type CommandSection, getSectionHref } from '../command-section';

export const TILE_POLL_INTERVAL_MS = 10_000;

export interface TileSummary {
  /** The large figure: "18". */
  value: string;
  /** Follows the figure: "of 20 running". */
  unit: string;
  /** Follows the service's name: "3 updates". */
  detail?: string;
  /** A bar, or one segment for each item. */
  meter?: { fraction: number; tone?: Tone } | { segments: Tone[] };
}

interface OverviewTileProps<Data> {
  section: CommandSection;
  result: ServiceResult<Data>;
  getSummary: (data: Data) => TileSummary;
}

/** One service's key figure for one capability. It opens the capability's screen on that service. */
export function OverviewTile<Data>({ section, result, getSummary }: OverviewTileProps<Data>): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { service, data, error, isLoading } = result;

  return (
    <Pressable style={styles.tile} onPress={() => router.push(getSectionHref({ section, service }))}>
      <Card isPadded={false} style={styles.card}>
        <View style={styles.header}>
          <Icon icon={section.icon} size={18} color={error ? 'textSecondary' : 'accent'} />
          <Text variant="label" style={styles.title}>
            {formatMessage(section.tileTitleId ?? section.titleId)}
          </Text>
        </View>
        {isLoading && <TileSkeleton />}
        {data !== undefined && (
          <TileFigure summary={getSummary(data)} serviceName={service.name} isStale={Boolean(error)} />
        )}
        {data === undefined && error && <TileFailure error={error} serviceName={service.name} />}
      </Card>
    </Pressable>
  );
}

interface TileFigureProps {
  summary: TileSummary;
  serviceName: string;
  isStale: boolean;
}

function TileFigure({ summary: { value, unit, detail, meter }, serviceName, isStale }: TileFigureProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <View style={styles.body}>
      <KeyFigure value={value} unit={unit} color={isStale ? 'textSecondary' : 'text'} />
      <DetailText details={[serviceName, isStale ? formatMessage('command.tile.stale') : detail]} numberOfLines={3} />
      {meter && (
        <View aria-hidden style={[styles.meter, isStale && styles.stale]}>
          {'segments' in meter ? (
            <SegmentBar tones={meter.segments} />
          ) : (
            <ProgressBar label={unit} progress={meter.fraction} tone={meter.tone} />
          )}
        </View>
      )}
    </View>
  );
}

function TileFailure({ error, serviceName }: { error: ServiceError; serviceName: string }): ReactNode {
  const { formatMessage } = useI18n();
  const { icon, title, tone } = describeServiceError(error, serviceName, formatMessage);

  return (
    <View style={styles.failure}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="caption" color={toneColorNames[tone]}>
        {title}
      </Text>
    </View>
  );
}

function TileSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="55%" height={26} radius="thumbnail" />
      <SkeletonBlock width="80%" height={10} />
      <SkeletonBlock height={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: { flexGrow: 1, borderRadius: theme.radii.card },
  card: { flexGrow: 1, gap: theme.spacing.md, minHeight: 126, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  title: { flex: 1 },
  body: { flexGrow: 1 },
  meter: { marginTop: 'auto', paddingTop: 10 },
  failure: { alignItems: 'flex-start', gap: theme.spacing.sm },
  stale: { opacity: theme.opacities.disabled },
  skeleton: { gap: theme.spacing.md, paddingTop: theme.spacing.xxs },
}));
