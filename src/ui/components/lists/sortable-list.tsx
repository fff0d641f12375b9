import type { ReactNode } from 'react';
import Animated, { useAnimatedRef, useAnimatedStyle } from 'react-native-reanimated';

import { useI18n } from '@/i18n/use-i18n';

import type { MenuItem } from '../../native-views/native-views';
import { spacing } from '../../theme/tokens';
import { moveItem } from './move-item';
import { getListHeight } from './sort-geometry';
import { SortableRow } from './sortable-row';
import type { AutoScroll } from './use-auto-scroll';
import { useDragSort } from './use-drag-sort';

const ROW_GAP = spacing.md;

interface SortableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Put `moveActions` in the row's menu: a screen reader or a keyboard cannot drag. */
  renderRow: (item: Item, moveActions: MenuItem[]) => ReactNode;
  /** From `useAutoScroll`, for the enclosing scroll view. */
  autoScroll: AutoScroll;
  /** If it rejects, the rows return to the order of `items`. The caller reports the error. */
  onReorder: (items: Item[]) => Promise<void> | void;
}

/** A short list of cards, each with a handle that drags it to another position. */
export function SortableList<Item>({
  items,
  getKey,
  renderRow,
  autoScroll,
  onReorder,
}: SortableListProps<Item>): ReactNode {
  const { formatMessage } = useI18n();
  const listRef = useAnimatedRef<Animated.View>();
  const keys = items.map(getKey);
  const dragSort = useDragSort(listRef, {
    keys,
    gap: ROW_GAP,
    autoScroll,
    saveOrder: async (newKeys) => onReorder(newKeys.flatMap((key) => items.filter((item) => getKey(item) === key))),
  });
  const { layout, commitOrder } = dragSort;
  const heightStyle = useAnimatedStyle(() => ({ minHeight: getListHeight(layout.get()) }));

  function createMoveAction(label: string, fromIndex: number, toIndex: number): MenuItem {
    return {
      label,
      isDisabled: toIndex < 0 || toIndex >= items.length,
      onSelect: () => commitOrder(moveItem(keys, fromIndex, toIndex)),
    };
  }

  return (
    <Animated.View ref={listRef} style={[{ gap: ROW_GAP }, heightStyle]}>
      {items.map((item, index) => (
        <SortableRow key={getKey(item)} rowKey={getKey(item)} dragSort={dragSort}>
          {renderRow(item, [
            createMoveAction(formatMessage('common.moveUp'), index, index - 1),
            createMoveAction(formatMessage('common.moveDown'), index, index + 1),
          ])}
        </SortableRow>
      ))}
    </Animated.View>
  );
}
