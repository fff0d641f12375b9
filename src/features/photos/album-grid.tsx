import type { PhotoAlbum } from '@media-control/services/model/photo-library';
import { useRouter } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { useImageSource } from '@/connections/image-source';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { QueryView } from '@/features/service-state/query-view';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { ArtworkCard } from '@/ui/components/media/artwork-card';
import { PosterGrid } from '@/ui/components/media/poster-grid';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { GridHeader } from './grid-header';
import { PhotoGridSkeleton } from './photo-row';
import { photoAlbumsQuery } from './queries';

const MIN_CARD_WIDTHS = { compact: 136, wide: 200 };

export function AlbumGrid({ service, header }: { service: Service; header: ReactNode }): ReactNode {
  const { formatMessage } = useI18n();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: useRefresh().refreshQueries });
  const columnCount = useColumnCount(MIN_CARD_WIDTHS[useIsWide() ? 'wide' : 'compact']);
  const result = useServiceQuery(photoAlbumsQuery, { service, parameters: {} });

  return (
    <PosterGrid
      {...scrollProps}
      columnCount={columnCount}
      items={result.data ?? []}
      getKey={({ id }) => id}
      renderCard={(album) => <AlbumCard serviceId={service.id} album={album} />}
      ListHeaderComponent={<GridHeader result={result}>{header}</GridHeader>}
      ListEmptyComponent={
        <QueryView result={result} skeleton={<PhotoGridSkeleton columnCount={columnCount} />}>
          {() => (
            <StateMessage
              icon={Images}
              title={formatMessage('photos.noAlbums.title')}
              message={formatMessage('photos.noAlbums.message', { service: service.name })}
            />
          )}
        </QueryView>
      }
    />
  );
}

function AlbumCard({ serviceId, album }: { serviceId: string; album: PhotoAlbum }): ReactNode {
  const { formatMessage } = useI18n();
  const router = useRouter();
  const source = useImageSource(album.cover);

  return (
    <ArtworkCard
      shape="square"
      source={source}
      placeholderIcon={Images}
      title={album.name}
      subtitle={formatMessage('photos.itemCount', { count: album.itemCount })}
      onPress={() => router.push({ pathname: '/photos/album', params: { serviceId, albumId: album.id } })}
    />
  );
}
