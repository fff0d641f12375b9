import { type ReactNode, useState } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type ViewProps,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

type ManagedProp =
  'style' | 'children' | 'disabled' | 'onPointerEnter' | 'onPointerLeave' | 'onFocus' | 'onBlur' | 'onPressOut';

export interface PressableProps extends Omit<NativePressableProps, ManagedProp> {
  /** `opacity` suits a control with its own shape; `highlight` fills the background of a row. */
  feedback?: 'opacity' | 'highlight';
  isDisabled?: boolean;
  /** Ignores presses without looking disabled. */
  isBusy?: boolean;
  style?: ViewProps['style'];
  children?: ReactNode;
}

type SelectionProps = Pick<ViewProps, 'accessibilityState' | 'aria-selected'> & { 'aria-pressed'?: boolean };

/** iOS and Android have a selected state for every role. In ARIA, that of a button is `aria-pressed`. */
function getSelectionProps(role: PressableProps['role'], isSelected: boolean | undefined): SelectionProps {
  return role === 'button'
    ? { accessibilityState: { selected: isSelected }, 'aria-pressed': isSelected }
    : { 'aria-selected': isSelected };
}

/** The base of every control: a button with pressed, hovered, focused and disabled feedback. */
export function Pressable({
  feedback = 'opacity',
  isDisabled = false,
  isBusy = false,
  role = 'button',
  'aria-selected': isSelected,
  style,
  ...pressableProps
}: PressableProps): ReactNode {
  const [isHovered, setIsHovered] = useState(false);
  const [isFocusRingVisible, setIsFocusRingVisible] = useState(false);
  // The highlight would cover the tint of a selected row.
  const hoveredStyle = feedback === 'opacity' ? styles.hoveredOpacity : !isSelected && styles.highlighted;

  return (
    <NativePressable
      role={role}
      aria-busy={isBusy}
      {...getSelectionProps(role, isSelected)}
      {...pressableProps}
      disabled={isDisabled || isBusy}
      // React Native never calls onHoverIn on Android.
      onPointerEnter={({ nativeEvent }) => setIsHovered(nativeEvent.pointerType !== 'touch')}
      onPointerLeave={() => setIsHovered(false)}
      onFocus={() => setIsFocusRingVisible(true)}
      onBlur={() => setIsFocusRingVisible(false)}
      // A click also moves the focus, but only keyboard navigation needs the ring.
      onPressOut={() => setIsFocusRingVisible(false)}
      style={({ pressed }) => [
        !isDisabled && styles.enabled,
        isFocusRingVisible && styles.focusRing(feedback === 'opacity' ? 2 : -2),
        style,
        isHovered && !isDisabled && hoveredStyle,
        pressed && (feedback === 'opacity' ? styles.pressedOpacity : styles.highlighted),
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // On iPadOS this also enables the system's pointer hover effect.
  enabled: { cursor: 'pointer' },
  disabled: { opacity: theme.opacities.disabled },
  hoveredOpacity: { opacity: theme.opacities.hovered },
  pressedOpacity: { opacity: theme.opacities.pressed },
  highlighted: { backgroundColor: theme.colors.surfaceRaised },
  focusRing: (outlineOffset: number) => ({
    outlineColor: theme.colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset,
  }),
}));
