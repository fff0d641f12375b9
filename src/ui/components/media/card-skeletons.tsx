import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useScreenInset } from '../../theme/use-screen-inset';
import { Skeleton, SkeletonBlock } from '../feedback/skeleton';
import { useContainerWidth } from '../layout/use-container-width';
import { ASPECT_RATIOS, CARD_GAP, type CardShape } from './card-layout';
import { usePosterGrid } from './use-poster-grid';
import { useShelfCardWidth } from './use-shelf-card-width';

export function ShelfSkeleton({ shape }: { shape: CardShape }): ReactNode {
  const inset = useScreenInset();
  const { containerWidth, onLayout } = useContainerWidth();
  const cardWidth = useShelfCardWidth(containerWidth, shape);

  return (
    <View onLayout={onLayout} style={styles.fullBleed(inset)}>
      <Skeleton>
        <CardRow shape={shape} cardWidth={cardWidth} cardCount={Math.ceil(containerWidth / cardWidth)} />
      </Skeleton>
    </View>
  );
}

export function PosterGridSkeleton({
  shape = 'poster',
  rowCount = 3,
}: {
  shape?: CardShape;
  rowCount?: number;
}): ReactNode {
  const inset = useScreenInset();
  const { containerWidth, onLayout } = useContainerWidth();
  const { columnCount, cardWidth } = usePosterGrid(containerWidth, shape);

  return (
    <View onLayout={onLayout} style={styles.fullBleed(inset)}>
      <Skeleton style={styles.grid}>
        {range(rowCount).map((rowIndex) => (
          <CardRow key={rowIndex} shape={shape} cardWidth={cardWidth} cardCount={columnCount} />
        ))}
      </Skeleton>
    </View>
  );
}

/** One card among loaded ones. It takes the width of its parent. */
export function CardSkeleton({ shape }: { shape: CardShape }): ReactNode {
  return (
    <Skeleton>
      <CardBlocks shape={shape} />
    </Skeleton>
  );
}

function CardBlocks({ shape }: { shape: CardShape }): ReactNode {
  return (
    <View style={styles.card}>
      <SkeletonBlock width="100%" aspectRatio={ASPECT_RATIOS[shape]} radius={shape} />
      <SkeletonBlock width="75%" height={12} />
      <SkeletonBlock width="40%" height={10} />
    </View>
  );
}

interface CardRowProps {
  shape: CardShape;
  cardWidth: number;
  cardCount: number;
}

function CardRow({ shape, cardWidth, cardCount }: CardRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {range(cardCount).map((cardIndex) => (
        <View key={cardIndex} style={{ width: cardWidth }}>
          <CardBlocks shape={shape} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fullBleed: (inset: number) => ({ overflow: 'hidden', marginHorizontal: -inset, paddingHorizontal: inset }),
  grid: { gap: CARD_GAP },
  row: { flexDirection: 'row', gap: CARD_GAP },
  card: { gap: theme.spacing.sm, paddingBottom: theme.spacing.xs },
}));
