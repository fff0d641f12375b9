import type { Photo } from '@media-control/services/model/photo-library';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { FullPhoto } from './full-photo';
import type { Size } from './zoom';
import { ZoomView } from './zoom-view';

const MOUNTED_PAGE_COUNT = 3;

interface PhotoPagerProps {
  photos: Photo[];
  /** Read only when the pager mounts. */
  initialIndex: number;
  viewport: Size;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onEndReached?: () => void;
}

/** The pages are not recycled, because each holds its own zoom. */
export function PhotoPager({
  photos,
  initialIndex,
  viewport,
  onIndexChange,
  onTap,
  onEndReached,
}: PhotoPagerProps): ReactNode {
  const [initialScrollIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const { width, height } = viewport;

  return (
    <FlatList
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      data={photos}
      keyExtractor={({ id }) => id}
      getItemLayout={(_photos, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={initialScrollIndex}
      initialNumToRender={1}
      windowSize={MOUNTED_PAGE_COUNT}
      onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
      onEndReached={onEndReached}
      renderItem={({ item: photo }) => (
        <ZoomView
          layout={{ viewport, aspectRatio: photo.aspectRatio ?? width / height }}
          isZoomed={isZoomed}
          onZoomChange={setIsZoomed}
          onTap={onTap}
        >
          <FullPhoto photo={photo} />
        </ZoomView>
      )}
    />
  );
}
