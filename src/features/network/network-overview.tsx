import type { NetworkDevice } from '@media-control/services/model/network-controller';
import type { ReactNode } from 'react';

import type { SectionOverview, TileProps } from '@/features/command-centre/command-section';
import { defineAttentionSource } from '@/features/command-centre/overview/attention-source';
import { OverviewTile, type TileSummary } from '@/features/command-centre/overview/overview-tile';
import { useI18n } from '@/i18n/use-i18n';

import { listAttentionItems } from './attention-items';
import { countDevices } from './device-filters';
import { devicesQuery, useDevices } from './queries';

function NetworkTile({ section, service }: TileProps): ReactNode {
  const { formatMessage, formatNumber } = useI18n();
  const result = useDevices(service);

  function getSummary(devices: NetworkDevice[]): TileSummary {
    const { count, onlineCount } = countDevices(devices);
    return {
      value: formatNumber(onlineCount),
      unit: formatMessage('network.tile.unit'),
      detail: formatMessage('network.tile.detail', { count }),
      meter: { fraction: count > 0 ? onlineCount / count : 0, tone: 'success' },
    };
  }

  return <OverviewTile section={section} result={result} getSummary={getSummary} />;
}

export const networkOverview: SectionOverview = {
  Tile: NetworkTile,
  attentionSources: [
    defineAttentionSource({
      query: devicesQuery,
      listItems: (devices, i18n) => listAttentionItems(devices, i18n, Date.now()),
    }),
  ],
};
