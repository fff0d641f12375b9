import { getServiceDefinition, isServiceType } from '@media-control/services/registry';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isCompanion } from '@/connections/companion-service';
import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { createEmptyFormValues } from './form/form-values';
import { ServiceForm } from './form/service-form';
import { SshForm } from './ssh-form/ssh-form';

export function AddServiceScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { type } = useLocalSearchParams<{ type: string }>();

  if (!isServiceType(type)) {
    return <Redirect href="/services" />;
  }
  if (isCompanion({ type })) {
    return <Redirect href="/scanner" />;
  }
  return (
    <>
      <ScreenHeader
        title={formatMessage('serviceForm.addTitle', { service: getServiceDefinition(type).displayName })}
      />
      {type === 'ssh' ? (
        <SshForm />
      ) : (
        <ServiceForm key={type} type={type} initialValues={createEmptyFormValues(type)} />
      )}
    </>
  );
}
