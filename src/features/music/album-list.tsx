import type { Album } from '@media-control/services/model/album';
import { orderBy } from 'es-toolkit/array/orderBy';
import Disc from 'lucide-react-native/icons/disc-3';
import type { ReactNode } from 'react';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { toCalendarDate } from '@/features/calendar/dates';
import { QueryView } from '@/features/service-state/query-view';
import { PagedListGroup } from '@/features/title-detail/paged-list-group';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { useNowMs } from '@/ui/use-now-ms';

import { AlbumRow } from './album-row';

const INITIAL_ROW_COUNT = 20;

/** The newest album is first. */
export function AlbumList({ result }: { result: ServiceResult<Album[]> }): ReactNode {
  const { service, updatedAtMs = 0 } = result;
  const { formatMessage } = useI18n();
  const today = toCalendarDate(useNowMs());

  return (
    <QueryView
      result={result}
      skeleton={<ListSkeleton leading="tile" rowCount={4} />}
      errorLayout="notice"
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
        <PagedListGroup
          items={orderBy(albums, [({ releaseDate = '' }) => releaseDate], ['desc'])}
          initialRowCount={INITIAL_ROW_COUNT}
          renderRow={(album) => (
            <AlbumRow key={album.id} service={service} album={album} readAtMs={updatedAtMs} today={today} />
          )}
        />
      )}
    </QueryView>
  );
}
