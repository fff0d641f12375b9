import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '../../theme/themes';
import { Text } from '../text';

/** A row of a `ListGroup`: a label above text that has to be read character by character. */
export function CodeRow({ label, code, color }: { label: string; code: string; color?: ColorName }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text selectable variant="code" color={color}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: theme.spacing.xs, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
}));
