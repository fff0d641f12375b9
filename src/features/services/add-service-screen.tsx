import { getServiceDefinition, isServiceType } from '@media-control/services/registry';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { createEmptyFormValues } from './form/form-values';
import { ServiceForm } from './form/service-form';

export function AddServiceScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { type } = useLocalSearchParams<{ type: string }>();

  if (!isServiceType(type)) {
    return <Redirect href="/services" />;
  }
  return (
    <>
      <ScreenHeader
        title={formatMessage('serviceForm.addTitle', { service: getServiceDefinition(type).displayName })}
      />
      <ServiceForm key={type} type={type} initialValues={createEmptyFormValues(type)} />
    </>
  );
}
