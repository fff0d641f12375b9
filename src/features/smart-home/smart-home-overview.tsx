import type { HomeSnapshot } from '@media-control/services/model/smart-home';
import type { ReactNode } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { SectionOverview, TileProps } from '@/features/command-centre/command-section';
import { type AttentionItem, defineAttentionSource } from '@/features/command-centre/overview/attention-source';
import { OverviewTile, type TileSummary } from '@/features/command-centre/overview/overview-tile';
import type { I18n } from '@/i18n/create-i18n';
import { useI18n } from '@/i18n/use-i18n';

import { describeEntity, getEntityTone } from './cards/describe-entity';
import { HOME_POLL_INTERVAL_MS, homeSnapshotQuery } from './queries';

function summariseHome({ entities }: HomeSnapshot, { formatMessage, formatNumber }: I18n): TileSummary {
  const lightCount = entities.filter(({ kind }) => kind === 'light').length;
  const count = entities.filter((entity) => entity.kind === 'light' && entity.isOn).length;
  return {
    value: formatNumber(count),
    unit: formatMessage('smartHome.lightsOn', { count }),
    meter: { fraction: count / lightCount },
  };
}

function listAttentionItems({ rooms, entities }: HomeSnapshot, i18n: I18n): AttentionItem[] {
  return entities
    .filter((entity) => getEntityTone(entity) === 'danger')
    .map((entity) => ({
      id: entity.id,
      tone: 'danger',
      title: i18n.formatMessage('smartHome.nameAndDetail', { name: entity.name, detail: describeEntity(entity, i18n) }),
      detail: rooms.find(({ id }) => id === entity.roomId)?.name,
    }));
}

function SmartHomeTile({ section, service }: TileProps): ReactNode {
  const i18n = useI18n();
  const result = useServiceQuery(
    homeSnapshotQuery,
    { service, parameters: {} },
    { pollIntervalMs: HOME_POLL_INTERVAL_MS },
  );
  return <OverviewTile section={section} result={result} getSummary={(snapshot) => summariseHome(snapshot, i18n)} />;
}

export const smartHomeOverview: SectionOverview = {
  Tile: SmartHomeTile,
  attentionSources: [defineAttentionSource({ query: homeSnapshotQuery, listItems: listAttentionItems })],
};
