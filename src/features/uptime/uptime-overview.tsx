import type { ReactNode } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { SectionOverview, TileProps } from '@/features/command-centre/command-section';
import { defineAttentionSource } from '@/features/command-centre/overview/attention-source';
import { OverviewTile } from '@/features/command-centre/overview/overview-tile';
import { useI18n } from '@/i18n/use-i18n';

import { listAttentionItems, summariseMonitors } from './describe-monitors';
import { MONITOR_POLL_INTERVAL_MS, monitorsQuery } from './queries';

function UptimeTile({ section, service }: TileProps): ReactNode {
  const i18n = useI18n();
  const result = useServiceQuery(
    monitorsQuery,
    { service, parameters: {} },
    { pollIntervalMs: MONITOR_POLL_INTERVAL_MS },
  );
  return (
    <OverviewTile section={section} result={result} getSummary={(monitors) => summariseMonitors(monitors, i18n)} />
  );
}

export const uptimeOverview: SectionOverview = {
  Tile: UptimeTile,
  attentionSources: [defineAttentionSource({ query: monitorsQuery, listItems: listAttentionItems })],
};
