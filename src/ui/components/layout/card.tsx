import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface CardProps extends ViewProps {
  /** Pass `false` when the content pads itself, as a row does. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactNode {
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderCurve: 'continuous',
    backgroundColor: theme.colors.surface,
  },
  padded: { padding: theme.spacing.lg },
}));
