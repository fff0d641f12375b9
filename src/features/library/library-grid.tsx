import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import { getIndexedTitleKey, type IndexedTitle } from '@/connections/title-index/indexed-title';
import { useSettings } from '@/connections/use-settings';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { SearchField } from '@/ui/components/fields/search-field';
import { PosterGridSkeleton } from '@/ui/components/media/card-skeletons';
import { PosterGrid } from '@/ui/components/media/poster-grid';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { getCardState } from './card-state';
import { CollectionLinks } from './collection-links';
import { FilterChips } from './filter-chips';
import { listGenres } from './filter-titles';
import { LibraryCard } from './library-card';
import { NoMatchMessage } from './library-messages';
import type { Library } from './use-library';
import { useLibrarySelection } from './use-library-selection';

export function LibraryGrid({ titles, isLoading, queueItems, failedManagerIds, refreshResults }: Library): ReactNode {
  const { formatMessage } = useI18n();
  const sortOrder = useSettings().librarySortOrder;
  const selection = useLibrarySelection(titles, sortOrder);
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: useRefresh().refreshQueries });
  const gridRef = useRef<FlashListRef<IndexedTitle>>(null);
  useScrollToTop(gridRef);

  const searchPlaceholder =
    selection.filteredTitleCount === 0
      ? formatMessage('common.search')
      : formatMessage('library.searchPlaceholder', { count: selection.filteredTitleCount });

  return (
    <PosterGrid
      // A new order starts at the top.
      key={sortOrder}
      {...scrollProps}
      ref={gridRef}
      keyboardDismissMode="on-drag"
      items={selection.visibleTitles}
      getKey={getIndexedTitleKey}
      renderCard={(title) => (
        <LibraryCard title={title} sortOrder={sortOrder} {...getCardState(title, queueItems, failedManagerIds)} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField placeholder={searchPlaceholder} value={selection.query} onChangeText={selection.setQuery} />
          {selection.query === '' && <CollectionLinks />}
          <FilterChips filters={selection.filters} genres={listGenres(titles)} onChange={selection.setFilters} />
          <ServiceBanner results={refreshResults} />
        </View>
      }
      ListEmptyComponent={isLoading ? null : <NoMatchMessage selection={selection} />}
      ListFooterComponent={isLoading ? <PosterGridSkeleton /> : null}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.sm, paddingBottom: theme.spacing.md },
}));
