import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import FileLock from 'lucide-react-native/icons/file-lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Banner } from '@/ui/components/feedback/banner';
import { createFormResolver } from '@/ui/components/fields/create-form-resolver';
import { FormScreen } from '@/ui/navigation/form-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { createPassphraseSchema, type PassphraseValues } from '../passphrase/passphrase-rules';
import { PassphraseSection } from '../passphrase/passphrase-section';
import { BackupFailure } from './backup-failure';
import { createBackupFile } from './backup-file';

export function ExportScreen(): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const { formatMessage } = useI18n();
  const form = useForm({
    resolver: createFormResolver(createPassphraseSchema(formatMessage)),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: async ({ passphrase }: PassphraseValues) =>
      runtime.platform.shareTextFile(await createBackupFile(runtime, passphrase)),
  });
  // The share sheet does not report whether the file was saved, so no success is announced.
  const exportBackup = form.handleSubmit((values) => mutate(values, { onSuccess: () => router.dismissTo('/sync') }));

  const footer = (
    <Button
      icon={Share}
      label={formatMessage('backup.export.confirm')}
      isLoading={isPending}
      onPress={() => void exportBackup()}
    />
  );

  return (
    <FormProvider {...form}>
      <ScreenHeader title={formatMessage('backup.export')} />
      <FormScreen footer={footer}>
        {error ? (
          <BackupFailure error={error} />
        ) : (
          <Banner
            icon={FileLock}
            tone="accent"
            title={formatMessage('backup.export.title')}
            message={formatMessage('backup.export.message')}
          />
        )}
        <PassphraseSection />
      </FormScreen>
    </FormProvider>
  );
}
