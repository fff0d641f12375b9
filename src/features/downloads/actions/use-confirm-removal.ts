import { useI18n } from '@/i18n/use-i18n';
import { useNativeViews } from '@/ui/native-views/native-views';

import { describeContent } from '../entries/describe-entry';
import { type DownloadEntry, hasDownloadFeature } from '../entries/download-entry';

/** Returns a function that asks whether to remove an entry. It resolves to undefined when the user cancels. */
export function useConfirmRemoval(): (entry: DownloadEntry) => Promise<{ shouldDeleteFiles: boolean } | undefined> {
  const { showDialog } = useNativeViews();
  const i18n = useI18n();
  const { formatMessage, formatBytes } = i18n;

  return async (entry) => {
    const { service, download, sizeBytes, progress } = entry;
    const values = {
      name: describeContent(entry, i18n).name,
      service: service.name,
      size: formatBytes(sizeBytes * progress),
    };
    const cancel = { id: 'cancel', label: formatMessage('common.cancel'), style: 'cancel' } as const;
    const deleteFiles = {
      id: 'delete',
      label: formatMessage('downloads.remove.deleteFiles'),
      style: 'destructive',
    } as const;
    const keepFiles = { id: 'keep', label: formatMessage('downloads.remove.keepFiles') } as const;
    const canDeleteFiles = !download || hasDownloadFeature(service, 'deleteFiles');

    const actionId = await showDialog({
      title: formatMessage('downloads.remove.title', values),
      message: formatMessage(download ? 'downloads.remove.clientMessage' : 'downloads.remove.managerMessage', values),
      actions: canDeleteFiles ? [cancel, deleteFiles, keepFiles] : [cancel, keepFiles],
    });
    return actionId === 'keep' || actionId === 'delete' ? { shouldDeleteFiles: actionId === 'delete' } : undefined;
  };
}
