import type { ReactNode } from 'react';

import { deleteRoutingRule } from '@/database/repositories/routing-rule-repository';
import type { RoutingRule } from '@/database/schema/routing-rules';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import type { MenuItem } from '@/ui/native-views/native-views';

import { useRuleMutation } from '../use-routing-rules';

/** A menu of `items`, followed by Delete. */
export function RuleMenu({ rule, items = [] }: { rule: RoutingRule; items?: MenuItem[] }): ReactNode {
  const { formatMessage } = useI18n();
  const confirm = useConfirm();
  const deletion = useRuleMutation(deleteRoutingRule);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: formatMessage('routing.delete.question', { name: rule.name }),
      message: formatMessage('routing.delete.consequence'),
      confirmLabel: formatMessage('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(rule.id);
    }
  }

  return (
    <MenuButton
      variant="plain"
      label={formatMessage('common.actionsFor', { name: rule.name })}
      items={[
        ...items,
        { label: formatMessage('common.delete'), isDestructive: true, onSelect: () => void confirmDeletion() },
      ]}
    />
  );
}
