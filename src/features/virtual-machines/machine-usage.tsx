import type { VirtualMachine } from '@media-control/services/model/hypervisor';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MISSING_FIGURE } from '@/i18n/missing-figure';
import { useI18n } from '@/i18n/use-i18n';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';

const MIN_METER_WIDTH = 116;

function Meter({ label, value, fraction }: { label: string; value: string; fraction: number }): ReactNode {
  return (
    <View accessible style={styles.meter}>
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="captionStrong" isTabular>
          {value}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} progress={fraction} />
      </View>
    </View>
  );
}

/** A figure that the service does not report, as for a stopped machine, has an empty meter. */
export function MachineUsage({ machine }: { machine: VirtualMachine }): ReactNode {
  const { formatMessage, formatPercent, formatMemory } = useI18n();
  const { cpuFraction, memoryUsedBytes, memoryTotalBytes } = machine;

  return (
    <View style={styles.meters}>
      <Meter
        label={formatMessage('machines.cpu')}
        value={cpuFraction === undefined ? MISSING_FIGURE : formatPercent(cpuFraction)}
        fraction={cpuFraction ?? 0}
      />
      <Meter
        label={formatMessage('machines.memory')}
        value={memoryUsedBytes === undefined ? MISSING_FIGURE : formatMemory(memoryUsedBytes)}
        fraction={memoryUsedBytes && memoryTotalBytes ? memoryUsedBytes / memoryTotalBytes : 0}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  meters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.xl, rowGap: theme.spacing.md },
  meter: { flexGrow: 1, flexBasis: MIN_METER_WIDTH * runtime.fontScale, gap: 6 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: theme.spacing.sm },
}));
