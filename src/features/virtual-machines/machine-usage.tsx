import type { VirtualMachine } from '@media-control/services/model/hypervisor';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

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

/** Renders nothing for a machine whose usage the service does not report. */
export function MachineUsage({ machine }: { machine: VirtualMachine }): ReactNode {
  const { formatMessage, formatPercent, formatMemory } = useI18n();
  const { cpuFraction, memoryUsedBytes, memoryTotalBytes } = machine;

  if (cpuFraction === undefined || memoryUsedBytes === undefined || memoryTotalBytes === undefined) {
    return null;
  }
  return (
    <View style={styles.meters}>
      <Meter label={formatMessage('machines.cpu')} value={formatPercent(cpuFraction)} fraction={cpuFraction} />
      <Meter
        label={formatMessage('machines.memory')}
        value={formatMemory(memoryUsedBytes)}
        fraction={memoryUsedBytes / memoryTotalBytes}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  meters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.xl, rowGap: theme.spacing.md },
  meter: { flexGrow: 1, flexBasis: MIN_METER_WIDTH * runtime.fontScale, gap: 6 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: theme.spacing.sm },
}));
