import { zodResolver } from '@hookform/resolvers/zod';
import { getServiceDefinition, type ServiceType } from '@media-control/services/registry';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useNavigation } from 'expo-router';
import { useForm, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ROUTES } from '@/connections/routing/connection-state';
import type { ConnectionSummary } from '@/connections/routing/connection-summary';
import { useRuntime } from '@/connections/runtime-context';
import { renameService } from '@/connections/service-actions';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';

import type { ConnectionSettings } from '../connection-test/connection-settings';
import { createDraftFromReport, hasPassedAddress, type TestReport } from '../connection-test/test-report';
import { useConnectionTest } from '../connection-test/use-connection-test';
import { createServiceFormSchema, type ServiceFormValues } from './form-schema';
import { readConnectionSettings } from './form-values';
import { selectResults } from './select-results';
import { type CloseForm, useCloseForm } from './use-close-form';
import { useSaveDraft } from './use-save-draft';

export interface ServiceFormOptions {
  type: ServiceType;
  initialValues: ServiceFormValues;
  editedService?: Service;
  /** The live connection of `editedService`. */
  summary?: ConnectionSummary;
}

interface ServiceFormModel {
  form: UseFormReturn<ServiceFormValues>;
  settings: ConnectionSettings;
  results: TestReport['results'];
  isCredentialRefused: boolean;
  hasTested: boolean;
  isTesting: boolean;
  isSaving: boolean;
  startTest: (options: { canRepeatRefusedLogin: boolean }) => void;
  startSave: () => void;
  closeForm: CloseForm;
}

export function useServiceForm({ type, initialValues, editedService, summary }: ServiceFormOptions): ServiceFormModel {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { formatMessage } = useI18n();
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createServiceFormSchema(getServiceDefinition(type), formatMessage)),
  });
  const { control } = form;
  const settings = useWatch({ control, compute: (values) => readConnectionSettings(type, values) });
  const initialSettings = readConnectionSettings(type, initialValues);
  const { report, isRunning, refusedCredentials, runTest } = useConnectionTest(
    initialSettings,
    summary?.status === 'unauthorised',
  );
  const closeForm = useCloseForm(useFormState({ control }).isDirty);
  const saveDraft = useSaveDraft(editedService, closeForm);

  async function saveValues(values: ServiceFormValues): Promise<void> {
    const submittedSettings = readConnectionSettings(type, values);
    const hasPassed = report !== undefined && hasPassedAddress(report) && isEqual(report.settings, submittedSettings);

    // A new name needs no server. Saving an unreachable service unchanged tests it again, as after a reinstallation.
    const isRetry = summary?.status === 'unreachable' && values.name === editedService?.name;
    if (editedService && isEqual(submittedSettings, initialSettings) && !hasPassed && !isRetry) {
      await renameService(runtime, editedService.id, values.name);
      closeForm();
      return;
    }

    const finalReport = hasPassed ? report : await runTest(submittedSettings);
    // The user may have discarded the form while the test ran.
    if (finalReport && hasPassedAddress(finalReport) && navigation.isFocused()) {
      const failedRoute = ROUTES.find((route) => finalReport.results[route]?.status === 'failed');
      await saveDraft(
        createDraftFromReport(values.name, finalReport),
        failedRoute &&
          formatMessage('serviceForm.savedWithFailure', {
            address: formatMessage(`serviceForm.address.${failedRoute}`),
          }),
      );
    }
  }

  const saveMutation = useMutation({
    mutationFn: saveValues,
    onError: () =>
      showToast({
        kind: 'error',
        title: formatMessage('serviceForm.saveFailed'),
        message: formatMessage('serviceForm.storageAdvice'),
      }),
  });

  function submitForm(handleValues: (values: ServiceFormValues) => unknown): void {
    Keyboard.dismiss();
    void form.handleSubmit((values) => void handleValues(values))();
  }

  return {
    form,
    settings,
    results: selectResults({ settings, initialSettings, report, summary }),
    isCredentialRefused: isEqual(settings.secrets.credentials, refusedCredentials),
    hasTested: report !== undefined && !isRunning,
    isTesting: isRunning,
    isSaving: saveMutation.isPending,
    startTest: (options) => submitForm((values) => runTest(readConnectionSettings(type, values), options)),
    startSave: () => submitForm(saveMutation.mutate),
    closeForm,
  };
}
