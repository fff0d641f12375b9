import type { LibraryTitle } from '@media-control/services/model/media-server';
import { clamp } from 'es-toolkit/math/clamp';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { PageDots } from '@/ui/components/status/page-dots';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { SpotlightPage } from './spotlight-page';
import { useSpotlightMetrics } from './use-spotlight-metrics';

const MOUNTED_PAGE_COUNT = 3;

export function SpotlightPager({ titles }: { titles: LibraryTitle[] }): ReactNode {
  const { formatMessage } = useI18n();
  const isWide = useIsWide();
  const isMotionReduced = useReducedMotion();
  const { width } = useSpotlightMetrics();
  const listRef = useRef<FlatList<LibraryTitle>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const pageIndex = clamp(scrolledIndex, 0, titles.length - 1);

  function showNextPage(): void {
    listRef.current?.scrollToIndex({ index: (pageIndex + 1) % titles.length, animated: !isMotionReduced });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        bounces={false}
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={MOUNTED_PAGE_COUNT}
        data={titles}
        keyExtractor={({ serviceId, itemId }) => `${serviceId}/${itemId}`}
        getItemLayout={(_titles, index) => ({ index, length: width, offset: index * width })}
        renderItem={({ item, index }) => <SpotlightPage title={item} isShown={index === pageIndex} />}
        onScroll={({ nativeEvent }) => setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))}
      />
      {titles.length > 1 && (
        <View style={[styles.controls, isWide ? styles.wideControls : styles.compactControls]}>
          <PageDots pageCount={titles.length} pageIndex={pageIndex} />
          {/* A mouse cannot swipe. */}
          {isWide && (
            <IconButton
              icon={ChevronRight}
              variant="artwork"
              label={formatMessage('home.spotlight.next')}
              onPress={showNextPage}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  controls: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: theme.spacing.lg },
  compactControls: { alignSelf: 'center', bottom: theme.spacing.md, pointerEvents: 'none' },
  wideControls: { right: theme.screenInset.wide, bottom: 27 },
}));
