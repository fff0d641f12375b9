import { getServiceDefinition } from '@media-control/services/registry';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import type { ServiceSecrets } from '@/connections/service-secrets';
import { useConnectionSummary, useService } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { createSavedFormValues } from '@/features/services/form/form-values';
import { SignInSection } from '@/features/services/form/sign-in-section';
import { useServiceForm } from '@/features/services/form/use-service-form';
import { ServiceLogo } from '@/features/services/service-logo';
import { useServiceSecrets } from '@/features/services/use-service-secrets';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { FormScreen } from '@/ui/navigation/form-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { FamilyHeading } from '../family-heading';
import { hasManagedAccounts } from '../sharing';

/** The service form reduced to a user's own sign-in: a member can change no address, pin or proxy setting. */
function SignInForm({ service, secrets }: { service: Service; secrets: ServiceSecrets }): ReactNode {
  const { formatMessage } = useI18n();
  const summary = useConnectionSummary(service.id);
  const initialValues = createSavedFormValues(service, { ...secrets, credentials: {} });
  const { form, fieldProps, hasTested, isSaving, startSave } = useServiceForm({
    type: service.type,
    initialValues,
    editedService: service,
    summary,
  });

  return (
    <FormProvider {...form}>
      <FormScreen footer={<Button label={formatMessage('common.continue')} isLoading={isSaving} onPress={startSave} />}>
        <FamilyHeading
          illustration={<ServiceLogo type={service.type} size={72} />}
          title={service.name}
          message={formatMessage('familyMode.signIn.message')}
        />
        <SignInSection
          definition={{ ...getServiceDefinition(service.type), authKinds: [service.authKind] }}
          isCredentialRefused={hasTested && fieldProps.isCredentialRefused}
          connectToService={fieldProps.connectToService}
        />
      </FormScreen>
    </FormProvider>
  );
}

function SignInContent({ service }: { service: Service }): ReactNode {
  const { isPending, data: secrets } = useServiceSecrets(service);
  return !isPending && <SignInForm service={service} secrets={secrets ?? { credentials: {} }} />;
}

export function SignInScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { serviceId } = useLocalSearchParams<{ serviceId?: string }>();
  // Saving replaces the service, which must not reset the form while the modal closes.
  const [service] = useState(useService(serviceId));

  if (!service || hasManagedAccounts(service)) {
    return <Redirect href="/family-mode" />;
  }
  return (
    <>
      <ScreenHeader title={formatMessage('familyMode.title')} />
      <SignInContent service={service} />
    </>
  );
}
