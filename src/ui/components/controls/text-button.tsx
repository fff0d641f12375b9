import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Spinner } from '../feedback/spinner';
import { Text } from '../text';
import type { ButtonAction } from './button';
import { Pressable } from './pressable';

export type TextButtonProps = Omit<ButtonAction, 'icon'>;

/** A short action at the end of a line of text. Its touch target does not add to the line's height. */
export function TextButton({ label, isLoading = false, isDisabled, onPress }: TextButtonProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      isBusy={isLoading}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isLoading ? (
        <Spinner color="accent" />
      ) : (
        <Text variant="bodyStrong" color="accent">
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    marginVertical: -theme.spacing.md,
    paddingVertical: theme.spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
