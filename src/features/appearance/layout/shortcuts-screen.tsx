import type { ReactNode } from 'react';

import { useShortcutLayout } from '@/features/home/use-shortcuts';
import { useI18n } from '@/i18n/use-i18n';

import { LayoutEditor } from './layout-editor';

export function ShortcutsScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const shortcuts = useShortcutLayout();

  return (
    <LayoutEditor
      setting="shortcutLayout"
      title={formatMessage('appearance.shortcuts')}
      note={formatMessage('appearance.shortcuts.note')}
      items={shortcuts.map(({ id, icon, isVisible, labelId }) => ({
        id,
        icon,
        isVisible,
        name: formatMessage(labelId, { count: 0 }),
      }))}
    />
  );
}
