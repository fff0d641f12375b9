import type { Photo } from '@media-control/services/model/photo-library';
import { clamp } from 'es-toolkit/math/clamp';
import { type ReactNode, useState } from 'react';
import { VirtualizedList } from 'react-native';

import { FullPhoto, PendingPhoto } from './full-photo';
import type { Size } from './zoom';
import { ZoomView } from './zoom-view';

const MOUNTED_PAGE_COUNT = 3;

interface PhotoPagerProps {
  photoCount: number;
  photosByIndex: Map<number, Photo>;
  /** Whether the photos that `photosByIndex` lacks could not be read. */
  hasFailed: boolean;
  /** Read only when the pager mounts. */
  initialIndex: number;
  viewport: Size;
  onIndexChange: (index: number) => void;
  onTap: () => void;
}

/** The pages are not recycled, because each holds its own zoom. */
export function PhotoPager({
  photoCount,
  photosByIndex,
  hasFailed,
  initialIndex,
  viewport,
  onIndexChange,
  onTap,
}: PhotoPagerProps): ReactNode {
  const [initialScrollIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const { width, height } = viewport;

  return (
    <VirtualizedList
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      data={photosByIndex}
      getItemCount={() => photoCount}
      getItem={(_photos, index) => photosByIndex.get(index)}
      keyExtractor={(_photo, index) => String(index)}
      getItemLayout={(_photos, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={initialScrollIndex}
      initialNumToRender={1}
      windowSize={MOUNTED_PAGE_COUNT}
      onScroll={({ nativeEvent }) =>
        onIndexChange(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, photoCount - 1))
      }
      renderItem={({ item: photo }: { item: Photo | undefined }) => (
        <ZoomView
          layout={{ viewport, aspectRatio: photo?.aspectRatio ?? width / height }}
          isZoomed={isZoomed}
          onZoomChange={setIsZoomed}
          onTap={onTap}
        >
          {photo ? <FullPhoto photo={photo} /> : <PendingPhoto hasFailed={hasFailed} />}
        </ZoomView>
      )}
    />
  );
}
