import type { Drive, PoolUsage } from '@media-control/services/model/storage-host';
import type { ReactNode } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { SectionOverview, TileProps } from '@/features/command-centre/command-section';
import { defineAttentionSource } from '@/features/command-centre/overview/attention-source';
import { OverviewTile, type TileSummary } from '@/features/command-centre/overview/overview-tile';
import type { I18n } from '@/i18n/create-i18n';
import { useI18n } from '@/i18n/use-i18n';

import { listDriveAttentionItems, listPoolAttentionItems } from './attention-items';
import {
  countDrives,
  describeFreeSpace,
  describeUsedFraction,
  getUsageTone,
  getUsedFraction,
  HEALTH_TONES,
  sortPoolsBySize,
} from './describe-storage';
import { drivesQuery, POOL_POLL_INTERVAL_MS, poolsQuery } from './queries';

function summariseUsage(usage: PoolUsage, poolName: string | undefined, i18n: I18n): TileSummary {
  return {
    ...describeFreeSpace(usage, i18n),
    detail: poolName ?? describeUsedFraction(usage, i18n),
    meter: { fraction: getUsedFraction(usage), tone: getUsageTone(usage) },
  };
}

function summariseDrives(drives: Drive[], { formatMessage, formatNumber }: I18n): TileSummary {
  const { healthyCount, totalCount } = countDrives(drives);
  return {
    value: formatNumber(healthyCount),
    unit: formatMessage('storage.tile.healthyUnit', { totalCount }),
    meter: { segments: drives.map(({ health }) => HEALTH_TONES[health]) },
  };
}

/** Shows the largest pool rather than a total, because pools can share their space. Without pools, shows the drives. */
function StorageTile({ section, service }: TileProps): ReactNode {
  const i18n = useI18n();
  const target = { service, parameters: {} };
  const poolsResult = useServiceQuery(poolsQuery, target, { pollIntervalMs: POOL_POLL_INTERVAL_MS });
  const drivesResult = useServiceQuery(drivesQuery, target);
  const [largestPool] = sortPoolsBySize(poolsResult.data ?? []);
  const usage = largestPool?.usage;

  return usage ? (
    <OverviewTile
      section={section}
      result={poolsResult}
      getSummary={(pools) => summariseUsage(usage, pools.length > 1 ? largestPool.name : undefined, i18n)}
    />
  ) : (
    <OverviewTile
      section={section}
      result={poolsResult.isLoading ? { service, isLoading: true } : drivesResult}
      getSummary={(drives) => summariseDrives(drives, i18n)}
    />
  );
}

export const storageOverview: SectionOverview = {
  Tile: StorageTile,
  attentionSources: [
    defineAttentionSource({ query: poolsQuery, listItems: listPoolAttentionItems }),
    defineAttentionSource({ query: drivesQuery, listItems: listDriveAttentionItems }),
  ],
};
