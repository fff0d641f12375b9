import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useContainerWidth } from '../layout/use-container-width';
import { RecyclingList } from '../lists/recycling-list';
import { CARD_GAP, type CardShape } from './card-layout';
import { usePosterGrid } from './use-poster-grid';

type ManagedProp = 'data' | 'extraData' | 'keyExtractor' | 'renderItem' | 'numColumns';

interface PosterGridProps<Item> extends Omit<FlashListProps<Item>, ManagedProp> {
  ref?: Ref<FlashListRef<Item>>;
  /** Defaults to `poster`. */
  shape?: CardShape;
  /** Defaults to the number of cards of `shape` that fit. */
  columnCount?: number;
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** The grid sets the card's width. */
  renderCard: (item: Item) => ReactNode;
}

/** A recycling grid that fills a screen. Spread `useScreenScrollProps({ width: 'full' })` on it. */
export function PosterGrid<Item>({
  shape,
  columnCount: fixedColumnCount,
  items,
  getKey,
  renderCard,
  ...listProps
}: PosterGridProps<Item>): ReactNode {
  const { containerWidth, onLayout } = useContainerWidth();
  const layout = usePosterGrid(containerWidth, shape);
  const columnCount = fixedColumnCount ?? layout.columnCount;

  return (
    <View onLayout={onLayout} style={styles.container}>
      <RecyclingList
        {...listProps}
        data={items}
        // FlashList does not render an item again when only its index changes, but a cell's padding depends on it.
        extraData={items}
        keyExtractor={getKey}
        numColumns={columnCount}
        renderItem={({ item, index }) => (
          <View style={styles.cell(index % columnCount, columnCount)}>{renderCard(item)}</View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // FlashList has no column gap. These paddings give equal card widths and nothing at the outer edges.
  cell: (columnIndex: number, columnCount: number) => ({
    paddingLeft: (CARD_GAP * columnIndex) / columnCount,
    paddingRight: (CARD_GAP * (columnCount - 1 - columnIndex)) / columnCount,
    paddingBottom: CARD_GAP,
  }),
});
