import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useCalendars } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import { Button } from '../components/controls/button';
import { joinLabels } from '../components/join-labels';
import type { TimePickerProps } from './native-views';

// The picker takes a whole date. On this one, no time zone skips an hour.
const REFERENCE_DATE = '2020-01-15';

/** iOS draws its compact picker in place. Android's picker is a dialog, which a button opens. */
export function PhoneTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const { formatTime } = useI18n();
  const { colors } = useUnistyles().theme;
  const [calendar] = useCalendars();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const date = parseISO(`${REFERENCE_DATE}T${value}`);
  const time = formatTime(date.getTime());

  const picker = (
    <DateTimePicker
      mode="time"
      value={date}
      is24Hour={calendar.uses24hourClock ?? undefined}
      accentColor={colors.accent}
      onDismiss={() => setIsDialogOpen(false)}
      onValueChange={(_event, selectedDate) => {
        setIsDialogOpen(false);
        onChange(lightFormat(selectedDate, 'HH:mm'));
      }}
    />
  );

  if (Platform.OS === 'ios') {
    return picker;
  }
  return (
    <>
      <Button
        variant="plain"
        size="medium"
        label={time}
        aria-label={joinLabels([label, time])}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && picker}
    </>
  );
}
