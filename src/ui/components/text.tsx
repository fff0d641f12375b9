import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '../theme/themes';
import { getMaxFontScale, type TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width. Set it on numbers that change. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[styles.text(variant, color), align && styles[align], isTabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName) => ({
    ...theme.typography[variant],
    color: theme.colors[color],
  }),
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
}));
