import type { ReactNode } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import { TRACKED_SESSION_POLL_INTERVAL_MS, trackedSessionsQuery } from '@/connections/queries/watch-tracker-queries';
import type { SectionOverview, TileProps } from '@/features/command-centre/command-section';
import { defineAttentionSource } from '@/features/command-centre/overview/attention-source';
import { OverviewTile } from '@/features/command-centre/overview/overview-tile';
import { useI18n } from '@/i18n/use-i18n';

function WatchHistoryTile({ section, service }: TileProps): ReactNode {
  const { formatMessage, formatNumber } = useI18n();
  const result = useServiceQuery(
    trackedSessionsQuery,
    { service, parameters: {} },
    { pollIntervalMs: TRACKED_SESSION_POLL_INTERVAL_MS },
  );

  return (
    <OverviewTile
      section={section}
      result={result}
      getSummary={({ length: count }) => ({
        value: formatNumber(count),
        unit: formatMessage('watchHistory.streamUnit', { count }),
      })}
    />
  );
}

export const watchHistoryOverview: SectionOverview = {
  Tile: WatchHistoryTile,
  attentionSources: [defineAttentionSource({ query: trackedSessionsQuery, listItems: () => [] })],
};
