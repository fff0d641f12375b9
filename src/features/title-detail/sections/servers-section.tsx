import type { ManagedTitle } from '@media-control/services/model/library-manager';
import { compact } from 'es-toolkit/array/compact';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { getManageHref } from '@/features/title-management/managed-title-link';
import type { FormatMessage } from '@/i18n/catalog';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import type { BadgeProps } from '@/ui/components/status/badge';
import type { Tone } from '@/ui/theme/themes';

import type { LibraryRecord, ManagerRecord, TitleRecords } from '../records/title-records';
import { ServerRow } from './server-row';

const FILE_STATUS_TONES: Record<ManagedTitle['fileStatus'], Tone> = {
  complete: 'success',
  partial: 'warning',
  missing: 'warning',
  unreleased: 'neutral',
};

export function ServersSection({ records: { libraryRecords, managerRecords } }: { records: TitleRecords }): ReactNode {
  const { formatMessage } = useI18n();

  if (libraryRecords.length === 0 && managerRecords.length === 0) {
    return null;
  }
  return (
    <Section size="large" title={formatMessage('title.servers')}>
      <ListGroup>
        {libraryRecords.map((record) => (
          <MediaServerRow key={record.service.id + record.title.itemId} {...record} />
        ))}
        {managerRecords.map((record) => (
          <ManagerRow key={record.service.id} {...record} />
        ))}
      </ListGroup>
    </Section>
  );
}

function MediaServerRow({ service, title, episodes }: LibraryRecord): ReactNode {
  const { formatMessage, formatBytes } = useI18n();
  const sizeBytes = sumBy(title.files, (file) => file.sizeBytes ?? 0);
  const unplayedLabel = title.unplayedEpisodeCount
    ? formatMessage('title.unwatchedCount', { count: title.unplayedEpisodeCount })
    : formatMessage('title.unwatched');

  return (
    <ServerRow
      service={service}
      summary={joinDetails([
        episodes
          ? formatMessage('title.episodeCount', { count: episodes.length })
          : formatMessage('availability.available'),
        sizeBytes > 0 ? formatBytes(sizeBytes) : undefined,
      ])}
      badge={title.isPlayed ? { label: formatMessage('title.watched'), tone: 'success' } : { label: unplayedLabel }}
      files={title.files}
    />
  );
}

function createFileBadge({ title, downloads, queueStatus }: ManagerRecord, formatMessage: FormatMessage): BadgeProps {
  if (downloads.length > 0) {
    return { label: formatMessage('title.files.inQueue'), tone: 'accent' };
  }
  if (title.fileStatus === 'missing' && queueStatus === 'failed') {
    return { label: formatMessage('library.status.noFile') };
  }
  return { label: formatMessage(`title.files.${title.fileStatus}`), tone: FILE_STATUS_TONES[title.fileStatus] };
}

function ManagerRow(record: ManagerRecord): ReactNode {
  const { service, title } = record;
  const router = useRouter();
  const { formatMessage, formatBytes } = useI18n();

  return (
    <ServerRow
      service={service}
      summary={joinDetails([
        formatMessage(title.isMonitored ? 'title.monitored' : 'title.unmonitored'),
        title.sizeBytes > 0 ? formatBytes(title.sizeBytes) : undefined,
      ])}
      badge={createFileBadge(record, formatMessage)}
      files={compact([title.file])}
      path={title.sizeBytes > 0 ? title.path : undefined}
      onPress={() => router.push(getManageHref(title))}
    />
  );
}
