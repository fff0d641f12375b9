import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { isCompanion } from '@/connections/companion-service';
import { useRuntime } from '@/connections/runtime-context';
import { removeService } from '@/connections/service-actions';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { ActionRow } from '@/ui/components/lists/action-row';
import { ListGroup } from '@/ui/components/lists/list-group';

interface RemoveServiceButtonProps {
  service: Service;
  isDisabled: boolean;
  /** Called before the removal starts, so that the screen can close while its service still exists. */
  onConfirm: () => void;
}

export function RemoveServiceButton({ service, isDisabled, onConfirm }: RemoveServiceButtonProps): ReactNode {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const messageValues = { service: service.name };

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: formatMessage('serviceDialog.remove.title', messageValues),
      message: formatMessage(`serviceDialog.remove.${isCompanion(service) ? 'companionMessage' : 'message'}`),
      confirmLabel: formatMessage('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    onConfirm();
    try {
      await removeService(runtime, service);
      showToast({ kind: 'success', title: formatMessage('serviceForm.removed', messageValues) });
    } catch {
      showToast({
        kind: 'error',
        title: formatMessage('serviceForm.removeFailed', messageValues),
        message: formatMessage('settings.storageError.message'),
      });
    }
  }

  return (
    <ListGroup>
      <ActionRow
        icon={Trash}
        tone="danger"
        title={formatMessage('serviceForm.remove')}
        isDisabled={isDisabled}
        onPress={() => void confirmRemoval()}
      />
    </ListGroup>
  );
}
