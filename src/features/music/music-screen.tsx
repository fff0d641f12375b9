import Music from 'lucide-react-native/icons/music';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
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

import { ArtistCard } from './artist-card';
import { filterArtists, hasMissingTracks } from './filter-artists';

export function MusicScreen(): ReactNode {
  return <CapabilityScreen capability="musicManager" Content={MusicContent} />;
}

function MusicContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: refreshQueries });
  const [query, setQuery] = useState('');
  const [isMissingOnly, setIsMissingOnly] = useState(false);
  const result = useServiceQuery(artistsQuery, { service, parameters: {} });
  const matches = filterArtists(result.data ?? [], { query, isMissingOnly });

  const header = (
    <View style={styles.header}>
      {switcher}
      <QueryView
        result={result}
        skeleton={<PosterGridSkeleton shape="square" />}
        empty={
          <StateMessage
            icon={Music}
            title={formatMessage('music.empty.title')}
            message={formatMessage('music.empty.message', { service: service.name })}
          />
        }
      >
        {(artists) => (
          <>
            <ServiceBanner results={[result]} />
            <SearchField
              placeholder={formatMessage('music.search', { count: artists.length })}
              value={query}
              onChangeText={setQuery}
            />
            <ChipRow>
              <Chip
                label={formatMessage('common.all')}
                isSelected={!isMissingOnly}
                onPress={() => setIsMissingOnly(false)}
              />
              <Chip
                label={formatMessage('music.incomplete')}
                count={artists.filter(hasMissingTracks).length}
                isSelected={isMissingOnly}
                onPress={() => setIsMissingOnly(true)}
              />
            </ChipRow>
            {matches.length === 0 && (
              <StateMessage
                icon={SearchX}
                title={formatMessage('music.noMatch.title')}
                message={formatMessage('music.noMatch.message')}
              />
            )}
          </>
        )}
      </QueryView>
    </View>
  );

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      <PosterGrid
        {...scrollProps}
        shape="square"
        items={matches}
        getKey={({ id }) => id}
        renderCard={(artist) => <ArtistCard serviceId={service.id} artist={artist} />}
        ListHeaderComponent={header}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md, paddingBottom: theme.spacing.md },
}));
