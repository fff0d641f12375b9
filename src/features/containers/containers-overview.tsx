import type { ContainerInventory } from '@media-control/services/model/container-host';
import type { ReactNode } from 'react';

import { areLiveViewsLocked } from '@/connections/companion-service';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { useRuntimeState } from '@/connections/runtime-context';
import type { SectionOverview, TileProps } from '@/features/command-centre/command-section';
import { defineAttentionSource } from '@/features/command-centre/overview/attention-source';
import {
  OverviewTile,
  TILE_POLL_INTERVAL_MS,
  type TileSummary,
} from '@/features/command-centre/overview/overview-tile';
import { LockedTile } from '@/features/companion/locked-tile';
import { useI18n } from '@/i18n/use-i18n';
import type { Tone } from '@/ui/theme/themes';

import { listAttentionItems } from './attention-items';
import { countEntries, createContainerEntries } from './container-entry';
import { getContainerStatus, STATUS_TONES } from './container-status';
import { containersQuery, containerUpdatesQuery } from './queries';

const SEGMENT_ORDER: Tone[] = ['success', 'accent', 'warning', 'danger', 'neutral'];

function ContainersTile(props: TileProps): ReactNode {
  const isLocked = useRuntimeState((state) => areLiveViewsLocked(state, props.service));
  return isLocked ? <LockedTile {...props} /> : <InventoryTile {...props} />;
}

function InventoryTile({ section, service }: TileProps): ReactNode {
  const { formatMessage, formatNumber } = useI18n();
  const target = { service, parameters: {} };
  const result = useServiceQuery(containersQuery, target, { pollIntervalMs: TILE_POLL_INTERVAL_MS });
  const updates = useServiceQuery(containerUpdatesQuery, target).data;

  function getSummary(inventory: ContainerInventory): TileSummary {
    const { runningCount, updateCount, totalCount } = countEntries(createContainerEntries(inventory, updates));
    const tones = inventory.containers.map((container) => STATUS_TONES[getContainerStatus(container)]);
    return {
      value: formatNumber(runningCount),
      unit: formatMessage('containers.tile.unit', { totalCount }),
      detail: updateCount > 0 ? formatMessage('containers.tile.updateCount', { count: updateCount }) : undefined,
      meter: { segments: SEGMENT_ORDER.flatMap((segmentTone) => tones.filter((tone) => tone === segmentTone)) },
    };
  }

  return <OverviewTile section={section} result={result} getSummary={getSummary} />;
}

export const containersOverview: SectionOverview = {
  Tile: ContainersTile,
  attentionSources: [defineAttentionSource({ query: containersQuery, listItems: listAttentionItems })],
};
