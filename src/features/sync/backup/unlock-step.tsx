import { useMutation } from '@tanstack/react-query';
import FileLock from 'lucide-react-native/icons/file-lock';
import { type ReactNode, useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { TextField } from '@/ui/components/fields/text-field';
import { FormScreen } from '@/ui/navigation/form-screen';

import { describeSyncError } from '../describe-sync-error';
import type { Envelope } from '../format/envelope';
import { isWrongPassphrase } from '../sync-error';
import { BackupFailure } from './backup-failure';
import { type Backup, openBackup } from './backup-file';

interface UnlockStepProps {
  envelope: Envelope;
  onUnlock: (backup: Backup) => void;
}

export function UnlockStep({ envelope, onUnlock }: UnlockStepProps): ReactNode {
  const { platform } = useRuntime();
  const { formatMessage } = useI18n();
  const [passphrase, setPassphrase] = useState('');
  const {
    mutate: unlockBackup,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => openBackup(platform.cryptography, envelope, passphrase),
    onSuccess: (backup) => onUnlock(backup),
  });
  const fieldError = error && isWrongPassphrase(error) ? describeSyncError(error, formatMessage) : undefined;

  const footer = (
    <Button
      label={formatMessage('common.continue')}
      isDisabled={passphrase === ''}
      isLoading={isPending}
      onPress={unlockBackup}
    />
  );

  return (
    <FormScreen footer={footer}>
      {error && !fieldError ? (
        <BackupFailure error={error} />
      ) : (
        <StateMessage
          icon={FileLock}
          title={formatMessage('backup.unlock.title')}
          message={formatMessage('backup.unlock.message')}
        />
      )}
      <TextField
        isSecret
        autoFocus
        autoComplete="off"
        returnKeyType="go"
        enablesReturnKeyAutomatically
        label={formatMessage('passphrase.label')}
        value={passphrase}
        errorMessage={fieldError?.message}
        onChangeText={setPassphrase}
        onSubmitEditing={() => unlockBackup()}
      />
    </FormScreen>
  );
}
