import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useContainerWidth } from '../layout/use-container-width';
import { useFullBleedScrollProps } from '../layout/use-full-bleed-scroll-props';
import { CARD_GAP, type CardShape } from './card-layout';
import { useShelfCardWidth } from './use-shelf-card-width';

const MOUNTED_VIEWPORT_COUNT = 5;

interface ShelfProps<Item> {
  shape: CardShape;
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** The shelf sets the card's width. */
  renderCard: (item: Item) => ReactNode;
}

/** A horizontal list of cards. Place it inside the screen's inset; the cards scroll to the screen's edges. */
export function Shelf<Item>({ shape, items, getKey, renderCard }: ShelfProps<Item>): ReactNode {
  const scrollProps = useFullBleedScrollProps();
  const { containerWidth, onLayout } = useContainerWidth();
  const cardWidth = useShelfCardWidth(containerWidth, shape);

  return (
    <FlatList
      {...scrollProps}
      data={items}
      keyExtractor={getKey}
      initialNumToRender={Math.ceil(containerWidth / cardWidth) + 1}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      onLayout={onLayout}
      renderItem={({ item, index }) => (
        <View style={{ width: cardWidth, marginLeft: index === 0 ? 0 : CARD_GAP }}>{renderCard(item)}</View>
      )}
    />
  );
}
