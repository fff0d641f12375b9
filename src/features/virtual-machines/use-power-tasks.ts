import { ServiceError } from '@media-control/services/http/service-error';
import type { PowerAction, VirtualMachine } from '@media-control/services/model/hypervisor';
import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';

import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';
import { useConfirm } from '@/ui/components/feedback/use-confirm';

/** A power action that is running or, with `error`, one that has failed. */
export interface PowerTask {
  action: PowerAction;
  error?: ServiceError;
}

interface PowerRequest {
  machine: VirtualMachine;
  action: PowerAction;
}

interface PowerTasks {
  tasksByMachineId: Partial<Record<string, PowerTask>>;
  isBlocked: boolean;
  requestAction: (request: PowerRequest) => Promise<void>;
}

export function usePowerTasks(service: Service): PowerTasks {
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const [tasksByMachineId, setTasksByMachineId] = useState<PowerTasks['tasksByMachineId']>({});
  const { mutateAsync, writeBlock } = useServiceAction({
    service,
    capability: 'hypervisor',
    write: (hypervisor, { machine, action }: PowerRequest) =>
      hypervisor[`${action}VirtualMachine`]({ machineId: machine.id }),
    onSuccess: (_result, { machine, action }) =>
      showToast({ kind: 'success', title: formatMessage(`machines.${action}.done`, { name: machine.name }) }),
  });

  async function confirmAction({ machine, action }: PowerRequest): Promise<boolean> {
    if (action === 'start' || action === 'resume') {
      return true;
    }
    const seconds = machine.powerOffDelaysSec?.[action];
    const warning =
      seconds !== undefined && formatMessage('machines.powerOffWarning', { seconds, service: service.name });
    return confirm({
      title: formatMessage(`machines.${action}.confirmTitle`, { name: machine.name }),
      message: compact([formatMessage(`machines.${action}.confirmMessage`), warning]).join(' '),
      confirmLabel: formatMessage(`machines.${action}.label`),
      isDestructive: true,
    });
  }

  function setTask({ id }: VirtualMachine, task: PowerTask | undefined): void {
    setTasksByMachineId((tasks) => ({ ...tasks, [id]: task }));
  }

  async function requestAction({ machine, action }: PowerRequest): Promise<void> {
    if (!(await confirmAction({ machine, action }))) {
      return;
    }
    setTask(machine, { action });
    const error = await mutateAsync({ machine, action }).catch((writeError: unknown) => writeError);
    setTask(machine, error instanceof ServiceError ? { action, error } : undefined);
  }

  return { tasksByMachineId, isBlocked: writeBlock !== undefined, requestAction };
}
