import { orderBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import Disc from 'lucide-react-native/icons/disc-3';
import type { ReactNode } from 'react';

import { artistAlbumsQuery, artistsQuery } from '@/connections/queries/music-manager-queries';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { toCalendarDate } from '@/features/calendar/dates';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ListScreen } from '@/ui/navigation/list-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { useNowMs } from '@/ui/use-now-ms';

import { AlbumRow } from './album-row';
import { ArtistSummary } from './artist-summary';

const POLL_INTERVAL_MS = 30_000;

export function ArtistScreen(): ReactNode {
  return <CapabilityScreen capability="musicManager" Content={ArtistContent} />;
}

function ArtistContent({ service, title }: CapabilityContentProps): ReactNode {
  const { artistId = '' } = useLocalSearchParams<{ artistId?: string }>();
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const today = toCalendarDate(useNowMs());
  const artistsResult = useServiceQuery(artistsQuery, { service, parameters: {} });
  const albumsResult = useServiceQuery(
    artistAlbumsQuery,
    { service, parameters: { artistId } },
    { pollIntervalMs: POLL_INTERVAL_MS },
  );
  const artist = artistsResult.data?.find(({ id }) => id === artistId);

  return (
    <>
      <ScreenHeader title={artist?.name ?? title} subtitle={service.name} />
      <ListScreen
        items={orderBy(albumsResult.data ?? [], [({ releaseDate = '' }) => releaseDate], ['desc'])}
        getKey={({ id }) => id}
        // The key keeps a recycled row from showing the pending change of another album.
        renderRow={(album) => (
          <AlbumRow
            key={album.id}
            service={service}
            album={album}
            readAtMs={albumsResult.updatedAtMs ?? 0}
            today={today}
          />
        )}
        onRefresh={refreshQueries}
      >
        {artist && <ArtistSummary service={service} artist={artist} readAtMs={artistsResult.updatedAtMs ?? 0} />}
        <QueryView
          result={albumsResult}
          skeleton={<ListSkeleton leading="tile" rowCount={4} />}
          errorLayout={artist ? 'notice' : 'screen'}
          empty={
            <StateMessage
              layout="card"
              icon={Disc}
              title={formatMessage('music.noAlbums.title')}
              message={formatMessage('music.noAlbums.message', { service: service.name })}
            />
          }
        >
          {(albums) => (
            <>
              <ServiceBanner results={[albumsResult]} />
              <SectionHeader title={formatMessage('music.albumCount', { count: albums.length })} />
            </>
          )}
        </QueryView>
      </ListScreen>
    </>
  );
}
