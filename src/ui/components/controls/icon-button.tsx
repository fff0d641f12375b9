import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { IconCircle, type IconCircleProps } from './icon-circle';
import { Pressable } from './pressable';

export interface IconButtonProps extends IconCircleProps {
  /** The accessible name. */
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({ label, isDisabled, onPress, ...circleProps }: IconButtonProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      isBusy={circleProps.isLoading}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <IconCircle {...circleProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { width: theme.sizes.touchTarget, borderRadius: theme.radii.pill },
}));
