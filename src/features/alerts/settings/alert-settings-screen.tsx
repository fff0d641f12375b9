import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { readNtfyToken } from '@/connections/ntfy-token';
import type { Runtime } from '@/connections/runtime';
import { useRuntime } from '@/connections/runtime-context';
import { readAlertPreferences } from '@/database/repositories/alert-settings-repository';
import type { AlertPreferences } from '@/database/schema/alerts';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { createFormResolver } from '@/ui/components/fields/create-form-resolver';
import { Columns } from '@/ui/components/layout/columns';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { playErrorHaptic, playSuccessHaptic } from '@/ui/haptics';
import { FormScreen } from '@/ui/navigation/form-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { useUnsavedChangesGuard } from '@/ui/navigation/use-unsaved-changes-guard';

import { DeliveryBanner } from '../delivery-banner';
import { useAlertPreferences } from '../queries';
import { ALERT_QUERY_KEYS } from '../query-keys';
import { type AlertFormOutput, alertFormSchema, createFormInput } from './alert-form';
import { ConnectionCard } from './connection-card';
import { DigestFields, EventFields, ThresholdFields } from './event-fields';
import { saveAlertPreferences } from './save-preferences';
import { TestButton } from './test-button';
import { TransportFields } from './transport-fields';

const TOPIC_SUFFIX_LENGTH = 12;

async function readSavedToken({ platform, database }: Runtime, profileId: string): Promise<string> {
  return (await readNtfyToken(platform.secretStore, await readAlertPreferences(database, profileId))) ?? '';
}

export function AlertSettingsScreen(): ReactNode {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const preferences = useAlertPreferences();
  const profileId = preferences?.profileId;
  const { data: ntfyToken } = useQuery({
    queryKey: [...ALERT_QUERY_KEYS.ntfyToken, profileId],
    queryFn: profileId === undefined ? skipToken : () => readSavedToken(runtime, profileId),
    gcTime: 0,
  });

  return (
    <>
      <ScreenHeader title={formatMessage('alerts.settings')} />
      {preferences && ntfyToken !== undefined ? (
        <AlertSettingsForm preferences={preferences} ntfyToken={ntfyToken} />
      ) : (
        <ScrollScreen width="full">
          <ListSkeleton leading="tile" />
        </ScrollScreen>
      )}
    </>
  );
}

function AlertSettingsForm({
  preferences,
  ntfyToken,
}: {
  preferences: AlertPreferences;
  ntfyToken: string;
}): ReactNode {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const showStorageError = useShowStorageError();
  // On an open ntfy server, anyone who guesses a topic can read it.
  const [suggestedTopic] = useState(() => `media-${runtime.platform.generateUuid().slice(-TOPIC_SUFFIX_LENGTH)}`);
  const { control, reset, handleSubmit } = useForm({
    defaultValues: createFormInput({ ...preferences, ntfyTopic: preferences.ntfyTopic || suggestedTopic }, ntfyToken),
    resolver: createFormResolver(alertFormSchema),
  });
  const { isDirty } = useFormState({ control });
  const transport = useWatch({ control, name: 'transport' });
  const isTransportSaved = transport !== 'off' && transport === preferences.transport;
  useUnsavedChangesGuard(isDirty);

  const saveMutation = useMutation({
    mutationFn: (form: AlertFormOutput) => saveAlertPreferences(runtime, preferences.profileId, form),
    onSuccess(_result, form) {
      playSuccessHaptic();
      reset(createFormInput(form, form.ntfyToken));
    },
    onError: showStorageError,
  });

  const saveButton = (
    <Button
      label={formatMessage('common.save')}
      isLoading={saveMutation.isPending}
      isDisabled={!isDirty}
      onPress={() => void handleSubmit((form) => saveMutation.mutate(form), playErrorHaptic)()}
    />
  );

  return (
    <FormScreen
      width="full"
      footer={isTransportSaved && !isDirty ? <TestButton preferences={preferences} /> : saveButton}
    >
      {isTransportSaved && <DeliveryBanner transport={transport} />}
      <Columns
        primary={
          <>
            <TransportFields control={control} />
            {isTransportSaved && <ConnectionCard transport={transport} />}
            <EventFields control={control} />
          </>
        }
        secondary={
          <>
            <DigestFields control={control} />
            <ThresholdFields control={control} />
          </>
        }
      />
    </FormScreen>
  );
}
