import type { ReactNode } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { SectionOverview, TileProps } from '@/features/command-centre/command-section';
import { defineAttentionSource } from '@/features/command-centre/overview/attention-source';
import { OverviewTile } from '@/features/command-centre/overview/overview-tile';
import { useI18n } from '@/i18n/use-i18n';

import { missingSubtitlesQuery } from './queries';

function SubtitlesTile({ section, service }: TileProps): ReactNode {
  const { formatMessage, formatNumber } = useI18n();
  const result = useServiceQuery(missingSubtitlesQuery, { service, parameters: {} });

  return (
    <OverviewTile
      section={section}
      result={result}
      getSummary={({ movieCount, episodeCount }) => ({
        value: formatNumber(movieCount + episodeCount),
        unit: formatMessage('subtitles.missingUnit', { count: movieCount + episodeCount }),
      })}
    />
  );
}

export const subtitlesOverview: SectionOverview = {
  Tile: SubtitlesTile,
  attentionSources: [defineAttentionSource({ query: missingSubtitlesQuery, listItems: () => [] })],
};
