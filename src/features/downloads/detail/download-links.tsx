import type { Title } from '@media-control/services/model/title';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';

import { type DownloadEntry, hasDownloadFeature } from '../entries/download-entry';
import { useEntryTitle } from '../entries/use-entry-title';

const TORRENT_TASKS = ['reannounce', 'recheck'] as const;

interface DownloadLinksProps {
  entry: DownloadEntry;
  onOpenTitle: (title: Title) => void;
}

/** The link to the entry's title, and the maintenance tasks that its client has. */
export function DownloadLinks({ entry, onOpenTitle }: DownloadLinksProps): ReactNode {
  const { formatMessage } = useI18n();
  const title = useEntryTitle(entry);
  const { service, download } = entry;
  const tasks = download?.torrent ? TORRENT_TASKS.filter((task) => hasDownloadFeature(service, task)) : [];

  if (!title && tasks.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {title && (
        <ListRow title={formatMessage(`downloads.detail.open.${title.mediaType}`)} onPress={() => onOpenTitle(title)} />
      )}
      {download && tasks.map((task) => <TaskRow key={task} task={task} service={service} downloadId={download.id} />)}
    </ListGroup>
  );
}

interface TaskRowProps {
  task: (typeof TORRENT_TASKS)[number];
  service: Service;
  downloadId: string;
}

function TaskRow({ task, service, downloadId }: TaskRowProps): ReactNode {
  const { formatMessage } = useI18n();
  const { mutate, isPending, writeBlock } = useServiceAction({
    service,
    capability: 'downloadClient',
    write: async (client) => client[`${task}Download`]?.({ downloadId }),
    onSuccess: () =>
      showToast({
        kind: 'success',
        title: formatMessage(`downloads.action.${task}.started`, { service: service.name }),
      }),
  });

  return (
    <ListRow
      title={formatMessage(`downloads.action.${task}`)}
      titleColor="accent"
      hasChevron={false}
      isDisabled={isPending || writeBlock !== undefined}
      onPress={mutate}
    />
  );
}
