import { useI18n } from '@/i18n/use-i18n';

import { useNativeViews } from '../../native-views/native-views';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that shows a dialog and resolves to `true` only if the user confirms. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { showDialog } = useNativeViews();
  const { formatMessage } = useI18n();

  return async ({ title, message, confirmLabel, cancelLabel, isDestructive }) => {
    const actionId = await showDialog({
      title,
      message,
      actions: [
        { id: 'cancel', label: cancelLabel ?? formatMessage('common.cancel'), style: 'cancel' },
        { id: 'confirm', label: confirmLabel, style: isDestructive ? 'destructive' : 'default' },
      ],
    });
    return actionId === 'confirm';
  };
}
