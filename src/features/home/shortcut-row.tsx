import type { ReactNode } from 'react';

import { useOpenFromTab } from '@/features/shell/tabs';
import { useI18n } from '@/i18n/use-i18n';
import { ChipRow } from '@/ui/components/controls/chip-row';
import { MenuChip } from '@/ui/components/controls/menu-chip';

import { ShortcutChips } from './shortcut-chips';
import { useAvailableShortcuts } from './use-shortcuts';

export function ShortcutRow(): ReactNode {
  const { formatMessage } = useI18n();
  const openFromTab = useOpenFromTab();
  const { visibleShortcuts, overflowShortcuts } = useAvailableShortcuts();
  const overflowItems = overflowShortcuts.map(({ href, labelId }) => ({
    label: formatMessage(labelId, { count: 0 }),
    onSelect: () => openFromTab(href),
  }));

  if (visibleShortcuts.length === 0 && overflowItems.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      <ShortcutChips />
      {overflowItems.length > 0 && (
        <MenuChip label={formatMessage('appearance.shortcuts.more')} items={overflowItems} />
      )}
    </ChipRow>
  );
}
