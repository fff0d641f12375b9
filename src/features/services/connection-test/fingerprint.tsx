import { chunk } from 'es-toolkit/array/chunk';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/ui/components/text';

const BYTES_PER_LINE = 8;

/** Colon-separated bytes, as `openssl x509 -fingerprint` prints them. */
function formatFingerprint(fingerprint: string): string {
  const bytes = fingerprint.toUpperCase().match(/../g) ?? [];
  return chunk(bytes, BYTES_PER_LINE)
    .map((line) => line.join(':'))
    .join('\n');
}

export function Fingerprint({ label, fingerprint }: { label: string; fingerprint: string }): ReactNode {
  return (
    <View accessible style={styles.fingerprint}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text selectable variant="code" style={styles.digits}>
        {formatFingerprint(fingerprint)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fingerprint: { maxWidth: '100%', gap: theme.spacing.xs },
  digits: { fontSize: theme.typography.body.fontSize, lineHeight: theme.typography.body.lineHeight },
}));
