import type { Indexer, IndexerStatus } from '@media-control/services/model/indexer-manager';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { AttentionItem } from '@/features/command-centre/overview/attention-source';
import type { TileSummary } from '@/features/command-centre/overview/overview-tile';
import type { I18n } from '@/i18n/create-i18n';
import type { Tone } from '@/ui/theme/themes';

const STATUS_ORDER: readonly IndexerStatus[] = ['failing', 'healthy', 'untested', 'disabled'];

export const STATUS_TONES: Record<IndexerStatus, Tone> = {
  healthy: 'success',
  failing: 'danger',
  untested: 'neutral',
  disabled: 'neutral',
};

export function sortIndexers(indexers: Indexer[]): Indexer[] {
  return sortBy(indexers, [({ status }) => STATUS_ORDER.indexOf(status), ({ name }) => name.toLowerCase()]);
}

export function listStatusTones(indexers: Indexer[]): Tone[] {
  return sortIndexers(indexers).map(({ status }) => STATUS_TONES[status]);
}

export function summariseIndexers(indexers: Indexer[], { formatMessage, formatNumber }: I18n): TileSummary {
  const count = indexers.length;
  const isHealthUnknown = count > 0 && indexers.every(({ status }) => status === 'untested');
  return {
    value: formatNumber(isHealthUnknown ? count : indexers.filter(({ status }) => status === 'healthy').length),
    unit: formatMessage(isHealthUnknown ? 'indexers.untestedUnit' : 'indexers.ofTotalWorking', { count }),
    meter: { segments: listStatusTones(indexers) },
  };
}

export function listAttentionItems(indexers: Indexer[], { formatMessage }: I18n): AttentionItem[] {
  return indexers
    .filter(({ status }) => status === 'failing')
    .map(({ id, name }) => ({ id, tone: 'warning', title: formatMessage('indexers.failing', { name }) }));
}
