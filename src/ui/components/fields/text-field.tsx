import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, type TextInputInstance, type TextInputProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import type { ColorName } from '../../theme/themes';
import { IconButton } from '../controls/icon-button';
import { Text } from '../text';
import { FieldError } from './field-error';
import { TextInput } from './text-input';

interface TextFieldHandle {
  focus: () => void;
}

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextFieldHandle>;
  label: string;
  /** Masks the value and adds a button that reveals it. */
  isSecret?: boolean;
  /** Shows the value in the monospace typeface. */
  isCode?: boolean;
  trailing?: ReactNode;
  errorTitle?: string;
  errorMessage?: string;
  onBlur?: () => void;
}

/** A labelled input, on its own or as a row of a ListGroup. */
export function TextField({
  ref,
  label,
  isSecret = false,
  isCode = false,
  trailing,
  errorTitle,
  errorMessage,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { formatMessage } = useI18n();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = errorMessage !== undefined;
  const hasRing = hasError || isFocused;
  const ringColor = hasError ? 'danger' : 'accent';

  function focusInput(): void {
    inputRef.current?.focus();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <View>
      <View style={styles.field}>
        <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.content}>
          <View style={styles.labelledInput}>
            <Text aria-hidden variant="caption" color={hasRing ? ringColor : 'textSecondary'}>
              {label}
            </Text>
            <TextInput
              ref={inputRef}
              aria-label={label}
              aria-invalid={hasError}
              accessibilityHint={errorMessage}
              {...inputProps}
              secureTextEntry={isSecret && !isRevealed}
              onFocus={() => setIsFocused(true)}
              onBlur={handleBlur}
              style={isCode && styles.code}
            />
          </View>
          {trailing}
        </Pressable>
        {isSecret && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={formatMessage(isRevealed ? 'common.hideValue' : 'common.showValue')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {hasRing && <View style={styles.ring(ringColor)} />}
      </View>
      {hasError && <FieldError title={errorTitle} message={errorMessage} />}
    </View>
  );
}

// trailing wraps below the input when less than this width would remain.
const MIN_INPUT_WIDTH = 170;

const styles = StyleSheet.create((theme, runtime) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: theme.spacing.xs,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.md,
    paddingVertical: 10,
  },
  labelledInput: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_INPUT_WIDTH * runtime.fontScale },
  code: { fontFamily: theme.typography.code.fontFamily, fontSize: theme.typography.label.fontSize },
  ring: (color: ColorName) => ({
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: theme.radii.card,
    borderWidth: 2,
    borderColor: theme.colors[color],
  }),
}));
