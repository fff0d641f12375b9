import {
  type Container,
  type ContainerAction,
  getContainerReference,
} from '@media-control/services/model/container-host';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';

import { useRuntime } from '@/connections/runtime-context';
import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import type { ButtonAction } from '@/ui/components/controls/button';
import { showToast } from '@/ui/components/feedback/show-toast';
import { useConfirm } from '@/ui/components/feedback/use-confirm';

import { containerUpdatesQuery } from '../queries';

const ACTION_ICONS = { start: Play, stop: Square, restart: RotateCw, update: ArrowUp };

/** Returns a function that gives each action's button. While one action runs, the other buttons are disabled. */
export function useContainerActions(service: Service, container: Container): (action: ContainerAction) => ButtonAction {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const confirm = useConfirm();
  const { name } = container;

  const { mutate, isPending, variables, writeBlock } = useServiceAction({
    service,
    capability: 'containerHost',
    write: (host, action: ContainerAction) => host[`${action}Container`](getContainerReference(container)),
    onSuccess: (_result, action) => {
      showToast({ kind: 'success', title: formatMessage('containers.action.success', { action, name }) });
      if (action === 'update') {
        const { queryKey } = containerUpdatesQuery.getOptions(runtime, { service, parameters: {} });
        void runtime.queryClient.invalidateQueries({ queryKey });
      }
    },
  });

  async function runAction(action: ContainerAction): Promise<void> {
    const isConfirmed =
      action === 'start' ||
      (await confirm({
        title: formatMessage('containers.confirm.title', { action, name }),
        message: formatMessage(`containers.confirm.${action}`, { service: service.name }),
        confirmLabel: formatMessage(`containers.action.${action}`),
        isDestructive: action === 'stop',
      }));
    if (isConfirmed) {
      mutate(action);
    }
  }

  return (action) => ({
    label: formatMessage(`containers.action.${action}`),
    icon: ACTION_ICONS[action],
    isLoading: isPending && variables === action,
    isDisabled: writeBlock !== undefined || (isPending && variables !== action),
    onPress: () => void runAction(action),
  });
}
