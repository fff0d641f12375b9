import type { Artist } from '@media-control/services/model/music-manager';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { useRouter } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useTargetQueries } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { QueryView } from '@/features/service-state/query-view';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { useDebouncedValue } from '@/ui/use-debounced-value';

import { describeArtist } from '../describe-artist';
import { artistLookupQuery } from './queries';

const LOOKUP_DELAY_MS = 500;

interface LookupResultsProps {
  service: Service;
  query: string;
  libraryArtists: Artist[];
  /** Shown when `query` finds no artist to add. */
  empty: ReactNode;
}

/** The artists that match `query` and are not in the library. Renders nothing while `query` is empty. */
export function LookupResults({ service, query, libraryArtists, empty }: LookupResultsProps): ReactNode {
  const { formatMessage } = useI18n();
  const router = useRouter();
  const isQuerySettled = useDebouncedValue(query, LOOKUP_DELAY_MS) === query;
  const [result = { service, isLoading: true }] = useTargetQueries(
    artistLookupQuery,
    isQuerySettled && query !== '' ? [{ service, parameters: { query } }] : [],
  );
  const artists = differenceBy(result.data ?? [], libraryArtists, ({ musicBrainzId }) => musicBrainzId);

  function openSheet(musicBrainzId: string): void {
    Keyboard.dismiss();
    router.push({ pathname: '/music/add', params: { serviceId: service.id, query, musicBrainzId } });
  }

  if (query === '') {
    return null;
  }
  if (result.data && artists.length === 0) {
    return empty;
  }
  return (
    <Section size="large" title={formatMessage('music.add.heading', { service: service.name })}>
      <QueryView result={result} errorLayout="notice" skeleton={<ListSkeleton leading="tile" />}>
        {() => (
          <ListGroup>
            {artists.map((artist) => (
              <ListRow
                key={artist.musicBrainzId}
                leading={<TitleArtwork image={artist.portrait} shape="square" placeholderIcon={Music} width={56} />}
                title={artist.name}
                subtitle={describeArtist(artist)}
                trailing={<Icon icon={CirclePlus} size={24} color="accent" />}
                hasChevron={false}
                onPress={() => openSheet(artist.musicBrainzId)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
