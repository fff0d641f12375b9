import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PinPad } from '@/ui/components/fields/pin-pad';
import { Text } from '@/ui/components/text';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from './pin-hash';

interface PinPromptProps {
  title: string;
  message: string;
  /** Replaces `message`. */
  errorMessage?: string;
  isDisabled?: boolean;
  isBusy: boolean;
  onSubmit: (pin: string) => void;
}

export function PinPrompt({ title, message, errorMessage, ...padProps }: PinPromptProps): ReactNode {
  return (
    <ScrollScreen>
      <View style={styles.prompt}>
        <View style={styles.text}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text
            variant="paragraph"
            color={errorMessage === undefined ? 'textSecondary' : 'danger'}
            align="center"
            isTabular
            style={styles.message}
          >
            {errorMessage ?? message}
          </Text>
        </View>
        <PinPad minLength={MIN_PIN_LENGTH} maxLength={MAX_PIN_LENGTH} {...padProps} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: theme.spacing.md },
  text: { maxWidth: 320, gap: theme.spacing.sm },
  // Three lines, so that the keys do not move when the message changes.
  message: { minHeight: 66 },
}));
