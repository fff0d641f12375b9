import { type ReactNode, useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ListGroup } from '@/ui/components/lists/list-group';

const ADDITIONAL_ROW_COUNT = 25;

interface PagedListGroupProps<Item> {
  header?: ReactNode;
  items: Item[];
  initialRowCount: number;
  /** Must return an element with a key. */
  renderRow: (item: Item) => ReactNode;
}

/** A ListGroup that mounts further rows on request, for a long list that is only one section of a screen. */
export function PagedListGroup<Item>({
  header,
  items,
  initialRowCount,
  renderRow,
}: PagedListGroupProps<Item>): ReactNode {
  const { formatMessage } = useI18n();
  const [rowCount, setRowCount] = useState(initialRowCount);

  return (
    <ListGroup>
      {header}
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          variant="plain"
          label={formatMessage('title.showMore')}
          onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
        />
      )}
    </ListGroup>
  );
}
