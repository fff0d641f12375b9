import { type ReactNode, useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import type { Envelope } from '../format/envelope';
import type { Backup } from './backup-file';
import { ChooseFileStep } from './choose-file-step';
import { PreviewStep } from './preview-step';
import { UnlockStep } from './unlock-step';

export function RestoreScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const [envelope, setEnvelope] = useState<Envelope>();
  const [backup, setBackup] = useState<Backup>();

  return (
    <>
      <ScreenHeader title={formatMessage('backup.restore.confirm')} />
      {!envelope && <ChooseFileStep onChoose={setEnvelope} />}
      {envelope && !backup && <UnlockStep envelope={envelope} onUnlock={setBackup} />}
      {backup && <PreviewStep backup={backup} />}
    </>
  );
}
