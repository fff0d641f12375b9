import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useRuntime } from '@/connections/runtime-context';
import { upsertRoutingRule } from '@/database/repositories/routing-rule-repository';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { createFormResolver } from '@/ui/components/fields/create-form-resolver';
import { playErrorHaptic, playSuccessHaptic } from '@/ui/haptics';
import { FormScreen } from '@/ui/navigation/form-screen';
import { useUnsavedChangesGuard } from '@/ui/navigation/use-unsaved-changes-guard';

import { useRuleMutation } from '../use-routing-rules';
import { ConditionFields } from './condition-fields';
import { MAX_NAME_LENGTH, type RuleFormInput, type RuleFormOutput, ruleFormSchema } from './rule-form';
import { TargetFields } from './target-fields';

interface RuleEditorProps {
  profileId: string;
  /** Undefined for a new rule. */
  ruleId?: string;
  initialInput: RuleFormInput;
}

export function RuleEditor({ profileId, ruleId, initialInput }: RuleEditorProps): ReactNode {
  const router = useRouter();
  const { platform } = useRuntime();
  const { formatMessage } = useI18n();
  const { control, setValue, handleSubmit } = useForm({
    defaultValues: initialInput,
    resolver: createFormResolver(ruleFormSchema),
  });
  const { isDirty } = useFormState({ control });
  const disableGuard = useUnsavedChangesGuard(isDirty);
  const upsert = useRuleMutation(upsertRoutingRule);

  function closeEditor(): void {
    playSuccessHaptic();
    disableGuard();
    router.back();
  }

  // The keyboard would cover the Server row, which cannot take the focus.
  function revealErrors(): void {
    playErrorHaptic();
    Keyboard.dismiss();
  }

  function saveRule({ target, ...fields }: RuleFormOutput): void {
    const id = ruleId ?? platform.generateUuid();
    upsert.mutate({ ...fields, ...target, id, profileId }, { onSuccess: closeEditor });
  }

  return (
    <FormScreen
      footer={
        <Button
          label={formatMessage('common.save')}
          isLoading={upsert.isPending || upsert.isSuccess}
          onPress={() => void handleSubmit(saveRule, revealErrors)()}
        />
      }
    >
      <ControlledTextField
        control={control}
        name="name"
        label={formatMessage('routing.name')}
        placeholder={formatMessage('routing.name.placeholder')}
        returnKeyType="done"
        invalidMessage={formatMessage('routing.name.error')}
        autoCapitalize="sentences"
        maxLength={MAX_NAME_LENGTH}
      />
      <ConditionFields control={control} setValue={setValue} />
      <TargetFields control={control} />
    </FormScreen>
  );
}
