import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { useRuntime } from '@/connections/runtime-context';
import { useService } from '@/connections/use-services';
import { upsertSavedCommand } from '@/database/repositories/saved-command-repository';
import type { SavedCommand } from '@/database/schema/saved-commands';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { createFormResolver } from '@/ui/components/fields/create-form-resolver';
import { Footnote } from '@/ui/components/lists/footnote';
import { FormScreen } from '@/ui/navigation/form-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { useUnsavedChangesGuard } from '@/ui/navigation/use-unsaved-changes-guard';

import { type CommandFormValues, createCommandSchema } from './command-schema';
import { useCommandMutation, useSavedCommands } from './use-saved-commands';

function CommandForm({ service, editedCommand }: { service: Service; editedCommand?: SavedCommand }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { generateUuid } = useRuntime().platform;
  const saving = useCommandMutation(upsertSavedCommand);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { name: editedCommand?.name ?? '', command: editedCommand?.command ?? '' },
    resolver: createFormResolver(createCommandSchema(formatMessage)),
  });
  const disableGuard = useUnsavedChangesGuard(useFormState({ control }).isDirty);

  function closeForm(): void {
    disableGuard();
    router.back();
  }

  function saveCommand(values: CommandFormValues): void {
    saving.mutate(
      { ...values, id: editedCommand?.id ?? generateUuid(), serviceId: service.id },
      { onSuccess: closeForm },
    );
  }

  const footer = (
    <Button
      label={formatMessage('common.save')}
      isLoading={saving.isPending}
      onPress={() => void handleSubmit(saveCommand)()}
    />
  );

  return (
    <FormScreen footer={footer}>
      <ControlledTextField
        control={control}
        name="name"
        label={formatMessage('serviceForm.name')}
        autoCapitalize="sentences"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('command')}
      />
      {/* iOS turns quotes and double hyphens into typographic ones on every keyboard but this one. */}
      <ControlledTextField
        control={control}
        name="command"
        label={formatMessage('savedCommands.command')}
        keyboardType="ascii-capable"
        multiline
        isCode
      />
      <Footnote>{formatMessage('savedCommands.note', { service: service.name })}</Footnote>
    </FormScreen>
  );
}

export function CommandEditorScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { serviceId = '', commandId } = useLocalSearchParams<{ serviceId?: string; commandId?: string }>();
  const service = useService(serviceId);
  const commands = useSavedCommands(serviceId);

  if (!service) {
    return <Redirect href="/terminal" />;
  }
  return (
    <>
      <ScreenHeader title={formatMessage(commandId === undefined ? 'savedCommands.add' : 'savedCommands.edit')} />
      {commands && <CommandForm service={service} editedCommand={commands.find(({ id }) => id === commandId)} />}
    </>
  );
}
