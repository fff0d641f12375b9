import type { HttpClient } from '@media-control/services/http/http-client';
import { getServiceDefinition, type ServiceType } from '@media-control/services/registry';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useNavigation } from 'expo-router';
import { useForm, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { ConnectionSummary } from '@/connections/routing/connection-summary';
import { useRuntime } from '@/connections/runtime-context';
import { renameService } from '@/connections/service-actions';
import { createServiceHttpClient } from '@/connections/service-http-client';
import type { Service } from '@/database/schema/services';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';
import { announceText } from '@/ui/announcements';
import { createFormResolver } from '@/ui/components/fields/create-form-resolver';
import { playErrorHaptic, playSuccessHaptic } from '@/ui/haptics';

import type { ConnectionSettings } from '../connection-test/connection-settings';
import { findProbedAddress, hasPassedAddress, type TestReport } from '../connection-test/test-report';
import { type RunTestOptions, useConnectionTest } from '../connection-test/use-connection-test';
import { createServiceFormSchema, type ServiceFormValues } from './form-schema';
import { readConnectionSettings } from './form-values';
import { selectResults } from './select-results';
import { type CloseForm, useCloseForm } from './use-close-form';
import type { ConnectToService } from './use-code-sign-in';
import { type ProxyDisclosure, useProxyDisclosure } from './use-proxy-disclosure';
import { useSaveTestedService } from './use-save-tested-service';

export interface ServiceFormOptions {
  type: ServiceType;
  initialValues: ServiceFormValues;
  editedService?: Service;
  /** The live connection of `editedService`. */
  summary?: ConnectionSummary;
}

interface ServiceFormModel {
  form: UseFormReturn<ServiceFormValues>;
  fieldProps: {
    settings: ConnectionSettings;
    results: TestReport['results'];
    isCredentialRefused: boolean;
    proxyDisclosure: ProxyDisclosure;
    connectToService: ConnectToService;
  };
  hasTested: boolean;
  isTesting: boolean;
  isSaving: boolean;
  startTest: (options?: RunTestOptions) => void;
  startSave: () => void;
  closeForm: CloseForm;
}

export function useServiceForm({ type, initialValues, editedService, summary }: ServiceFormOptions): ServiceFormModel {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { formatMessage } = useI18n();
  const form = useForm({
    defaultValues: initialValues,
    resolver: createFormResolver(createServiceFormSchema(getServiceDefinition(type), formatMessage)),
  });
  const { control } = form;
  const settings = useWatch({ control, compute: (values) => readConnectionSettings(type, values) });
  const initialSettings = readConnectionSettings(type, initialValues);
  const { report, isRunning, refusedCredentials, runTest } = useConnectionTest(initialSettings, editedService, summary);
  const closeForm = useCloseForm(useFormState({ control }).isDirty);
  const saveTestedService = useSaveTestedService(editedService, closeForm);
  const proxyDisclosure = useProxyDisclosure(form.setFocus);

  async function testValues(values: ServiceFormValues, options?: RunTestOptions): Promise<void> {
    const finalReport = await runTest(readConnectionSettings(type, values), options);
    if (finalReport) {
      const status = hasPassedAddress(finalReport) ? 'passed' : 'failed';
      const playHaptic = status === 'passed' ? playSuccessHaptic : playErrorHaptic;
      announceText(formatMessage(`serviceTest.status.${status}`));
      playHaptic();
    }
  }

  async function connectToService(): Promise<HttpClient | undefined> {
    Keyboard.dismiss();
    if (!(await form.trigger(['local.input', 'remote.input', 'proxy']))) {
      proxyDisclosure.setExpanded(form.getFieldState('proxy').invalid);
      return undefined;
    }
    const probeReport = await runTest(settings, { isProbeOnly: true });
    const address = probeReport && findProbedAddress(probeReport);
    return address && createServiceHttpClient({ platform: runtime.platform, address, secrets: settings.secrets });
  }

  async function saveValues(values: ServiceFormValues): Promise<void> {
    const submittedSettings = readConnectionSettings(type, values);
    const hasPassed = report !== undefined && hasPassedAddress(report) && isEqual(report.settings, submittedSettings);

    // A new name needs no server. Saving a failing service unchanged tests it again, as after a reinstallation.
    const isRetry = summary?.error !== undefined && values.name === editedService?.name;
    if (editedService && isEqual(submittedSettings, initialSettings) && !hasPassed && !isRetry) {
      await renameService(runtime, editedService.id, values.name);
      closeForm();
      return;
    }

    const canRepeatRefusedLogin = isRetry && report === undefined;
    const finalReport = hasPassed ? report : await runTest(submittedSettings, { canRepeatRefusedLogin });
    // The user may have discarded the form while the test ran.
    if (finalReport && navigation.isFocused()) {
      await saveTestedService(values.name, finalReport);
    }
  }

  const saveMutation = useMutation({ mutationFn: saveValues, onError: useShowStorageError() });

  function submitForm(handleValues: (values: ServiceFormValues) => unknown): void {
    Keyboard.dismiss();
    void form.handleSubmit(
      (values) => {
        // With the proxy fields hidden, the results are in view.
        proxyDisclosure.setExpanded(false);
        handleValues(values);
      },
      (errors) => proxyDisclosure.setExpanded(errors.proxy !== undefined),
    )();
  }

  return {
    form,
    fieldProps: {
      settings,
      proxyDisclosure,
      connectToService,
      results: selectResults({ settings, initialSettings, report, summary }),
      isCredentialRefused: isEqual(settings.secrets.credentials, refusedCredentials),
    },
    hasTested: report !== undefined && !isRunning,
    isTesting: isRunning,
    isSaving: saveMutation.isPending,
    startTest: (options) => submitForm((values) => testValues(values, options)),
    startSave: () => submitForm(saveMutation.mutate),
    closeForm,
  };
}
