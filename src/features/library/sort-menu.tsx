import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';

import { useServices } from '@/connections/use-services';
import { useSettings } from '@/connections/use-settings';
import type { LibrarySortOrder } from '@/database/settings';
import { useSaveSettings } from '@/features/settings/use-save-settings';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { createChoiceMenuItems } from '@/ui/components/controls/options';

const SORT_ORDERS: LibrarySortOrder[] = ['recentlyAdded', 'name', 'year', 'rating', 'size'];

export function SortMenu(): ReactNode {
  const { formatMessage } = useI18n();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const hasSizes = useServices('libraryManager').length > 0;
  const options = SORT_ORDERS.filter((sortOrder) => sortOrder !== 'size' || hasSizes).map((sortOrder) => ({
    value: sortOrder,
    label: formatMessage(`library.sort.${sortOrder}`),
  }));

  return (
    <MenuButton
      icon={ArrowUpDown}
      label={formatMessage('library.sort')}
      items={createChoiceMenuItems({
        options,
        value: settings.librarySortOrder,
        onChange: (librarySortOrder) => saveSettings({ librarySortOrder }),
      })}
    />
  );
}
