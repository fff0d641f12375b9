import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { SegmentBar } from '@/ui/components/status/segment-bar';
import { Text } from '@/ui/components/text';
import type { Tone } from '@/ui/theme/themes';

import { estimateStrength, MIN_PASSPHRASE_LENGTH, type PassphraseStrength } from './passphrase-rules';

const SEGMENT_TONES: Record<PassphraseStrength, Tone[]> = {
  tooShort: ['neutral', 'neutral', 'neutral'],
  weak: ['danger', 'neutral', 'neutral'],
  fair: ['warning', 'warning', 'neutral'],
  strong: ['success', 'success', 'success'],
};

export function StrengthHint({ passphrase }: { passphrase: string }): ReactNode {
  const { formatMessage } = useI18n();
  const strength = estimateStrength(passphrase);

  return (
    <View style={styles.hint}>
      <SegmentBar tones={SEGMENT_TONES[strength]} />
      <Text aria-live="polite" variant="caption" color="textSecondary">
        {formatMessage(`passphrase.strength.${strength}`, { count: MIN_PASSPHRASE_LENGTH })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  hint: { gap: theme.spacing.sm, padding: theme.spacing.lg, paddingBottom: theme.spacing.md },
}));
