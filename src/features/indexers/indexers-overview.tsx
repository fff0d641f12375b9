import type { ReactNode } from 'react';

import { indexersQuery } from '@/connections/queries/indexer-manager-queries';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { SectionOverview, TileProps } from '@/features/command-centre/command-section';
import { defineAttentionSource } from '@/features/command-centre/overview/attention-source';
import { OverviewTile } from '@/features/command-centre/overview/overview-tile';
import { useI18n } from '@/i18n/use-i18n';

import { listAttentionItems, summariseIndexers } from './describe-indexers';

function IndexersTile({ section, service }: TileProps): ReactNode {
  const i18n = useI18n();
  const result = useServiceQuery(indexersQuery, { service, parameters: {} });
  return (
    <OverviewTile section={section} result={result} getSummary={(indexers) => summariseIndexers(indexers, i18n)} />
  );
}

export const indexersOverview: SectionOverview = {
  Tile: IndexersTile,
  attentionSources: [defineAttentionSource({ query: indexersQuery, listItems: listAttentionItems })],
};
