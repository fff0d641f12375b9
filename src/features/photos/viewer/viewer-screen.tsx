import { z } from '@media-control/tree-shaken/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useService } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';

import { countPhotos } from '../timeline/page-outlines';
import { useTimeline } from '../timeline/use-timeline';
import { PhotoPager } from './photo-pager';
import { ViewerBar } from './viewer-bar';

const indexSchema = z.coerce.number().int().nonnegative();

type ViewerParameters = Partial<Record<'serviceId' | 'albumId' | 'index', string>>;

/** Opens on a photo that a grid has loaded. A link to any other leads to the timeline. */
export function ViewerScreen(): ReactNode {
  const { serviceId, albumId, index } = useLocalSearchParams<ViewerParameters>();
  const service = useService(serviceId);
  const { data: initialIndex } = indexSchema.safeParse(index);

  return service && initialIndex !== undefined ? (
    <Viewer service={service} albumId={albumId} initialIndex={initialIndex} />
  ) : (
    <Redirect href="/photos" />
  );
}

interface ViewerProps {
  service: Service;
  albumId?: string;
  initialIndex: number;
}

function Viewer({ service, albumId, initialIndex }: ViewerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const [isBarVisible, setIsBarVisible] = useState(true);
  // Reading a page again could move another photo to `visibleIndex`.
  const { outlines, photosByIndex, pendingPage } = useTimeline({
    service,
    albumId,
    visibleIndex,
    staleTimeMs: Infinity,
  });
  const photoCount = countPhotos(outlines);

  if (initialIndex >= photoCount) {
    return <Redirect href="/photos" />;
  }
  return (
    <View style={styles.screen}>
      <StatusBar style="light" hidden={!isBarVisible} />
      <PhotoPager
        // A rotation changes the offset of every page.
        key={width}
        photoCount={photoCount}
        photosByIndex={photosByIndex}
        hasFailed={pendingPage?.error !== undefined}
        initialIndex={visibleIndex}
        viewport={{ width, height }}
        onIndexChange={setVisibleIndex}
        onTap={() => setIsBarVisible((isVisible) => !isVisible)}
      />
      {isBarVisible && <ViewerBar photo={photosByIndex.get(visibleIndex)} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.artworkScrim },
}));
