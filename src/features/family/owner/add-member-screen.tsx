import { Redirect, useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { MAX_NAME_LENGTH } from '@/features/services/form/form-schema';
import { FormTextField } from '@/features/services/form/form-text-field';
import { readProxySecrets } from '@/features/services/form/form-values';
import { ProxyFields } from '@/features/services/form/proxy-fields';
import { useBlockedService } from '@/features/services/use-blocked-services';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { createFormResolver } from '@/ui/components/fields/create-form-resolver';
import { Columns } from '@/ui/components/layout/columns';
import { Footnote } from '@/ui/components/lists/footnote';
import { FormScreen } from '@/ui/navigation/form-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { useUnsavedChangesGuard } from '@/ui/navigation/use-unsaved-changes-guard';
import { useIsWide } from '@/ui/theme/use-is-wide';

import type { Family } from '../setup/family';
import { addMember, reconcileAccounts } from '../setup/family-actions';
import { hasManagedAccounts } from '../sharing';
import { AccessSection } from './access-section';
import { getMemberHref, PAYWALL_HREF } from './family-links';
import { FamilyLoader } from './family-loader';
import { createMemberFormSchema, type MemberFormValues } from './member-form-schema';
import { MemberPreview } from './member-preview';
import { useFamilyMutation } from './use-family';

const EMPTY_VALUES: MemberFormValues = { name: '', proxy: { username: '', password: '', headers: [] } };

function MemberForm({ family }: { family: Family }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isWide = useIsWide();
  const existingNames = family.members.map(({ name }) => name);
  const form = useForm({
    defaultValues: EMPTY_VALUES,
    resolver: createFormResolver(createMemberFormSchema(existingNames, formatMessage)),
  });
  const disableGuard = useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);
  const reconciliation = useFamilyMutation(reconcileAccounts);
  const addition = useFamilyMutation(addMember, (memberId) => {
    disableGuard();
    // After a failure, the member's screen offers to try again.
    reconciliation.mutate(undefined, { onSettled: () => router.replace(getMemberHref(memberId)) });
  });
  const submitForm = form.handleSubmit(({ name, proxy }) => addition.mutate({ name, proxy: readProxySecrets(proxy) }));
  const blockedService = useBlockedService(family.sharedServices.filter(hasManagedAccounts));

  const createButton = (
    <Button
      label={formatMessage('family.member.create')}
      isLoading={addition.isPending || addition.isSuccess}
      isDisabled={blockedService !== undefined}
      onPress={() => void submitForm()}
    />
  );

  return (
    <FormProvider {...form}>
      <FormScreen width="full" footer={createButton}>
        <Columns
          primary={
            <>
              <FormTextField
                name="name"
                label={formatMessage('serviceForm.name')}
                autoCapitalize="words"
                autoFocus
                maxLength={MAX_NAME_LENGTH}
              />
              <AccessSection services={family.sharedServices} />
              {blockedService && <WriteBlockNote service={blockedService} />}
              {family.proxiedServiceIds.length > 0 && (
                <>
                  <Footnote icon={ShieldCheck}>{formatMessage('family.member.proxyNote')}</Footnote>
                  <ProxyFields />
                </>
              )}
            </>
          }
          secondary={isWide && <MemberPreview />}
        />
      </FormScreen>
    </FormProvider>
  );
}

export function AddMemberScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const isUnlocked = useRuntimeState(canUsePaidFeatures);

  if (!isUnlocked) {
    return <Redirect href={PAYWALL_HREF} />;
  }
  return (
    <>
      <ScreenHeader title={formatMessage('family.addMember')} />
      <FamilyLoader>{(family) => <MemberForm family={family} />}</FamilyLoader>
    </>
  );
}
