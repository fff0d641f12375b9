import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useCursorPages } from '@/connections/queries/use-cursor-pages';
import { useService } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';

import { photosQuery } from '../queries';
import { PhotoPager } from './photo-pager';
import { ViewerBar } from './viewer-bar';

type ViewerParameters = Partial<Record<'serviceId' | 'albumId' | 'photoId', string>>;

/** Opens on a photo that a grid has loaded. A link to any other leads to the timeline. */
export function ViewerScreen(): ReactNode {
  const { serviceId, albumId, photoId } = useLocalSearchParams<ViewerParameters>();
  const service = useService(serviceId);

  return service ? (
    <Viewer service={service} albumId={albumId} initialPhotoId={photoId} />
  ) : (
    <Redirect href="/photos" />
  );
}

interface ViewerProps {
  service: Service;
  albumId?: string;
  initialPhotoId?: string;
}

function Viewer({ service, albumId, initialPhotoId }: ViewerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { items: photos, loadNextPage } = useCursorPages(photosQuery, { service, parameters: { albumId } });
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const [isBarVisible, setIsBarVisible] = useState(true);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];

  if (!photo) {
    return <Redirect href="/photos" />;
  }
  return (
    <View style={styles.screen}>
      <StatusBar style="light" hidden={!isBarVisible} />
      <PhotoPager
        // A rotation changes the offset of every page.
        key={width}
        photos={photos}
        initialIndex={index}
        viewport={{ width, height }}
        onIndexChange={(newIndex) => setPhotoId((currentId) => photos[newIndex]?.id ?? currentId)}
        onTap={() => setIsBarVisible((isVisible) => !isVisible)}
        onEndReached={loadNextPage}
      />
      {isBarVisible && <ViewerBar photo={photo} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.artworkScrim },
}));
