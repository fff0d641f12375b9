import type { PowerAction, VirtualMachine } from '@media-control/services/model/hypervisor';
import Play from 'lucide-react-native/icons/play';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { IconCircle } from '@/ui/components/controls/icon-circle';
import { MenuButton } from '@/ui/components/controls/menu-button';

import { listPowerActions } from './machine-rules';

export interface PowerControlProps {
  machine: VirtualMachine;
  isDisabled: boolean;
  onAction: (action: PowerAction) => void;
}

/** A button for a machine's only power action, a menu for several, and nothing for none. */
export function PowerControl({
  machine,
  isPending,
  isDisabled,
  onAction,
}: PowerControlProps & { isPending: boolean }): ReactNode {
  const { formatMessage } = useI18n();
  const items = listPowerActions(machine).map((action) => ({
    label: formatMessage(`machines.${action}.label`),
    isDestructive: action === 'shutDown',
    isDisabled,
    onSelect: () => onAction(action),
  }));
  const [firstItem] = items;

  if (isPending) {
    return <IconCircle icon={Power} variant="raised" isLoading />;
  }
  if (items.length > 1) {
    return (
      <MenuButton
        label={formatMessage('machines.menu', { name: machine.name })}
        icon={Power}
        variant="raised"
        color={isDisabled ? 'textSecondary' : 'text'}
        items={items}
      />
    );
  }
  return (
    firstItem && (
      <IconButton
        label={formatMessage('machines.actionFor', { action: firstItem.label, name: machine.name })}
        icon={Play}
        variant="raised"
        color="accent"
        isDisabled={isDisabled}
        onPress={firstItem.onSelect}
      />
    )
  );
}
