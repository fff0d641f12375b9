import type { Volume } from '@media-control/companion-protocol/volumes';
import { type ReactNode, useState } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { type ServiceResult, useServiceQuery } from '@/connections/queries/use-service-query';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ListScreen } from '@/ui/navigation/list-screen';

import { volumeSizesQuery } from '../queries';
import { createVolumeEntries, filterVolumes, VOLUME_FILTERS, type VolumeFilter } from './volume-entry';
import { VolumeRow } from './volume-row';
import { VolumeSummary } from './volume-summary';

const MIN_COLUMN_WIDTH = 240;
const TABLE_COLUMN_COUNT = 3;

export function VolumeList({ result, volumes }: { result: ServiceResult<unknown>; volumes: Volume[] }): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const isTable = useColumnCount(MIN_COLUMN_WIDTH) >= TABLE_COLUMN_COUNT;
  const [selectedFilter, setSelectedFilter] = useState<VolumeFilter>('all');
  const sizesResult = useServiceQuery(volumeSizesQuery, { service: result.service, parameters: {} });
  const entries = createVolumeEntries(volumes, sizesResult.data);
  const visibleEntries = filterVolumes(entries, selectedFilter);
  const unusedCount = filterVolumes(entries, 'unused').length;
  const largestSizeBytes = entries[0]?.sizeBytes ?? 0;

  return (
    <ListScreen
      items={visibleEntries}
      getKey={({ name }) => name}
      renderRow={(entry) => <VolumeRow entry={entry} largestSizeBytes={largestSizeBytes} isTableRow={isTable} />}
      onRefresh={refreshQueries}
    >
      <ServiceBanner results={[result]} />
      {sizesResult.isLoading && <ListSkeleton leading="none" rowCount={1} hasProgressBar />}
      {largestSizeBytes > 0 && <VolumeSummary entries={entries} />}
      <ChipRow>
        {VOLUME_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={formatMessage(`companion.volumes.filter.${filter}`)}
            count={filter === 'unused' && unusedCount > 0 ? unusedCount : undefined}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipRow>
      {visibleEntries.length === 0 && (
        <Footnote>{formatMessage('companion.volumes.noMatch', { filter: selectedFilter })}</Footnote>
      )}
    </ListScreen>
  );
}
