import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import type { ServiceResult } from '@/connections/queries/use-service-query';
import { selectBannerContent } from '@/features/service-state/banner-content';
import { selectFeedState } from '@/features/service-state/feed-state';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { PosterGridSkeleton } from '@/ui/components/media/card-skeletons';
import { PosterGrid } from '@/ui/components/media/poster-grid';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { DiscoverCard } from './discover-card';
import { type DiscoverTitle, getDiscoverTitleKey } from './discover-title';
import type { TitleList } from './use-title-pages';

interface TitleGridProps {
  list: TitleList;
  header?: ReactNode;
  /** Shown when `list` has no title, and is neither loading nor failed. */
  empty: ReactElement;
}

/** A screen's grid of titles, which loads its next page near the end. */
export function TitleGrid({ list, header, empty }: TitleGridProps): ReactNode {
  const { titles, results, pendingPage, loadNextPage } = list;
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: useRefresh().refreshQueries });
  const gridRef = useRef<FlashListRef<DiscoverTitle>>(null);
  useScrollToTop(gridRef);
  const state = selectFeedState(results, titles.length);
  const hasBanner = state.kind !== 'failed' && selectBannerContent(results) !== undefined;

  function renderPlaceholder(): ReactElement {
    if (state.kind === 'failed') {
      return <ServiceErrorMessage service={state.service} error={state.error} />;
    }
    return state.kind === 'loading' ? <PosterGridSkeleton /> : empty;
  }

  return (
    <PosterGrid
      {...scrollProps}
      ref={gridRef}
      keyboardDismissMode="on-drag"
      items={titles}
      getKey={getDiscoverTitleKey}
      renderCard={(title) => <DiscoverCard title={title} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View style={(Boolean(header) || hasBanner) && styles.header}>
          {header}
          {hasBanner && <ServiceBanner results={results} />}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={pendingPage && <PendingPage {...pendingPage} />}
    />
  );
}

function PendingPage({ service, error }: ServiceResult<unknown>): ReactNode {
  return error ? (
    <ServiceErrorMessage service={service} error={error} layout="notice" />
  ) : (
    <PosterGridSkeleton rowCount={1} />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.sm, paddingBottom: theme.spacing.md },
}));
