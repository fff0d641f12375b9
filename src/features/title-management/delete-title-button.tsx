import type { ManagedTitle } from '@media-control/services/model/library-manager';
import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { updateTitleIndex } from '@/connections/title-index/update-title-index';
import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import type { I18n } from '@/i18n/create-i18n';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { showToast } from '@/ui/components/feedback/show-toast';
import { type DialogOptions, useNativeViews } from '@/ui/native-views/native-views';

interface DeleteTitleButtonProps {
  service: Service;
  title: ManagedTitle;
}

function createDeleteDialog(
  { service, title }: DeleteTitleButtonProps,
  { formatMessage, formatBytes }: I18n,
): DialogOptions<'cancel' | 'deleteFiles' | 'keepFiles'> {
  const question = formatMessage('manage.delete.title', { title: title.name, service: service.name });
  const cancelAction = { id: 'cancel', label: formatMessage('common.cancel'), style: 'cancel' } as const;

  if (title.sizeBytes === 0) {
    return {
      title: question,
      message: formatMessage('manage.delete.messageWithoutFiles', { service: service.name }),
      actions: [cancelAction, { id: 'keepFiles', label: formatMessage('common.delete'), style: 'destructive' }],
    };
  }
  return {
    title: question,
    message: formatMessage('manage.delete.messageWithFiles', { size: formatBytes(title.sizeBytes) }),
    actions: [
      cancelAction,
      { id: 'deleteFiles', label: formatMessage('manage.delete.withFiles'), style: 'destructive' },
      { id: 'keepFiles', label: formatMessage('manage.delete.keepFiles') },
    ],
  };
}

/** Asks for confirmation, deletes the title from `service` and closes the manage sheet. */
export function DeleteTitleButton({ service, title }: DeleteTitleButtonProps): ReactNode {
  const { itemId } = title;
  const runtime = useRuntime();
  const router = useRouter();
  const i18n = useI18n();
  const { showDialog } = useNativeViews();
  const deletion = useServiceAction({
    service,
    capability: 'libraryManager',
    write: (manager, shouldDeleteFiles: boolean) => manager.deleteTitle({ itemId, shouldDeleteFiles }),
    onSuccess: () => {
      const names = { title: title.name, service: service.name };
      showToast({ kind: 'success', title: i18n.formatMessage('manage.delete.done', names) });
      // Not awaited: the refetch after the write unmounts this button, which must close the sheet before that.
      void updateTitleIndex(runtime, service, { kind: 'delete', itemId });
    },
  });

  async function confirmDeletion(): Promise<void> {
    const actionId = await showDialog(createDeleteDialog({ service, title }, i18n));
    if (actionId === 'keepFiles' || actionId === 'deleteFiles') {
      deletion.mutate(actionId === 'deleteFiles', { onSuccess: () => router.back() });
    }
  }

  return (
    <Button
      variant="destructive"
      icon={Trash}
      label={i18n.formatMessage('manage.delete', { service: service.name })}
      isLoading={deletion.isPending}
      isDisabled={deletion.writeBlock !== undefined}
      onPress={() => void confirmDeletion()}
    />
  );
}
