import { range } from 'es-toolkit/math/range';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import { playSelectionHaptic } from '../../haptics';
import { Pressable } from '../controls/pressable';
import { Spinner } from '../feedback/spinner';
import { Icon } from '../icon';
import { Text } from '../text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const SHORT_WINDOW_HEIGHT = 720;

interface PinPadProps {
  minLength: number;
  maxLength: number;
  isDisabled?: boolean;
  /** The last PIN is being checked. */
  isBusy: boolean;
  /** The pad clears itself before it calls this. */
  onSubmit: (pin: string) => void;
}

export function PinPad({ minLength, maxLength, isDisabled = false, isBusy, onSubmit }: PinPadProps): ReactNode {
  const { formatMessage } = useI18n();
  const [pin, setPin] = useState('');
  const keySize = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 58 : 76;
  const canSubmit = pin.length >= minLength && !isDisabled;

  function appendDigit(digit: string): void {
    playSelectionHaptic();
    setPin((currentPin) => (currentPin + digit).slice(0, maxLength));
  }

  function submitPin(): void {
    setPin('');
    onSubmit(pin);
  }

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Pressable
        key={digit}
        role="button"
        isDisabled={isDisabled}
        isBusy={isBusy}
        style={[styles.key(keySize), styles.digitKey]}
        onPress={() => appendDigit(digit)}
      >
        <Text variant="title" allowFontScaling={false}>
          {digit}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.pad}>
      <View
        accessible
        role="status"
        aria-label={formatMessage('pin.digitCount', { count: pin.length })}
        style={styles.dots}
      >
        {range(Math.max(minLength, pin.length)).map((index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={formatMessage('common.delete')}
          isDisabled={pin === ''}
          style={styles.key(keySize)}
          onPress={() => setPin(pin.slice(0, -1))}
        >
          <Icon icon={Delete} size={26} />
        </Pressable>
        {renderDigitKey('0')}
        <Pressable
          role="button"
          aria-label={formatMessage('common.continue')}
          isDisabled={!canSubmit && !isBusy}
          isBusy={isBusy}
          style={[styles.key(keySize), styles.submitKey]}
          onPress={submitPin}
        >
          {isBusy ? <Spinner color="onAccent" /> : <Icon icon={ArrowRight} size={26} color="onAccent" />}
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pad: { alignItems: 'center', gap: theme.spacing.md },
  dots: { flexDirection: 'row', gap: theme.spacing.lg, marginBottom: theme.spacing.lg },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 1.5,
    borderRadius: theme.radii.pill,
    borderColor: theme.colors.textSecondary,
  },
  filledDot: { borderColor: theme.colors.text, backgroundColor: theme.colors.text },
  row: { flexDirection: 'row', gap: theme.spacing.xl },
  key: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
  }),
  digitKey: { backgroundColor: theme.colors.surface },
  submitKey: { backgroundColor: theme.colors.accent },
}));
