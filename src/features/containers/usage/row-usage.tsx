import type { Container } from '@media-control/services/model/container-host';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

import { formatCpuPercent } from './format-cpu-percent';
import { useUsageSamples } from './usage-provider';

/** Subscribes by itself, so a new sample does not render the row around it. */
export function RowUsage({ container }: { container: Container }): ReactNode {
  const i18n = useI18n();
  const sample = useUsageSamples(container).at(-1);
  if (!sample) {
    return null;
  }
  const cpu = formatCpuPercent(sample.cpuPercent, i18n);
  const memory = i18n.formatMemory(sample.memoryBytes);

  return (
    <Text
      aria-label={i18n.formatMessage('containers.usage.label', { cpu, memory })}
      variant="caption"
      color="textSecondary"
      align="right"
      isTabular
    >
      {`${cpu}\n${memory}`}
    </Text>
  );
}
