import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ButtonRow } from '@/ui/components/controls/button-row';
import { FormScreen } from '@/ui/navigation/form-screen';

import { RemoveServiceButton } from './remove-service-button';
import { ServiceFields } from './service-fields';
import { ServiceStatusCard } from './service-status-card';
import { type ServiceFormOptions, useServiceForm } from './use-service-form';

/** The form of Add Service and Edit Service, generated from the service's definition. */
export function ServiceForm(options: ServiceFormOptions): ReactNode {
  const { editedService, summary } = options;
  const { formatMessage } = useI18n();
  const { form, fieldProps, hasTested, isTesting, isSaving, startTest, startSave, closeForm } = useServiceForm(options);

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={formatMessage(hasTested ? 'serviceForm.testAgain' : 'serviceForm.test')}
        isLoading={isTesting && !isSaving}
        isDisabled={isSaving}
        onPress={() => startTest({ canRepeatRefusedLogin: true })}
      />
      <Button
        label={formatMessage('common.save')}
        isLoading={isSaving}
        isDisabled={isTesting && !isSaving}
        onPress={startSave}
      />
    </ButtonRow>
  );

  return (
    <FormProvider {...form}>
      <FormScreen footer={footer}>
        {editedService && summary && <ServiceStatusCard service={editedService} summary={summary} />}
        <ServiceFields {...fieldProps} isTesting={isTesting} onRemedyApplied={startTest} />
        {editedService && <RemoveServiceButton service={editedService} isDisabled={isSaving} onConfirm={closeForm} />}
      </FormScreen>
    </FormProvider>
  );
}
