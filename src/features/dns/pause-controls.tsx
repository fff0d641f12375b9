import { PAUSE_DURATIONS_MINUTES } from '@media-control/services/model/dns-blocker';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatTimecode } from '@/i18n/formatters/format-timecode';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Text } from '@/ui/components/text';
import { useNowMs } from '@/ui/use-now-ms';

import type { BlockingCommand } from './blocking-commands';

const COUNTDOWN_INTERVAL_MS = 1_000;
const MIN_BUTTON_WIDTH = 72;

interface CommandProps {
  pendingCommand?: BlockingCommand;
  isDisabled: boolean;
  onCommand: (command: BlockingCommand) => void;
}

export function PauseButtons({ pendingCommand, isDisabled, onCommand }: CommandProps): ReactNode {
  const { formatMessage, formatDuration } = useI18n();

  return (
    <View style={styles.body}>
      <Text variant="caption" color="textSecondary">
        {formatMessage('dns.pause.heading')}
      </Text>
      <View style={styles.row}>
        {PAUSE_DURATIONS_MINUTES.map((durationMinutes) => (
          <Button
            key={durationMinutes}
            variant="tinted"
            size="medium"
            label={formatDuration(minutesToSeconds(durationMinutes))}
            aria-label={formatMessage('dns.pause.action', {
              duration: formatDuration(minutesToSeconds(durationMinutes)),
            })}
            isLoading={pendingCommand?.type === 'pause' && pendingCommand.durationMinutes === durationMinutes}
            isDisabled={isDisabled}
            onPress={() => onCommand({ type: 'pause', durationMinutes })}
            style={styles.durationButton}
          />
        ))}
      </View>
    </View>
  );
}

export function PauseCountdown({
  resumesAtMs,
  pendingCommand,
  isDisabled,
  onCommand,
}: CommandProps & { resumesAtMs: number }): ReactNode {
  const { formatMessage } = useI18n();
  const nowMs = useNowMs(COUNTDOWN_INTERVAL_MS);

  return (
    <View style={styles.body}>
      <Text variant="caption" color="textSecondary">
        {formatMessage('dns.pause.remaining')}
      </Text>
      <View style={styles.row}>
        <Text role="timer" variant="largeTitle" isTabular>
          {formatTimecode((resumesAtMs - nowMs) / 1000)}
        </Text>
        <Button
          size="medium"
          icon={Play}
          isIconFilled
          label={formatMessage('dns.resume')}
          isLoading={pendingCommand?.type === 'enable'}
          isDisabled={isDisabled}
          onPress={() => onCommand({ type: 'enable' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  body: { gap: theme.spacing.sm, padding: theme.spacing.lg, paddingTop: theme.spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
  },
  durationButton: { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * runtime.fontScale, paddingHorizontal: theme.spacing.sm },
}));
