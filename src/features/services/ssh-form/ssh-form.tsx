import { useMutation } from '@tanstack/react-query';
import { type Href, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { useRuntime } from '@/connections/runtime-context';
import type { ServiceSecrets } from '@/connections/service-secrets';
import type { Service } from '@/database/schema/services';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { SignInPrompt } from '@/features/terminal/status/sign-in-prompt';
import { TerminalPage } from '@/features/terminal/terminal-page';
import { useI18n } from '@/i18n/use-i18n';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { createFormResolver } from '@/ui/components/fields/create-form-resolver';
import { ListGroup } from '@/ui/components/lists/list-group';
import { FormScreen } from '@/ui/navigation/form-screen';

import { runConnectionTest } from '../connection-test/run-connection-test';
import { hasPassedAddress, type TestReport } from '../connection-test/test-report';
import { FormButtons } from '../form/form-buttons';
import { RemoveServiceButton } from '../form/remove-service-button';
import { useCloseForm } from '../form/use-close-form';
import { useSaveTestedService } from '../form/use-save-tested-service';
import { ServiceRow } from '../service-row';
import { HostKeySection } from './host-key-section';
import { HostFields, SignInFields } from './ssh-fields';
import { createSshFormSchema, createSshFormValues, readSshSettings, type SshFormValues } from './ssh-form-values';
import { useSignInTest } from './use-sign-in-test';
import { findCurrentRefusal } from './verify-sign-in';

/** Test signs in. Save only finds the server, so that a key can be saved before the server has its public half. */
export function SshForm({ editedService, secrets }: { editedService?: Service; secrets?: ServiceSecrets }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { formatMessage } = useI18n();
  const { control, handleSubmit } = useForm({
    defaultValues: createSshFormValues(editedService, secrets),
    resolver: createFormResolver(createSshFormSchema(formatMessage)),
  });
  const [report, setReport] = useState<TestReport>();
  const { session, testSignIn, findApprovedKey } = useSignInTest(editedService);
  const hasPrompt = useStore(session.store, ({ shell }) => ['hostKeyUnknown', 'challenged'].includes(shell.status));
  const closeForm = useCloseForm(useFormState({ control }).isDirty);

  function getDestination(): Href | undefined {
    const { activeProfile, services } = runtime.store.getState();
    return editedService || activeProfile?.isSample
      ? undefined
      : { pathname: '/terminal', params: { serviceId: services.at(-1)?.id } };
  }

  const saveTestedService = useSaveTestedService(editedService, () => closeForm(getDestination()));

  async function testValues(values: SshFormValues): Promise<void> {
    Keyboard.dismiss();
    const settings = readSshSettings(values);
    await runConnectionTest(runtime, settings, {
      testShellSignIn: (remoteShell, url) => testSignIn(settings, remoteShell, url),
      onProgress: setReport,
    });
  }

  async function saveValues(values: SshFormValues): Promise<void> {
    Keyboard.dismiss();
    const settings = readSshSettings(values);
    const wasCredentialRefused = values.authKind === 'password' && findCurrentRefusal(settings, report) !== undefined;
    const finalReport = await runConnectionTest(
      runtime,
      { ...settings, hostKey: findApprovedKey(settings) },
      { wasCredentialRefused },
    );
    // A pass is not shown, because it does not include signing in.
    if (!hasPassedAddress(finalReport)) {
      setReport(finalReport);
    }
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

  const fields = (
    <>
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
      <SignInFields control={control} report={report} />
      {editedService && (
        <RemoveServiceButton service={editedService} isDisabled={saving.isPending} onConfirm={closeForm} />
      )}
    </>
  );

  return (
    <>
      <FormScreen footer={!hasPrompt && footer}>
        {hasPrompt && testing.isPending ? (
          <SignInPrompt serviceName={testing.variables.name} session={session} />
        ) : (
          fields
        )}
      </FormScreen>
      {!testing.isIdle && (
        <View aria-hidden style={styles.hiddenPage}>
          <TerminalPage session={session} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The page holds the SSH client. With `display: 'none'`, React Native would destroy the native web view.
  hiddenPage: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
});
