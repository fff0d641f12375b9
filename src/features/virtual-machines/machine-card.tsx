import type { ServiceError } from '@media-control/services/http/service-error';
import type { PowerAction, VirtualMachine } from '@media-control/services/model/hypervisor';
import Box from 'lucide-react-native/icons/box';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { describeServiceError } from '@/features/service-state/describe-service-error';
import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { DetailText } from '@/ui/components/detail-text';
import { Card } from '@/ui/components/layout/card';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';

import { STATE_TONES } from './machine-rules';
import { MachineUsage } from './machine-usage';
import { PowerControl, type PowerControlProps } from './power-control';
import type { PowerTask } from './use-power-tasks';

interface MachineCardProps extends PowerControlProps {
  serviceName: string;
  /** The same for every card of a row, because they share its height. */
  showsUsage: boolean;
  task?: PowerTask;
}

function describeState({ state, uptimeSec }: VirtualMachine, { formatMessage, formatDuration }: I18n): string {
  return uptimeSec === undefined
    ? formatMessage(`machines.state.${state}`)
    : formatMessage('machines.uptime', { duration: formatDuration(uptimeSec) });
}

function describeHardware({ kind, cpuCount, memoryTotalBytes }: VirtualMachine, i18n: I18n): string {
  const { formatMessage, formatMemory } = i18n;
  return joinDetails([
    kind === 'container' ? formatMessage('machines.kind.container') : undefined,
    cpuCount && formatMessage('machines.coreCount', { count: cpuCount }),
    memoryTotalBytes && formatMemory(memoryTotalBytes),
  ]);
}

export function MachineCard({ serviceName, showsUsage, task, ...controlProps }: MachineCardProps): ReactNode {
  const i18n = useI18n();
  const { machine } = controlProps;
  const pendingAction = task?.error ? undefined : task?.action;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile
          icon={machine.kind === 'container' ? Box : Monitor}
          tone={pendingAction ? 'accent' : STATE_TONES[machine.state]}
          size={40}
        />
        <View accessible style={styles.titles}>
          <Text variant="headline" numberOfLines={2}>
            {machine.name}
          </Text>
          {pendingAction ? (
            <Text variant="caption" color="accent">
              {i18n.formatMessage(`machines.${pendingAction}.pending`)}
            </Text>
          ) : (
            <DetailText details={[describeState(machine, i18n), describeHardware(machine, i18n)]} />
          )}
        </View>
        <PowerControl {...controlProps} isPending={pendingAction !== undefined} />
      </View>
      {showsUsage && <MachineUsage machine={machine} />}
      {machine.isLocked && !pendingAction && (
        <Text variant="captionStrong" color="accent">
          {i18n.formatMessage('machines.locked')}
        </Text>
      )}
      {task?.error && <TaskFailure action={task.action} error={task.error} serviceName={serviceName} />}
    </Card>
  );
}

function TaskFailure({
  action,
  error,
  serviceName,
}: {
  action: PowerAction;
  error: ServiceError;
  serviceName: string;
}): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <View accessible style={styles.failure}>
      <Text variant="captionStrong" color="danger">
        {formatMessage(`machines.${action}.failed`)}
      </Text>
      <Text variant="caption">{describeServiceError(error, serviceName, formatMessage).message}</Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexGrow: 1, gap: theme.spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, minHeight: theme.sizes.touchTarget },
  titles: { flex: 1 },
  failure: { padding: theme.spacing.md, borderRadius: theme.radii.backdrop, backgroundColor: theme.tints.danger },
}));
