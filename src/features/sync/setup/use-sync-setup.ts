import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useForm, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useRuntime } from '@/connections/runtime-context';
import type { Service } from '@/database/schema/services';
import { useInsecureOriginPrompt } from '@/features/services/connection-test/use-insecure-origin-prompt';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';
import { createFormResolver } from '@/ui/components/fields/create-form-resolver';
import { useUnsavedChangesGuard } from '@/ui/navigation/use-unsaved-changes-guard';

import { enableSync, type SyncSetup } from '../engine/enable-sync';
import type { SyncBackend } from '../engine/sync-configuration';
import { reloadSyncStatus, type SyncStatus } from '../queries';
import { createBackend, createSetupSchema, getInitialValues, type SetupValues } from './setup-values';

export type SaveOptions = Pick<SyncSetup, 'replacesBlob'>;

interface SyncSetupForm {
  form: UseFormReturn<SetupValues>;
  isSaving: boolean;
  failure?: { error: Error; backend: SyncBackend };
  startSave: (options?: SaveOptions) => void;
}

function getAddresses(backend: SyncBackend | undefined): Pick<Service, 'addresses'> {
  return { addresses: backend?.type === 'webdav' ? { remote: backend.address } : {} };
}

export function useSyncSetup(status: SyncStatus): SyncSetupForm {
  const runtime = useRuntime();
  const router = useRouter();
  const { formatMessage } = useI18n();
  const form = useForm({
    resolver: createFormResolver(createSetupSchema(formatMessage)),
    defaultValues: getInitialValues(status),
  });
  const disableGuard = useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);
  const confirmInsecureOrigins = useInsecureOriginPrompt(getAddresses(status.backend));

  const mutation = useMutation({
    mutationFn: (setup: SyncSetup) => enableSync(runtime, setup),
    onSuccess: () => reloadSyncStatus(runtime),
  });

  function closeForm(): void {
    showToast({ kind: 'success', title: formatMessage('sync.enabled') });
    disableGuard();
    router.dismissTo('/sync');
  }

  async function saveValues(values: SetupValues, options?: SaveOptions): Promise<void> {
    const backend = createBackend(values);
    Keyboard.dismiss();
    if (await confirmInsecureOrigins(getAddresses(backend))) {
      mutation.mutate({ backend, passphrase: values.passphrase, ...options }, { onSuccess: closeForm });
    }
  }

  return {
    form,
    isSaving: mutation.isPending,
    failure: mutation.isError ? { error: mutation.error, backend: mutation.variables.backend } : undefined,
    startSave: (options) => void form.handleSubmit((values) => saveValues(values, options))(),
  };
}
