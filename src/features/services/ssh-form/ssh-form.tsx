import { useMutation } from '@tanstack/react-query';
import { type Href, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useRuntime } from '@/connections/runtime-context';
import type { ServiceSecrets } from '@/connections/service-secrets';
import type { Service } from '@/database/schema/services';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { createFormResolver } from '@/ui/components/fields/create-form-resolver';
import { ListGroup } from '@/ui/components/lists/list-group';
import { FormScreen } from '@/ui/navigation/form-screen';

import { runConnectionTest } from '../connection-test/run-connection-test';
import type { TestReport } from '../connection-test/test-report';
import { FormButtons } from '../form/form-buttons';
import { RemoveServiceButton } from '../form/remove-service-button';
import { useCloseForm } from '../form/use-close-form';
import { useSaveTestedService } from '../form/use-save-tested-service';
import { ServiceRow } from '../service-row';
import { HostKeySection } from './host-key-section';
import { HostFields, SignInFields } from './ssh-fields';
import { createSshFormSchema, createSshFormValues, readSshSettings, type SshFormValues } from './ssh-form-values';

/** Its test finds the server but does not sign in, so saving a new service opens the terminal, which does. */
export function SshForm({ editedService, secrets }: { editedService?: Service; secrets?: ServiceSecrets }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { formatMessage } = useI18n();
  const { control, handleSubmit } = useForm({
    defaultValues: createSshFormValues(editedService, secrets),
    resolver: createFormResolver(createSshFormSchema(formatMessage)),
  });
  const [report, setReport] = useState<TestReport>();
  const closeForm = useCloseForm(useFormState({ control }).isDirty);

  function getDestination(): Href | undefined {
    const { activeProfile, services } = runtime.store.getState();
    return editedService || activeProfile?.isSample
      ? undefined
      : { pathname: '/terminal', params: { serviceId: services.at(-1)?.id } };
  }

  const saveTestedService = useSaveTestedService(editedService, () => closeForm(getDestination()));

  function testValues(values: SshFormValues): Promise<TestReport> {
    Keyboard.dismiss();
    return runConnectionTest(runtime, readSshSettings(values), { onProgress: setReport });
  }

  async function saveValues(values: SshFormValues): Promise<void> {
    const finalReport = await testValues(values);
    // The user may have discarded the form while the test ran.
    if (navigation.isFocused()) {
      await saveTestedService(values.name, finalReport);
    }
  }

  const testing = useMutation({ mutationFn: testValues });
  const saving = useMutation({ mutationFn: saveValues, onError: useShowStorageError() });

  const footer = (
    <FormButtons
      hasTested={testing.isSuccess}
      isTesting={testing.isPending}
      isSaving={saving.isPending}
      onTest={() => void handleSubmit((values) => testing.mutate(values))()}
      onSave={() => void handleSubmit((values) => saving.mutate(values))()}
    />
  );

  return (
    <FormScreen footer={footer}>
      {editedService && (
        <>
          <ListGroup>
            <ServiceRow service={editedService} />
          </ListGroup>
          <HostKeySection service={editedService} />
        </>
      )}
      <ControlledTextField
        control={control}
        name="name"
        label={formatMessage('serviceForm.name')}
        placeholder={formatMessage('sshForm.nameHint')}
      />
      <HostFields control={control} report={report} />
      <SignInFields control={control} />
      {editedService && (
        <RemoveServiceButton service={editedService} isDisabled={saving.isPending} onConfirm={closeForm} />
      )}
    </FormScreen>
  );
}
