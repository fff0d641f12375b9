import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useTargetQueries } from '@/connections/queries/use-service-query';
import { useService } from '@/connections/use-services';
import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { PhotoGrid } from './photo-grid';
import { photoAlbumsQuery } from './queries';

export function AlbumScreen(): ReactNode {
  const { serviceId, albumId } = useLocalSearchParams<{ serviceId?: string; albumId?: string }>();
  const { formatMessage } = useI18n();
  const service = useService(serviceId);
  const [result] = useTargetQueries(photoAlbumsQuery, service ? [{ service, parameters: {} }] : []);
  const album = result?.data?.find(({ id }) => id === albumId);

  if (!service) {
    return <Redirect href="/photos" />;
  }
  return (
    <>
      <ScreenHeader
        title={album?.name ?? formatMessage('photos.title')}
        subtitle={album && formatMessage('photos.itemCount', { count: album.itemCount })}
      />
      <PhotoGrid service={service} albumId={albumId} />
    </>
  );
}
