import type { LockState } from '@media-control/services/model/smart-home';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { joinLabels } from '@/ui/components/join-labels';
import { Badge } from '@/ui/components/status/badge';

import { CardFrame, type CardProps } from './card-frame';

export function LockCard({ entity, isFullWidth, isDisabled, onCommand }: CardProps<LockState>): ReactNode {
  const { formatMessage } = useI18n();
  const confirm = useConfirm();
  const { name, status, requiresCode } = entity;
  const isLocked = status === 'locked' || status === 'locking';
  const label = formatMessage(isLocked ? 'smartHome.action.unlock' : 'smartHome.action.lock');

  async function toggleLock(): Promise<void> {
    const question = {
      title: formatMessage('smartHome.confirmUnlock', { name }),
      message: formatMessage('smartHome.entryWarning'),
      confirmLabel: label,
      isDestructive: true,
    };
    if (!isLocked || (await confirm(question))) {
      onCommand({ type: 'setLocked', isLocked: !isLocked });
    }
  }

  const control = requiresCode ? (
    <Badge label={formatMessage('smartHome.requiresCode')} />
  ) : (
    <Button
      variant="secondary"
      size="medium"
      label={label}
      aria-label={joinLabels([name, label])}
      isDisabled={isDisabled}
      onPress={() => void toggleLock()}
    />
  );
  return <CardFrame entity={entity} isFullWidth={isFullWidth} control={control} />;
}
