import { meanBy } from 'es-toolkit/math/meanBy';
import type { ReactNode } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { SectionOverview, TileProps } from '@/features/command-centre/command-section';
import { type AttentionItem, defineAttentionSource } from '@/features/command-centre/overview/attention-source';
import {
  OverviewTile,
  TILE_POLL_INTERVAL_MS,
  type TileSummary,
} from '@/features/command-centre/overview/overview-tile';
import type { I18n } from '@/i18n/create-i18n';
import { MISSING_FIGURE } from '@/i18n/missing-figure';
import { useI18n } from '@/i18n/use-i18n';

import { listReadings, type SampledHost } from './host-samples';
import { hostsQuery } from './queries';

/** Most CPUs start to throttle between 90 and 100 °C. */
const HIGH_TEMPERATURE_CELSIUS = 90;

function summariseHosts(hosts: SampledHost[], { formatMessage, formatPercent }: I18n): TileSummary {
  const readings = listReadings(
    hosts.map(({ sample }) => sample),
    'cpuFraction',
  );
  const fraction = meanBy(readings, ({ value }) => value);
  return {
    value: readings.length > 0 ? formatPercent(fraction) : MISSING_FIGURE,
    unit: formatMessage('hostStats.cpu'),
    detail: hosts.length === 1 ? hosts[0]?.name : formatMessage('hostStats.hostCount', { count: hosts.length }),
    meter: { fraction },
  };
}

function listAttentionItems(hosts: SampledHost[], { formatMessage, formatTemperature }: I18n): AttentionItem[] {
  return hosts.flatMap(({ id, name, sample: { temperatureCelsius = 0 } }) =>
    temperatureCelsius < HIGH_TEMPERATURE_CELSIUS
      ? []
      : {
          id,
          tone: 'warning',
          title: formatMessage('hostStats.highTemperature', { name }),
          detail: formatTemperature(temperatureCelsius),
        },
  );
}

export function HostTile({ section, service }: TileProps): ReactNode {
  const i18n = useI18n();
  const result = useServiceQuery(hostsQuery, { service, parameters: {} }, { pollIntervalMs: TILE_POLL_INTERVAL_MS });
  return <OverviewTile section={section} result={result} getSummary={(hosts) => summariseHosts(hosts, i18n)} />;
}

export const hostStatsOverview: SectionOverview = {
  Tile: HostTile,
  attentionSources: [defineAttentionSource({ query: hostsQuery, listItems: listAttentionItems })],
};
