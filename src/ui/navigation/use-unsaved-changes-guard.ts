import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';

import { useConfirm } from '../components/feedback/use-confirm';

/** Asks before the screen is left with unsaved changes. Returns the function to call before navigating after a save. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const [isDisabled, setIsDisabled] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const isConfirmed = await confirm({
      title: formatMessage('common.discardChanges'),
      confirmLabel: formatMessage('common.discard'),
      cancelLabel: formatMessage('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsDisabled(true);
      repeatNavigation();
    }
  }

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isDisabled,
    ({ repeat }) => void confirmDiscard(repeat),
  );

  return () => {
    setIsDisabled(true);
    disablePrevention();
  };
}
