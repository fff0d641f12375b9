import type { ReactNode } from 'react';

import { isTabSwitchLocked, MAX_TAB_COUNT, MIN_TAB_COUNT } from '@/features/shell/tab-rules';
import { useTabLayout } from '@/features/shell/tabs';
import { useI18n } from '@/i18n/use-i18n';

import { LayoutEditor } from './layout-editor';

export function TabsScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const tabs = useTabLayout();

  return (
    <LayoutEditor
      setting="tabLayout"
      title={formatMessage('appearance.tabs')}
      note={formatMessage('appearance.tabs.note', { min: MIN_TAB_COUNT, max: MAX_TAB_COUNT })}
      items={tabs.map((tab) => ({
        id: tab.id,
        icon: tab.icon,
        isVisible: tab.isVisible,
        name: formatMessage(tab.tabLabelId ?? tab.labelId),
        isLocked: isTabSwitchLocked(tab, tabs),
      }))}
    />
  );
}
