import { getContainerReference } from '@media-control/services/model/container-host';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { showToast } from '@/ui/components/feedback/show-toast';
import { useConfirm } from '@/ui/components/feedback/use-confirm';

import { listActionTargets, type Stack, STACK_ACTIONS, type StackAction } from './stack';

/** Acts on all containers of `stack`. Renders nothing when the device may control none of them. */
export function StackMenu({ service, stack }: { service: Service; stack: Stack }): ReactNode {
  const { formatMessage } = useI18n();
  const confirm = useConfirm();
  const { name } = stack;
  const { mutate, isPending, writeBlock } = useServiceAction({
    service,
    capability: 'containerHost',
    write: (host, action: StackAction) => {
      const references = listActionTargets(stack, action).map(getContainerReference);
      return Promise.all(references.map((reference) => host[`${action}Container`](reference)));
    },
    onSuccess: (_result, action) =>
      showToast({ kind: 'success', title: formatMessage('containers.action.success', { action, name }) }),
  });

  async function runAction(action: StackAction): Promise<void> {
    const isConfirmed =
      action === 'start' ||
      (await confirm({
        title: formatMessage('containers.confirm.title', { action, name }),
        message: formatMessage(`companion.stacks.confirm.${action}`, {
          count: listActionTargets(stack, action).length,
        }),
        confirmLabel: formatMessage(`containers.action.${action}`),
        isDestructive: action === 'stop',
      }));
    if (isConfirmed) {
      mutate(action);
    }
  }

  const items = STACK_ACTIONS.filter((action) => listActionTargets(stack, action).length > 0).map((action) => ({
    label: formatMessage(`companion.stacks.${action}`),
    isDestructive: action === 'stop',
    isDisabled: isPending || writeBlock !== undefined,
    onSelect: () => void runAction(action),
  }));
  const label = formatMessage('common.actionsFor', { name });

  return items.length > 0 && <MenuButton variant="plain" label={label} items={items} isLoading={isPending} />;
}
