import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { isCompanion } from '@/connections/companion-service';
import { useRuntime } from '@/connections/runtime-context';
import { removeService } from '@/connections/service-actions';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { Icon } from '@/ui/components/icon';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';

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
        message: formatMessage('serviceForm.storageAdvice'),
      });
    }
  }

  return (
    <ListGroup>
      <ListRow
        title={formatMessage('serviceForm.remove')}
        titleColor="danger"
        leading={<Icon icon={Trash} color="danger" />}
        hasChevron={false}
        isDisabled={isDisabled}
        onPress={() => void confirmRemoval()}
      />
    </ListGroup>
  );
}
