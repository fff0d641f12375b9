import { sortBy } from 'es-toolkit/array/sortBy';
import { zip } from 'es-toolkit/array/zip';

import { areLiveViewsLocked } from '@/connections/companion-service';
import type { ServiceQuery } from '@/connections/queries/service-query';
import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import { useRuntimeState } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';

import type { TileProps } from '../command-section';
import type { AttentionItem, AttentionSource } from './attention-source';
import { SECTION_OVERVIEWS } from './section-overviews';

const POLL_INTERVAL_MS = 60_000;

export interface AttentionEntry extends TileProps {
  item: AttentionItem;
}

interface Attention {
  /** The most severe first. */
  entries: AttentionEntry[];
  results: ServiceResult<unknown>[];
}

const sourceQuery: Pick<ServiceQuery<AttentionSource, unknown>, 'getOptions'> = {
  getOptions: (runtime, { service, parameters: source }) =>
    source.query.getOptions(runtime, { service, parameters: {} }),
};

/** Reads the attention sources of each tile's section from the tile's service. */
export function useAttention(tiles: TileProps[]): Attention {
  const i18n = useI18n();
  const unlockedTiles = useRuntimeState((state) => tiles.filter(({ service }) => !areLiveViewsLocked(state, service)));
  const targets = unlockedTiles.flatMap((tile) =>
    SECTION_OVERVIEWS[tile.section.capability].attentionSources.map((source) => ({ ...tile, parameters: source })),
  );
  const results = useTargetQueries(sourceQuery, targets, { pollIntervalMs: POLL_INTERVAL_MS });
  const entries = zip(targets, results).flatMap(([{ section, service, parameters: source }, { data }]) =>
    data === undefined ? [] : source.listItems(data, i18n).map((item) => ({ section, service, item })),
  );

  return { entries: sortBy(entries, [({ item }) => (item.tone === 'danger' ? 0 : 1)]), results };
}
