import type { Volume } from '@media-control/companion-protocol/volumes';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import { type ServiceResult, useServiceQuery } from '@/connections/queries/use-service-query';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroupCell } from '@/ui/components/lists/list-group-cell';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { volumeSizesQuery } from '../queries';
import { createVolumeEntries, filterVolumes, VOLUME_FILTERS, type VolumeFilter } from './volume-entry';
import { VolumeRow } from './volume-row';
import { VolumeSummary } from './volume-summary';

export function VolumeList({ result, volumes }: { result: ServiceResult<unknown>; volumes: Volume[] }): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: refreshQueries });
  const [selectedFilter, setSelectedFilter] = useState<VolumeFilter>('all');
  const sizesResult = useServiceQuery(volumeSizesQuery, { service: result.service, parameters: {} });
  const entries = createVolumeEntries(volumes, sizesResult.data);
  const shownEntries = filterVolumes(entries, selectedFilter);
  const unusedCount = filterVolumes(entries, 'unused').length;
  const largestSizeBytes = entries[0]?.sizeBytes ?? 0;

  const header = (
    <View style={styles.header}>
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
    </View>
  );

  return (
    <RecyclingList
      {...scrollProps}
      data={shownEntries}
      keyExtractor={({ name }) => name}
      ListHeaderComponent={header}
      ListEmptyComponent={<Footnote>{formatMessage('companion.volumes.noMatch', { filter: selectedFilter })}</Footnote>}
      renderItem={({ item, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === shownEntries.length - 1}>
          <VolumeRow entry={item} largestSizeBytes={largestSizeBytes} />
        </ListGroupCell>
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md, paddingBottom: theme.spacing.md },
}));
