import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { SwitchProps } from './native-views';

export function PhoneSwitch({ label, value, isDisabled, onValueChange }: SwitchProps): ReactNode {
  const { colors } = useUnistyles().theme;

  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={isDisabled}
      onValueChange={onValueChange}
      trackColor={{ true: colors.accent }}
      // Android's default thumb has the colour of the native theme, not of the app's accent.
      thumbColor={Platform.select({ android: colors.switchThumb })}
    />
  );
}
