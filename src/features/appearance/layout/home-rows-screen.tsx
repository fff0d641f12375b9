import type { ReactNode } from 'react';

import { HOME_ROWS } from '@/features/home/rows/row-definitions';
import { useRowLayout } from '@/features/home/rows/use-row-layout';
import { useI18n } from '@/i18n/use-i18n';

import { LayoutEditor } from './layout-editor';

export function HomeRowsScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { entries } = useRowLayout();

  return (
    <LayoutEditor
      setting="homeRowLayout"
      title={formatMessage('appearance.rows')}
      note={formatMessage('appearance.rows.note')}
      items={entries.map((entry) => ({ ...entry, name: formatMessage(HOME_ROWS[entry.id].titleId) }))}
    />
  );
}
