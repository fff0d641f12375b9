import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { Text } from '@/ui/components/text';
import type { TimePickerProps } from '@/ui/native-views/native-views';

/** Looks like the compact picker of iOS. The browser's own time input lies invisibly on top. */
export function PreviewTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const { colors, radii, spacing } = useUnistyles().theme;
  const pillStyle = { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.pill };

  return (
    <View style={{ ...pillStyle, backgroundColor: colors.surfaceRaised }}>
      <Text aria-hidden variant="bodyLarge" isTabular>
        {value}
      </Text>
      <input
        type="time"
        aria-label={label}
        value={value}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => onChange(target.value || value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0 }}
      />
    </View>
  );
}
