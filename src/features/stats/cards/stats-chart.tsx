import type { ReactNode } from 'react';

import type { FeedState } from '@/features/service-state/feed-state';
import { BarChart } from '@/ui/components/charts/bar-chart';
import { ChartCard } from '@/ui/components/charts/chart-card';
import { ColumnChart } from '@/ui/components/charts/column-chart';

import type { ChartContent } from './chart-contents';
import { ChartSkeleton } from './chart-skeleton';

/** Renders nothing for a chart that has no data. */
export function StatsChart({ content, state }: { content: ChartContent; state: FeedState }): ReactNode {
  const { kind, bars, ...cardProps } = content;

  if (state.kind === 'loading') {
    return (
      <ChartCard {...cardProps}>
        <ChartSkeleton kind={kind} />
      </ChartCard>
    );
  }
  if (bars.length === 0) {
    return null;
  }
  return (
    <ChartCard {...cardProps}>{kind === 'ranking' ? <BarChart bars={bars} /> : <ColumnChart bars={bars} />}</ChartCard>
  );
}
