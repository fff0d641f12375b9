import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import { viewerTotalsQuery } from '@/connections/queries/watch-tracker-queries';
import type { Service } from '@/database/schema/services';
import { formatWatchTime } from '@/features/stats/cards/format-watch-time';
import { useI18n } from '@/i18n/use-i18n';
import { BarChart } from '@/ui/components/charts/bar-chart';
import { ChartCard } from '@/ui/components/charts/chart-card';

const DAY_COUNT = 30;

/** The media server has counted the same plays, so these totals are never added to its figures. */
export function ViewerTotalsCard({ service }: { service: Service }): ReactNode {
  const { formatMessage } = useI18n();
  const { data: totals = [] } = useServiceQuery(viewerTotalsQuery, { service, parameters: { dayCount: DAY_COUNT } });
  const bars = totals.map(({ viewerName, durationSec }) => ({
    label: viewerName,
    value: durationSec,
    valueLabel: formatWatchTime(durationSec / secondsInMinute, formatMessage),
  }));

  return (
    bars.length > 0 && (
      <ChartCard
        title={formatMessage('watchHistory.topViewers')}
        detail={formatMessage('watchHistory.period', { count: DAY_COUNT })}
      >
        <BarChart bars={bars} />
      </ChartCard>
    )
  );
}
