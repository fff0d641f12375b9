import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DoctorBanner } from '@/features/doctor/indicators/doctor-banner';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { SegmentedControl } from '@/ui/components/controls/segmented-control';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Card } from '@/ui/components/layout/card';

import { hasDownloadFeature } from '../entries/download-entry';
import type { DownloadEntries } from '../entries/use-download-entries';
import { SpeedCard } from '../speed/speed-card';
import { DOWNLOAD_FILTERS, type DownloadFilter } from './list-items';

interface DownloadListHeaderProps {
  downloads: DownloadEntries;
  filter: DownloadFilter;
  onFilterChange: (filter: DownloadFilter) => void;
}

export function DownloadListHeader({ downloads, filter, onFilterChange }: DownloadListHeaderProps): ReactNode {
  const { formatMessage } = useI18n();
  const { entries, clientResults, queueResults } = downloads;
  const hasClient = clientResults.length > 0;
  const canSeed = clientResults.some(({ service }) => hasDownloadFeature(service, 'magnetLinks'));
  const filters = DOWNLOAD_FILTERS.filter((value) => canSeed || value !== 'seeding');

  const liveResults = clientResults.filter(({ data, error }) => data && !error);
  const liveEntries = entries.filter((entry) => liveResults.some(({ service }) => service.id === entry.service.id));
  // A section without cached rows shows its service's error itself.
  const sectionResults = hasClient ? clientResults : queueResults;
  const hasSectionError = sectionResults.some(({ data = [], error }) => error && data.length === 0);
  const results = [...clientResults, ...queueResults];

  return (
    <View style={styles.blocks}>
      {!hasSectionError && <ServiceBanner results={results} />}
      {hasClient && clientResults.every(({ isLoading }) => isLoading) && (
        <Skeleton style={styles.blocks}>
          <Card style={styles.blocks}>
            <SkeletonBlock width={112} height={30} radius="thumbnail" />
            <SkeletonBlock width={148} height={12} />
          </Card>
          <SkeletonBlock height={40} />
        </Skeleton>
      )}
      {liveResults.length > 0 && <SpeedCard entries={liveEntries} clientResults={liveResults} />}
      {(hasSectionError || results.every(({ error }) => !error)) && <DoctorBanner />}
      {clientResults.some(({ data }) => data) && (
        <SegmentedControl
          label={formatMessage('downloads.filter.label')}
          options={filters.map((value) => ({ value, label: formatMessage(`downloads.filter.${value}`) }))}
          value={filter}
          onChange={onFilterChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  blocks: { gap: theme.spacing.md },
}));
