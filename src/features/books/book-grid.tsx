import type { Book } from '@media-control/services/model/book-library';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useCursorPages } from '@/connections/queries/use-cursor-pages';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { PageFooter } from '@/features/service-state/page-footer';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { SearchField } from '@/ui/components/fields/search-field';
import { Section } from '@/ui/components/layout/section';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { PosterGridSkeleton } from '@/ui/components/media/card-skeletons';
import { PosterGrid } from '@/ui/components/media/poster-grid';
import { Shelf } from '@/ui/components/media/shelf';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';
import { useDebouncedValue } from '@/ui/use-debounced-value';

import { BookCard } from './book-card';
import { EmptyBooksMessage } from './empty-books-message';
import { booksInProgressQuery, booksQuery } from './queries';

const SEARCH_DELAY_MS = 300;

interface BookGridProps {
  service: Service;
  libraryId: string;
  /** The controls that choose the service and the library. */
  selectors: ReactNode;
}

export function BookGrid({ service, libraryId, selectors }: BookGridProps): ReactNode {
  const { formatMessage } = useI18n();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: useRefresh().refreshQueries });
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText, SEARCH_DELAY_MS).trim();
  const isSearch = query !== '';
  const pages = useCursorPages(booksQuery, { service, parameters: isSearch ? { libraryId, query } : { libraryId } });
  const inProgressResult = useServiceQuery(booksInProgressQuery, { service, parameters: { libraryId } });
  const booksInProgress = inProgressResult.data ?? [];

  function renderCard(book: Book): ReactNode {
    return <BookCard serviceId={service.id} libraryId={libraryId} book={book} />;
  }

  return (
    <PosterGrid
      {...scrollProps}
      keyboardDismissMode="on-drag"
      items={pages.items}
      getKey={({ id }) => id}
      renderCard={renderCard}
      onEndReached={pages.loadNextPage}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField placeholder={formatMessage('books.search')} value={searchText} onChangeText={setSearchText} />
          {selectors}
          {pages.firstPage.data && <ServiceBanner results={[pages.firstPage, inProgressResult]} />}
          {!isSearch && booksInProgress.length > 0 && (
            <Section size="large" title={formatMessage('books.inProgress')}>
              <Shelf shape="poster" items={booksInProgress} getKey={({ id }) => id} renderCard={renderCard} />
            </Section>
          )}
          {!isSearch && pages.items.length > 0 && (
            <View style={styles.gridTitle}>
              <SectionHeader size="large" title={formatMessage('books.recentlyAdded')} />
            </View>
          )}
        </View>
      }
      ListFooterComponent={
        <PageFooter
          pages={pages}
          skeleton={<PosterGridSkeleton />}
          empty={<EmptyBooksMessage service={service} isSearch={isSearch} />}
        />
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
  gridTitle: { paddingTop: theme.spacing.md },
}));
