import type { DiscoverFeed } from '@media-control/services/model/request-manager';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { selectFeedState } from '@/features/service-state/feed-state';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ShelfSkeleton } from '@/ui/components/media/card-skeletons';
import { Shelf } from '@/ui/components/media/shelf';

import { DiscoverCard } from '../discover-card';
import { type DiscoverTitle, getDiscoverTitleKey } from '../discover-title';
import { feedPageQuery } from '../queries';
import { type TitleList, useTitlePages } from '../use-title-pages';
import { EmptyFeedMessage, SearchOnlyMessage } from './feed-messages';
import { TrendingCarousel } from './trending-carousel';

interface FeedList extends TitleList {
  feed: DiscoverFeed;
}

function useFeed(feed: DiscoverFeed): FeedList {
  return { feed, ...useTitlePages(feedPageQuery, { feed }) };
}

export function FeedSections(): ReactNode {
  const lists = [useFeed('trending'), useFeed('popularMovies'), useFeed('popularSeries'), useFeed('upcomingMovies')];
  const results = lists.flatMap((list) => list.results);
  const titleCount = sumBy(lists, ({ titles }) => titles.length);
  const state = selectFeedState(results, titleCount);

  switch (state.kind) {
    case 'noService':
      return <SearchOnlyMessage />;
    case 'failed':
      return <ServiceErrorMessage service={state.service} error={state.error} />;
    case 'empty':
      return <EmptyFeedMessage />;
    default:
      return (
        <View style={styles.sections}>
          <ServiceBanner results={results} />
          {lists.map((list) => (
            <FeedSection key={list.feed} {...list} />
          ))}
        </View>
      );
  }
}

function FeedSection({ feed, titles, results }: FeedList): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  if (titles.length === 0 && !results.some(({ isLoading }) => isLoading)) {
    return null;
  }
  return (
    <Section
      size="large"
      title={formatMessage(`discover.feed.${feed}`)}
      onPress={() => router.push(`/discover/${feed}`)}
    >
      {feed === 'trending' ? <TrendingCarousel titles={titles} /> : <PosterShelf titles={titles} />}
    </Section>
  );
}

function PosterShelf({ titles }: { titles: DiscoverTitle[] }): ReactNode {
  return titles.length === 0 ? (
    <ShelfSkeleton shape="poster" />
  ) : (
    <Shelf
      shape="poster"
      items={titles}
      getKey={getDiscoverTitleKey}
      renderCard={(title) => <DiscoverCard title={title} />}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  sections: { gap: theme.spacing.md },
}));
