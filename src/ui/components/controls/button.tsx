import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '../../theme/themes';
import { Spinner } from '../feedback/spinner';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';
import { Pressable, type PressableProps } from './pressable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  plain: 'accent',
  destructive: 'danger',
  artworkAccent: 'artworkScrim',
  artworkPrimary: 'artworkScrim',
  artworkSecondary: 'onArtwork',
  artworkPlain: 'artworkAccent',
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

/** A button whose look is chosen by the component that shows it. */
export interface ButtonAction {
  label: string;
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction, Pick<PressableProps, 'style' | 'aria-label'> {
  variant?: ButtonVariant;
  /** `medium` is for buttons inside a card. */
  size?: 'large' | 'medium';
  isIconFilled?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isIconFilled,
  isLoading = false,
  isDisabled,
  onPress,
  style,
  'aria-label': accessibleName,
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];

  return (
    <Pressable
      aria-label={accessibleName ?? label}
      isBusy={isLoading}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} isFilled={isIconFilled} />
      )}
      <Text variant="headline" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.pill,
  },
  label: { flexShrink: 1 },
  large: { minHeight: theme.sizes.button, paddingHorizontal: 20 },
  medium: { minHeight: theme.sizes.touchTarget, paddingHorizontal: theme.spacing.lg },
  primary: { backgroundColor: theme.colors.accent },
  secondary: { backgroundColor: theme.colors.surfaceRaised },
  tinted: { backgroundColor: theme.tints.accent },
  plain: {},
  destructive: { backgroundColor: theme.tints.danger },
  artworkAccent: { backgroundColor: theme.colors.artworkAccent },
  artworkPlain: {},
  artworkPrimary: { backgroundColor: theme.colors.onArtwork },
  artworkSecondary: {
    backgroundColor: theme.colors.artworkControl,
    borderWidth: 1,
    borderColor: theme.colors.artworkBorder,
  },
}));
