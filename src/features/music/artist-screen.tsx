import { useLocalSearchParams } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';

import { useImageSource } from '@/connections/image-source';
import { artistAlbumsQuery, artistsQuery } from '@/connections/queries/music-manager-queries';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Columns } from '@/ui/components/layout/columns';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { CoverScreen } from '@/ui/navigation/cover-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { AlbumList } from './album-list';
import { ArtistControls } from './artist-controls';
import { describeArtist } from './describe-artist';

const POLLING = { pollIntervalMs: 30_000 };

export function ArtistScreen(): ReactNode {
  return <CapabilityScreen capability="musicManager" Content={ArtistContent} />;
}

function ArtistContent({ service, title }: CapabilityContentProps): ReactNode {
  const { artistId = '' } = useLocalSearchParams<{ artistId?: string }>();
  const { formatMessage, formatBytes } = useI18n();
  const { refreshQueries } = useRefresh();
  const artistsResult = useServiceQuery(artistsQuery, { service, parameters: {} }, POLLING);
  const albumsResult = useServiceQuery(artistAlbumsQuery, { service, parameters: { artistId } }, POLLING);
  const artist = artistsResult.data?.find(({ id }) => id === artistId);
  const source = useImageSource(artist?.portrait);

  if (!artist) {
    return (
      <>
        <ScreenHeader title={title} subtitle={service.name} />
        <ScrollScreen onRefresh={refreshQueries}>
          <QueryView result={artistsResult} skeleton={<ListSkeleton leading="tile" rowCount={4} />}>
            {() => (
              <StateMessage
                icon={Music}
                title={formatMessage('music.removed.title')}
                message={formatMessage('music.removed.message', { service: service.name })}
              />
            )}
          </QueryView>
        </ScrollScreen>
      </>
    );
  }

  const { name, albumCount, sizeBytes } = artist;
  return (
    <CoverScreen
      source={source}
      shape="square"
      placeholderIcon={Music}
      title={name}
      subtitle={describeArtist(artist)}
      details={joinDetails([
        formatMessage('music.albumCount', { count: albumCount }),
        sizeBytes > 0 ? formatBytes(sizeBytes) : undefined,
        service.name,
      ])}
      onRefresh={refreshQueries}
    >
      {albumsResult.data && <ServiceBanner results={[albumsResult]} />}
      <Columns
        widthRatio={0.75}
        primary={<ArtistControls service={service} artist={artist} readAtMs={artistsResult.updatedAtMs ?? 0} />}
        secondary={<AlbumList result={albumsResult} />}
      />
    </CoverScreen>
  );
}
