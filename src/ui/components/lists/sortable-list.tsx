import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import { playSelectionHaptic } from '../../haptics';
import type { MenuItem } from '../../native-views/native-views';
import { spacing } from '../../theme/tokens';
import { Icon } from '../icon';
import { Card } from '../layout/card';
import { moveItem } from './move-item';

const DRAGGED_ITEM_SCALE = 1.03;

interface SortableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Put `moveActions` in the row's menu: a screen reader or a keyboard cannot drag. */
  renderRow: (item: Item, moveActions: MenuItem[]) => ReactNode;
  /** The enclosing scroll view, which scrolls while a row is dragged to its edge. */
  scrollViewRef?: SortableGridProps<Item>['scrollableRef'];
  onReorder: (items: Item[]) => void;
}

/** A short list of cards, each with a handle that drags it to another position. */
export function SortableList<Item>({
  items,
  getKey,
  renderRow,
  scrollViewRef,
  onReorder,
}: SortableListProps<Item>): ReactNode {
  const { formatMessage } = useI18n();

  function createMoveAction(label: string, fromIndex: number, toIndex: number): MenuItem {
    return {
      label,
      isDisabled: toIndex < 0 || toIndex >= items.length,
      onSelect: () => onReorder(moveItem(items, fromIndex, toIndex)),
    };
  }

  return (
    <Sortable.Grid
      customHandle
      data={items}
      keyExtractor={getKey}
      rowGap={spacing.md}
      scrollableRef={scrollViewRef}
      overDrag="vertical"
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={DRAGGED_ITEM_SCALE}
      onDragStart={playSelectionHaptic}
      onOrderChange={playSelectionHaptic}
      onDragEnd={({ data }) => onReorder(data)}
      renderItem={({ item, index }) => (
        <Card isPadded={false} style={styles.card}>
          {renderRow(item, [
            createMoveAction(formatMessage('common.moveUp'), index, index - 1),
            createMoveAction(formatMessage('common.moveDown'), index, index + 1),
          ])}
          <View style={styles.handleColumn}>
            <Sortable.Handle>
              <View style={styles.handle}>
                <Icon icon={GripVertical} color="textSecondary" />
              </View>
            </Sortable.Handle>
          </View>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // The handle's touch target overlaps the row's own leading padding.
  card: { paddingLeft: theme.sizes.touchTarget - theme.spacing.lg },
  handleColumn: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center' },
  handle: { width: theme.sizes.touchTarget, height: theme.sizes.row, alignItems: 'center', justifyContent: 'center' },
}));
