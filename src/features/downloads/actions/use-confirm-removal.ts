import { useI18n } from '@/i18n/use-i18n';
import { type DialogAction, useNativeViews } from '@/ui/native-views/native-views';

import { describeContent } from '../entries/describe-entry';
import type { DownloadEntry } from '../entries/download-entry';
import { getRemovalPrompt, type RemovalChoice } from './removal-prompt';

/** Returns a function that asks whether to remove an entry. It resolves to undefined when the user cancels. */
export function useConfirmRemoval(): (entry: DownloadEntry) => Promise<{ shouldDeleteFiles: boolean } | undefined> {
  const { showDialog } = useNativeViews();
  const i18n = useI18n();
  const { formatMessage, formatBytes } = i18n;

  function createAction(id: RemovalChoice): DialogAction<RemovalChoice> {
    return {
      id,
      label: formatMessage(`downloads.remove.${id}`),
      style: id === 'deleteFiles' ? 'destructive' : undefined,
    };
  }

  return async (entry) => {
    const { service, sizeBytes, progress } = entry;
    const { messageName, choices } = getRemovalPrompt(entry);
    const values = {
      name: describeContent(entry, i18n).name,
      service: service.name,
      size: formatBytes(sizeBytes * progress),
    };
    const cancel = { id: 'cancel', label: formatMessage('common.cancel'), style: 'cancel' } as const;
    const [firstChoice, secondChoice] = choices;

    const actionId = await showDialog({
      title: formatMessage('downloads.remove.title', values),
      message: formatMessage(`downloads.remove.${messageName}`, values),
      actions: secondChoice
        ? [cancel, createAction(firstChoice), createAction(secondChoice)]
        : [cancel, createAction(firstChoice)],
    });
    const isConfirmed = actionId === 'keepFiles' || actionId === 'deleteFiles';
    return isConfirmed ? { shouldDeleteFiles: actionId === 'deleteFiles' } : undefined;
  };
}
