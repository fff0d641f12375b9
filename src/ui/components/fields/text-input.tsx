import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { getMaxFontScale } from '../../theme/typography';

/** The themed input inside TextField and SearchField. Autocorrection is off, because most values are names, URLs or keys. */
export function TextInput({ style, ...inputProps }: TextInputProps & { ref?: Ref<TextInputInstance> }): ReactNode {
  const { colors } = useUnistyles().theme;

  return (
    <NativeTextInput
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      maxFontSizeMultiplier={getMaxFontScale('bodyLarge')}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    minWidth: 0,
    minHeight: theme.typography.bodyLarge.lineHeight,
    padding: 0,
    fontFamily: theme.typography.bodyLarge.fontFamily,
    fontSize: theme.typography.bodyLarge.fontSize,
    color: theme.colors.text,
    // The enclosing field draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
