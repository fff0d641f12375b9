import type { VirtualMachine } from '@media-control/services/model/hypervisor';
import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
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
import { useI18n } from '@/i18n/use-i18n';

import { countMachines, STATE_TONES } from './machine-rules';
import { virtualMachinesQuery } from './queries';

function summariseMachines(machines: VirtualMachine[], { formatMessage, formatNumber }: I18n): TileSummary {
  const { runningCount, totalCount } = countMachines(machines);
  const nodeCount = uniq(compact(machines.map(({ nodeName }) => nodeName))).length;
  return {
    value: formatNumber(runningCount),
    unit: formatMessage('machines.tile.unit', { totalCount }),
    detail: nodeCount > 1 ? formatMessage('machines.nodeCount', { count: nodeCount }) : undefined,
    meter: {
      segments: sortBy(machines, [({ state }) => Number(state !== 'running')]).map(({ state }) => STATE_TONES[state]),
    },
  };
}

function listAttentionItems(machines: VirtualMachine[], { formatMessage }: I18n): AttentionItem[] {
  return machines
    .filter(({ state }) => state === 'crashed')
    .map(({ id, name }) => ({ id, tone: 'danger', title: formatMessage('machines.attention.crashed', { name }) }));
}

function VirtualMachinesTile({ section, service }: TileProps): ReactNode {
  const i18n = useI18n();
  const result = useServiceQuery(
    virtualMachinesQuery,
    { service, parameters: {} },
    { pollIntervalMs: TILE_POLL_INTERVAL_MS },
  );

  return (
    <OverviewTile section={section} result={result} getSummary={(machines) => summariseMachines(machines, i18n)} />
  );
}

export const virtualMachinesOverview: SectionOverview = {
  Tile: VirtualMachinesTile,
  attentionSources: [defineAttentionSource({ query: virtualMachinesQuery, listItems: listAttentionItems })],
};
