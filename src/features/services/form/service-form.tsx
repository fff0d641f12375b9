import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PairingSection } from '@/features/companion/pairing-section';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ListGroup } from '@/ui/components/lists/list-group';
import { FormScreen } from '@/ui/navigation/form-screen';

import { ServiceRow } from '../service-row';
import { RemoveServiceButton } from './remove-service-button';
import { ServiceFields } from './service-fields';
import { type ServiceFormOptions, useServiceForm } from './use-service-form';

/** The form of Add Service and Edit Service, generated from the service's definition. */
export function ServiceForm(options: ServiceFormOptions): ReactNode {
  const { editedService } = options;
  const { formatMessage } = useI18n();
  const { form, fieldProps, hasTested, isTesting, isSaving, startTest, startSave, closeForm } = useServiceForm(options);

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={formatMessage(hasTested ? 'serviceForm.testAgain' : 'serviceForm.test')}
        isLoading={isTesting && !isSaving}
        isDisabled={isSaving}
        onPress={() => startTest({ canRepeatRefusedLogin: true })}
        style={styles.button}
      />
      <Button
        label={formatMessage('common.save')}
        isLoading={isSaving}
        isDisabled={isTesting && !isSaving}
        onPress={startSave}
        style={styles.button}
      />
    </View>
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

// Narrower than in ButtonRow: stacked above the keyboard, the buttons would leave a small phone no room for a field.
const MIN_BUTTON_WIDTH = 110;

const styles = StyleSheet.create((theme, runtime) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.md },
  button: { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * runtime.fontScale, paddingHorizontal: theme.spacing.sm },
}));
