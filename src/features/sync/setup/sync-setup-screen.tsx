import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { FormScreen } from '@/ui/navigation/form-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { getServerName } from '../describe-sync-error';
import { PassphraseSection } from '../passphrase/passphrase-section';
import { type SyncStatus, useSyncStatus } from '../queries';
import { ServerSection } from './server-section';
import { SetupFailure } from './setup-failure';
import { useSyncSetup } from './use-sync-setup';

function SetupForm({ status }: { status: SyncStatus }): ReactNode {
  const { formatMessage } = useI18n();
  const { form, isSaving, failure, startSave } = useSyncSetup(status);
  const saveLabel = formatMessage(status.backend ? 'common.save' : 'sync.enable');

  return (
    <FormProvider {...form}>
      <FormScreen footer={<Button label={saveLabel} isLoading={isSaving} onPress={startSave} />}>
        <ServerSection companions={status.companions} />
        {failure && (
          <SetupFailure {...failure} serverName={getServerName(failure.backend, status)} onRetry={startSave} />
        )}
        <PassphraseSection />
      </FormScreen>
    </FormProvider>
  );
}

export function SyncSetupScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const status = useSyncStatus();

  return (
    <>
      <ScreenHeader title={formatMessage('sync.setup')} />
      {status && <SetupForm status={status} />}
    </>
  );
}
