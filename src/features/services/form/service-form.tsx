import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { PairingSection } from '@/features/companion/pairing-section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { FormScreen } from '@/ui/navigation/form-screen';

import { ServiceRow } from '../service-row';
import { FormButtons } from './form-buttons';
import { RemoveServiceButton } from './remove-service-button';
import { ServiceFields } from './service-fields';
import { type ServiceFormOptions, useServiceForm } from './use-service-form';

/** The form of Add Service and Edit Service, generated from the service's definition. */
export function ServiceForm(options: ServiceFormOptions): ReactNode {
  const { editedService } = options;
  const { form, fieldProps, hasTested, isTesting, isSaving, startTest, startSave, closeForm } = useServiceForm(options);

  const footer = (
    <FormButtons
      hasTested={hasTested}
      isTesting={isTesting && !isSaving}
      isSaving={isSaving}
      onTest={() => startTest({ canRepeatRefusedLogin: true })}
      onSave={startSave}
    />
  );

  return (
    <FormProvider {...form}>
      <FormScreen footer={footer}>
        {editedService && (
          <ListGroup>
            <ServiceRow service={editedService} />
          </ListGroup>
        )}
        {editedService?.authKind === 'pairing' && <PairingSection service={editedService} />}
        <ServiceFields {...fieldProps} isTesting={isTesting} onRemedyApplied={startTest} />
        {editedService && <RemoveServiceButton service={editedService} isDisabled={isSaving} onConfirm={closeForm} />}
      </FormScreen>
    </FormProvider>
  );
}
