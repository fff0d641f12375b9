import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { useFullBleedScrollProps } from '@/ui/components/layout/use-full-bleed-scroll-props';
import { CARD_GAP } from '@/ui/components/media/card-layout';
import { useScreenWidth } from '@/ui/navigation/navigation-metrics';
import { useScreenInset } from '@/ui/theme/use-screen-inset';

import { type DiscoverTitle, getDiscoverTitleKey } from '../discover-title';
import { TRENDING_CARD_HEIGHT, TrendingCard } from './trending-card';

const MAX_TITLE_COUNT = 10;
const MAX_CARD_WIDTH = 560;
const NEXT_CARD_VISIBLE_WIDTH = 28;
const MOUNTED_VIEWPORT_COUNT = 3;

/** The top trending titles as large cards, or their skeleton while `titles` is empty. */
export function TrendingCarousel({ titles }: { titles: DiscoverTitle[] }): ReactNode {
  const scrollProps = useFullBleedScrollProps();
  const inset = useScreenInset();
  const visibleWidth = useScreenWidth() - inset;
  const cardWidth = Math.min(visibleWidth - CARD_GAP - NEXT_CARD_VISIBLE_WIDTH, MAX_CARD_WIDTH);
  const visibleCardCount = Math.ceil(visibleWidth / cardWidth);

  if (titles.length === 0) {
    return (
      <Skeleton style={styles.skeleton(inset)}>
        {range(visibleCardCount).map((index) => (
          <SkeletonBlock key={index} width={cardWidth} height={TRENDING_CARD_HEIGHT} radius="card" />
        ))}
      </Skeleton>
    );
  }
  return (
    <FlatList
      {...scrollProps}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      initialNumToRender={visibleCardCount}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      data={titles.slice(0, MAX_TITLE_COUNT)}
      keyExtractor={getDiscoverTitleKey}
      renderItem={({ item, index }) => (
        <View style={{ width: cardWidth, marginLeft: index === 0 ? 0 : CARD_GAP }}>
          <TrendingCard title={item} rank={index + 1} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: (inset: number) => ({ flexDirection: 'row', gap: CARD_GAP, marginRight: -inset, overflow: 'hidden' }),
});
