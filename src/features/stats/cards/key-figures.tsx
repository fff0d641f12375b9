import { compact } from 'es-toolkit/array/compact';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';

import type { TitleCounts } from '@/database/repositories/title-count-repository';
import { useI18n } from '@/i18n/use-i18n';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Card } from '@/ui/components/layout/card';
import { Grid } from '@/ui/components/layout/grid';
import { StatGroup } from '@/ui/components/layout/stat-group';

import type { TasteProfile } from '../figures/taste-profile';
import type { StatsPart } from '../use-stats';
import { formatWatchTime } from './format-watch-time';

const FIGURE_COUNT = 3;

interface KeyFiguresProps {
  library: StatsPart<TitleCounts>;
  taste: StatsPart<TasteProfile>;
}

/** Leaves out a figure that is unknown, which a zero would misstate. */
export function KeyFigures({ library, taste }: KeyFiguresProps): ReactNode {
  const { formatMessage, formatNumber } = useI18n();
  const { movieCount, seriesCount } = library.figures;
  const hasLibrary = library.state.kind === 'loaded';
  const watchTime = formatWatchTime(taste.figures.totalMinutes, formatMessage);

  const stats = compact([
    hasLibrary && { label: formatMessage('stats.movieCount', { count: movieCount }), value: formatNumber(movieCount) },
    hasLibrary && {
      label: formatMessage('stats.seriesCount', { count: seriesCount }),
      value: formatNumber(seriesCount),
    },
    taste.state.kind === 'loaded' && { label: formatMessage('stats.watched'), value: watchTime },
  ]);

  return stats.length > 0 ? (
    <StatGroup stats={stats} />
  ) : (
    <Card>
      <Skeleton>
        <Grid columnCount={FIGURE_COUNT}>
          {range(FIGURE_COUNT).map((index) => (
            <SkeletonBlock key={index} width={52} height={35} radius="thumbnail" />
          ))}
        </Grid>
      </Skeleton>
    </Card>
  );
}
