import type { Artist } from '@media-control/services/model/music-manager';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Music from 'lucide-react-native/icons/music';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { artistsQuery } from '@/connections/queries/music-manager-queries';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SearchField } from '@/ui/components/fields/search-field';
import { PosterGridSkeleton } from '@/ui/components/media/card-skeletons';
import { PosterGrid } from '@/ui/components/media/poster-grid';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { LookupResults } from './add/lookup-results';
import { ArtistCard } from './artist-card';
import { createArtistSearch, hasMissingTracks } from './filter-artists';

// The service lists the albums of a new artist some time after the addition.
const POLL_INTERVAL_MS = 60_000;

export function MusicScreen(): ReactNode {
  return <CapabilityScreen capability="musicManager" Content={MusicContent} />;
}

function MusicContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: refreshQueries });
  const [searchText, setSearchText] = useState('');
  const [isMissingOnly, setIsMissingOnly] = useState(false);
  const result = useServiceQuery(artistsQuery, { service, parameters: {} }, { pollIntervalMs: POLL_INTERVAL_MS });
  const query = searchText.trim();
  const isSearch = query !== '';
  const searchArtists = useMemo(() => createArtistSearch(result.data ?? []), [result.data]);
  const matches = isMissingOnly && !isSearch ? searchArtists('').filter(hasMissingTracks) : searchArtists(query);

  const header = (
    <View style={styles.header}>
      {switcher}
      <SearchField placeholder={formatMessage('music.search')} value={searchText} onChangeText={setSearchText} />
      {result.data && <ServiceBanner results={[result]} />}
      <QueryView
        result={result}
        skeleton={<PosterGridSkeleton shape="square" />}
        empty={
          !isSearch && (
            <StateMessage
              icon={Music}
              title={formatMessage('music.empty.title')}
              message={formatMessage('music.empty.message', { service: service.name })}
            />
          )
        }
      >
        {(artists) =>
          !isSearch && <LibraryFilter artists={artists} isMissingOnly={isMissingOnly} onChange={setIsMissingOnly} />
        }
      </QueryView>
    </View>
  );
  const noMatchMessage = (
    <StateMessage
      icon={SearchX}
      title={formatMessage('music.noMatch.title')}
      message={formatMessage('music.noMatch.message')}
    />
  );

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      <PosterGrid
        {...scrollProps}
        keyboardDismissMode="on-drag"
        shape="square"
        items={matches}
        getKey={({ id }) => id}
        renderCard={(artist) => <ArtistCard serviceId={service.id} artist={artist} />}
        ListHeaderComponent={header}
        ListFooterComponent={
          result.data && (
            <LookupResults
              service={service}
              query={query}
              libraryArtists={result.data}
              empty={matches.length === 0 && noMatchMessage}
            />
          )
        }
      />
    </>
  );
}

interface LibraryFilterProps {
  artists: Artist[];
  isMissingOnly: boolean;
  onChange: (isMissingOnly: boolean) => void;
}

function LibraryFilter({ artists, isMissingOnly, onChange }: LibraryFilterProps): ReactNode {
  const { formatMessage } = useI18n();
  const incompleteCount = artists.filter(hasMissingTracks).length;

  return (
    <>
      <ChipRow>
        <Chip label={formatMessage('common.all')} isSelected={!isMissingOnly} onPress={() => onChange(false)} />
        <Chip
          label={formatMessage('music.incomplete')}
          count={incompleteCount}
          isSelected={isMissingOnly}
          onPress={() => onChange(true)}
        />
      </ChipRow>
      {isMissingOnly && incompleteCount === 0 && (
        <StateMessage
          icon={CircleCheck}
          tone="success"
          title={formatMessage('music.complete.title')}
          message={formatMessage('music.complete.message')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md, paddingBottom: theme.spacing.md },
}));
