import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';

import { writeToService } from '@/connections/call-service';
import { useRuntime } from '@/connections/runtime-context';
import { useWriteBlock } from '@/connections/use-service-mutation';
import { useI18n } from '@/i18n/use-i18n';
import type { SwipeAction } from '@/ui/components/lists/swipeable-row';

import { type DownloadEntry, getEntryKey } from '../entries/download-entry';
import { removeEntry } from './remove-entry';
import { selectTransferAction, TRANSFER_ACTIONS, type TransferActionName } from './transfer-action';
import { useConfirmRemoval } from './use-confirm-removal';
import { useDownloadCommand } from './use-download-command';

const TRANSFER_ICONS = { pause: Pause, resume: Play, stopSeeding: Square, startSeeding: Upload, retry: RotateCw };

/** The actions of a row's swipe and menu, and of the buttons under a download's details. */
export function useEntryActions(entry: DownloadEntry, onRemove?: () => void): SwipeAction[] {
  const { key, service, download, queueItem } = entry;
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const runCommand = useDownloadCommand();
  const confirmRemoval = useConfirmRemoval();
  const isDisabled = useWriteBlock(service.id) !== undefined;

  function createTransferAction(actionName: TransferActionName, downloadId: string): SwipeAction {
    const { methodName, expectedState } = TRANSFER_ACTIONS[actionName];
    const write = (): Promise<void> =>
      writeToService(runtime, { serviceId: service.id, capability: 'downloadClient' }, async (client) =>
        client[methodName]?.({ downloadId }),
      );
    return {
      label: formatMessage(`downloads.action.${actionName}`),
      icon: TRANSFER_ICONS[actionName],
      tone: 'accent',
      isDisabled,
      onSelect: () => runCommand({ service, write, expectedChange: { entryKeys: [key], state: expectedState } }),
    };
  }

  async function confirmAndRemove(): Promise<void> {
    const choice = await confirmRemoval(entry);
    if (choice) {
      const write = (): Promise<void> => removeEntry(runtime, entry, choice);
      // The queue item would appear under its manager between the two writes.
      const entryKeys = queueItem ? [key, getEntryKey(queueItem.serviceId, queueItem.id)] : [key];
      runCommand({ service, write, expectedChange: { entryKeys, state: 'removed' } });
      onRemove?.();
    }
  }

  const removeAction: SwipeAction = {
    label: formatMessage('common.remove'),
    icon: Trash,
    tone: 'danger',
    isDestructive: true,
    isDisabled,
    onSelect: () => void confirmAndRemove(),
  };
  const actionName = selectTransferAction(entry);
  return actionName && download ? [createTransferAction(actionName, download.id), removeAction] : [removeAction];
}
