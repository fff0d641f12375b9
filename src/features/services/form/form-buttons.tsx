import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';

interface FormButtonsProps {
  hasTested: boolean;
  /** False for the test that is part of saving. */
  isTesting: boolean;
  isSaving: boolean;
  onTest: () => void;
  onSave: () => void;
}

export function FormButtons({ hasTested, isTesting, isSaving, onTest, onSave }: FormButtonsProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={formatMessage(hasTested ? 'serviceForm.testAgain' : 'serviceForm.test')}
        isLoading={isTesting}
        isDisabled={isSaving}
        onPress={onTest}
        style={styles.button}
      />
      <Button
        label={formatMessage('common.save')}
        isLoading={isSaving}
        isDisabled={isTesting}
        onPress={onSave}
        style={styles.button}
      />
    </View>
  );
}

// Narrower than in ButtonRow: stacked above the keyboard, the buttons would leave a small phone no room for a field.
const MIN_BUTTON_WIDTH = 110;

const styles = StyleSheet.create((theme, runtime) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.md },
  button: { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * runtime.fontScale, paddingHorizontal: theme.spacing.sm },
}));
