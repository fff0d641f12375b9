import type { BlockingState } from '@media-control/services/model/dns-blocker';
import type { ReactNode } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { SectionOverview, TileProps } from '@/features/command-centre/command-section';
import { type AttentionItem, defineAttentionSource } from '@/features/command-centre/overview/attention-source';
import { OverviewTile, TILE_POLL_INTERVAL_MS } from '@/features/command-centre/overview/overview-tile';
import type { I18n } from '@/i18n/create-i18n';
import { useI18n } from '@/i18n/use-i18n';

import { describeBlockingState } from './describe-blocking-state';
import { blockingStateQuery, statsQuery } from './queries';
import { getBlockedFraction, getPeriod } from './query-figures';

function DnsTile({ section, service }: TileProps): ReactNode {
  const { formatMessage, formatPercent } = useI18n();
  const result = useServiceQuery(statsQuery, { service, parameters: {} }, { pollIntervalMs: TILE_POLL_INTERVAL_MS });

  return (
    <OverviewTile
      section={section}
      result={result}
      getSummary={(stats) => ({
        value: formatPercent(getBlockedFraction(stats)),
        unit: formatMessage('dns.tile.unit'),
        detail: formatMessage('dns.tile.detail', { count: stats.queryCount, ...getPeriod(stats) }),
        meter: { fraction: getBlockedFraction(stats) },
      })}
    />
  );
}

function listAttentionItems(state: BlockingState, i18n: I18n): AttentionItem[] {
  const { tone, title, detail } = describeBlockingState(state, i18n);
  return tone === 'success' ? [] : [{ id: 'blocking', tone, title, detail }];
}

export const dnsOverview: SectionOverview = {
  Tile: DnsTile,
  attentionSources: [defineAttentionSource({ query: blockingStateQuery, listItems: listAttentionItems })],
};
