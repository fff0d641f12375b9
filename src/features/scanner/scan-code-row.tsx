import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { ListRow, type ListRowProps } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

export function ScanCodeRow(rowProps: Omit<ListRowProps, 'leading' | 'title'>): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <ListRow
      leading={<IconTile icon={ScanLine} tone="accent" size={40} />}
      title={formatMessage('scanner.title')}
      {...rowProps}
    />
  );
}
